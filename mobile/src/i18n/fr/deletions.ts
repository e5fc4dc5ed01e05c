import type { deletions as english } from "../en/deletions";

export const deletions: typeof english = {
  request: {
    title: "Supprimer mon compte",
    heading: "Avant de décider",
    message:
      "Nous effacerons votre compte sous {{dayCount}} jours, le {{day}} au plus tard. Vous pouvez changer d’avis tant qu’il n’est pas effacé.",
    erasedTitle: "Ce qui est effacé",
    erased: {
      profile: "Votre profil, votre numéro ou e-mail",
      applications: "Vos favoris et vos candidatures",
      questionnaires: "Vos réponses et résultats aux questionnaires",
      requests: "Vos photos, vos messages et le texte de vos demandes",
      accessLog: "La liste des visites de votre dossier",
    },
    keptTitle: "Ce qui reste",
    kept: "Le thème, l’état et les dates de vos demandes, sans votre nom. Les demandes ouvertes sont clôturées.",
    exportFirst: "Exporter d’abord une copie",
    action: "Demander la suppression",
    confirmTitle: "Supprimer votre compte ?",
    confirmMessage:
      "Dès maintenant, vous ne pourrez plus rien modifier ni envoyer. Une fois effacées, vos données ne peuvent pas être récupérées.",
    confirm: "Oui, supprimer mon compte",
  },
  pending: {
    title: "Suppression demandée",
    hint: "Voir ou retirer la demande",
    heading: "Demande bien reçue",
    message:
      "Votre compte sera effacé le {{day}} au plus tard, peut-être avant. Tant qu’il ne l’est pas, vous pouvez lire et exporter vos données, ou changer d’avis.",
    withdraw: "Garder mon compte",
    withdrawn: "Votre demande est retirée. Vous gardez votre compte.",
  },
  list: {
    title: "Suppressions",
    subtitle_one: "{{count}} compte à effacer",
    subtitle_other: "{{count}} comptes à effacer",
    emptyTitle: "Aucun compte à effacer",
    emptyMessage:
      "Quand une personne demande la suppression, vous avez {{dayCount}} jours pour la confirmer ici.",
    refresh: "Actualiser",
    noProfile: "Compte sans profil",
    remainingDays_one: "{{count}} jour restant",
    remainingDays_other: "{{count}} jours restants",
    dueToday: "Dernier jour",
    overdueDays_one: "{{count}} jour de retard",
    overdueDays_other: "{{count}} jours de retard",
    requestedOn: "Demandé le {{day}}",
    dueOn: "Limite : {{day}}",
    openRequests_one: "{{count}} demande ouverte",
    openRequests_other: "{{count}} demandes ouvertes",
    erase: "Effacer ce compte",
    confirmTitle: "Effacer ce compte définitivement ?",
    confirmMessage:
      "{{name}} : son profil, ses photos, ses candidatures, ses questionnaires et ses messages seront effacés. Ses demandes seront clôturées, sans nom. Aucun retour en arrière n’est possible.",
    confirm: "Oui, tout effacer",
    erased: "Le compte est effacé.",
    noLongerPending: "Cette demande a été retirée, ou le compte est déjà effacé.",
  },
};
