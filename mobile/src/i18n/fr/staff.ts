import type { staff as english } from "../en/staff";

export const staff: typeof english = {
  you: "Vous",
  allThemes: "Tous les thèmes",
  noTheme: "Aucun thème",
  openCount_one: "{{count}}\u00a0ouverte",
  openCount_other: "{{count}}\u00a0ouvertes",
  waitingFor: "en attente depuis {{duration}}",
  duration: {
    minutes: "{{minutes}} min",
    hours_one: "{{count}} h",
    hours_other: "{{count}} h",
    days_one: "{{count}} jour",
    days_other: "{{count}} jours",
  },
  inbox: {
    order: "La plus longue attente d’abord",
    ownWaiting_zero: "Personne n’attend votre réponse",
    ownWaiting_one: "{{count}} demande attend votre réponse",
    ownWaiting_other: "{{count}} demandes attendent votre réponse",
    teamWaiting_zero: "Personne n’attend de réponse",
    teamWaiting_one: "{{count}} demande sans réponse",
    teamWaiting_other: "{{count}} demandes sans réponse",
    filterByState: "Filtrer par état",
    filterByTheme: "Filtrer par thème",
    clearTheme: "Retirer le filtre",
    stateFilter: {
      open: "Ouvertes",
      submitted: "Envoyées",
      assigned: "Attribuées",
      in_progress: "En cours",
      resolved: "Résolues",
      closed: "Clôturées",
      cancelled: "Annulées",
    },
    advisor: "Suivie par {{name}}",
    unassigned_one: "{{count}} demande dans vos thèmes attend qu’un coordinateur l’attribue.",
    unassigned_other:
      "{{count}} demandes dans vos thèmes attendent qu’un coordinateur les attribue.",
    empty: {
      title: "Aucune demande ouverte",
      advisorMessage: "Quand un coordinateur vous confie une demande, elle apparaît ici.",
      coordinatorMessage: "Quand une personne a besoin de soutien, sa demande apparaît ici.",
      action: "Voir les demandes résolues",
    },
    noResult: {
      title: "Aucune demande ici",
      message: "Rien ne correspond à ce filtre pour le moment.",
      action: "Voir les demandes ouvertes",
    },
  },
  assignment: {
    title: "Attribution",
    order: "Les plus anciennes d’abord",
    subtitle_one: "{{count}} demande à attribuer",
    subtitle_other: "{{count}} demandes à attribuer",
    openTeam: "Gérer l’équipe",
    readRequest: "Lire la demande",
    previousAdvisor: "Avant : {{name}}",
    language: { fr: "français", en: "anglais" },
    channel: { phone: "préfère\u00a0un\u00a0appel", sms: "préfère\u00a0un\u00a0SMS" },
    emptyAction: "Voir l’équipe",
    emptyTitle: "Chacun a son conseiller",
    emptyMessage: "Les nouvelles demandes apparaissent ici dès leur arrivée.",
  },
  picker: {
    title: "Choisir un conseiller",
    assignTo: "Attribuer à {{name}}",
    assigned: "Demande attribuée à {{name}}",
    showAll: "Voir les {{total}} conseillers",
    empty: "Aucun conseiller n’est disponible pour cette demande.",
    addAdvisor: "Ajouter un conseiller",
    advisorUnavailable: "Ce conseiller n’est plus disponible. Choisissez-en un autre.",
  },
  reassign: {
    title: "Changer de conseiller",
    message:
      "Le nouveau conseiller pourra lire toute la conversation. L’ancien n’y aura plus accès.",
  },
  team: {
    title: "Équipe",
    add: "Ajouter un membre",
    deactivated: "Désactivé",
    notSignedIn: "Jamais connecté",
  },
  form: {
    add: {
      title: "Nouveau membre",
      submit: "Ajouter à l’équipe",
      done: "{{name}} peut se connecter. Dites-le-lui : aucune invitation n’est envoyée.",
    },
    edit: {
      title: "Membre de l’équipe",
      submit: "Enregistrer",
      done: "Modifications enregistrées pour {{name}}",
    },
    fullName: "Nom complet",
    invalidName: "Écrivez un nom de {{min}} à {{max}} caractères.",
    identifier: "Se connecte avec",
    identifierHint: "Vérifiez bien : la personne qui reçoit le code aura les accès de l’équipe.",
    fixedIdentifierHint: "Seul le titulaire du compte peut changer cette information.",
    role: "Rôle",
    roleHint: {
      advisor: "Répond aux demandes qu’on lui attribue",
      coordinator: "Gère les offres, toutes les demandes et l’équipe",
    },
    roleChangeNotice_one:
      "Un coordinateur ne répond pas aux demandes. Sa demande ouverte sera à attribuer de nouveau.",
    roleChangeNotice_other:
      "Un coordinateur ne répond pas aux demandes. Ses {{count}} demandes ouvertes seront à attribuer de nouveau.",
    themes: "Thèmes",
    themesHint: "Ce conseiller est proposé en premier pour les demandes de ces thèmes.",
    deactivatedNotice: "Ce compte est désactivé : la connexion est impossible.",
    ownAccountNotice:
      "Pour changer votre rôle ou désactiver votre compte, demandez à un autre coordinateur.",
  },
  deactivate: {
    label: "Désactiver ce compte",
    title: "Retirer l’accès à {{name}} ?",
    message_zero: "Son accès s’arrête tout de suite. Vous pourrez réactiver le compte plus tard.",
    message_one:
      "Son accès s’arrête tout de suite, et sa demande ouverte sera à attribuer de nouveau.",
    message_other:
      "Son accès s’arrête tout de suite, et ses {{count}} demandes ouvertes seront à attribuer de nouveau.",
    confirm: "Désactiver",
    done: "{{name}} n’a plus accès",
  },
  reactivate: {
    label: "Réactiver ce compte",
    title: "Rendre l’accès à {{name}} ?",
    message:
      "Cette personne pourra se reconnecter et retrouvera les demandes qui n’ont pas été réattribuées.",
    confirm: "Réactiver",
    done: "{{name}} peut de nouveau se connecter",
  },
};
