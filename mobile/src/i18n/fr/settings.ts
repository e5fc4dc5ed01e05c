import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  sections: { settings: "Paramètres", data: "Mes données" },
  language: { title: "Langue", message: "Vos codes et vos SMS sont aussi dans cette langue." },
  personalisation: {
    title: "Recommandations personnalisées",
    on: "Triées selon votre profil",
    off: "Les plus récentes, sans score",
  },
  signOut: {
    action: "Me déconnecter",
    title: "Vous déconnecter de ce téléphone ?",
    message:
      "Vos données sont retirées de ce téléphone et restent en sécurité dans votre compte. Il vous faudra un nouveau code pour revenir.",
    confirm: "Oui, me déconnecter",
    unsentTitle: "Tout n’a pas été envoyé",
    unsentMessage:
      "Ce téléphone garde des modifications ou des brouillons que nous n’avons pas reçus. Si vous vous déconnectez maintenant, ils seront perdus.",
    unsentConfirm: "Me déconnecter quand même",
    cancel: "Ne pas me déconnecter",
  },
  identifier: {
    phone: "Mon numéro",
    email: "Mon e-mail",
    title: "Ma connexion",
    current: "Pour l’instant, vous vous connectez avec {{identifier}}.",
    heading: "Nouvelle SIM ou nouvel e-mail ?",
    message:
      "Nous enverrons un code à ce nouveau contact. Vous gardez tout ce qui est dans votre compte.",
    unchanged: "C’est déjà celui que vous utilisez.",
    confirm: "Confirmer le changement",
    changed: "Vous vous connectez maintenant avec {{identifier}}.",
  },
  accessLog: {
    title: "Qui a vu mon dossier",
    explanation:
      "Seuls votre conseiller et les coordinateurs peuvent ouvrir votre dossier. Chaque visite est notée ici, même s’ils voient seulement votre demande dans une liste.",
    emptyTitle: "Personne n’a ouvert votre dossier",
    emptyMessage: "Après une demande de soutien, vous verrez ici qui a ouvert quoi, et quand.",
    privacyAction: "Qui peut voir mes données ?",
    resource: {
      request: "Votre demande",
      profile: "Le résumé de votre profil",
      photo: "Vos photos",
      questionnaire_results: "Vos résultats aux questionnaires",
    },
    themedRequest: "Votre demande « {{theme}} »",
    readCount_one: "À {{time}}",
    readCount_other: "{{count}} fois, la dernière à {{time}}",
  },
  export: {
    title: "Exporter mes données",
    heading: "Une copie de vos données",
    message: "Nous les mettons dans un fichier texte (JSON), et vous choisissez où l’envoyer.",
    contents: {
      profile: "Votre compte et votre profil",
      applications: "Vos favoris et vos candidatures",
      questionnaires: "Vos réponses et résultats aux questionnaires",
      requests: "Vos demandes, vos messages et la liste de vos photos",
      accessLog: "Qui a vu votre dossier",
    },
    warning:
      "Toute personne qui reçoit ce fichier peut le lire : envoyez-le dans un endroit privé. Sanaga le retire ensuite de l’application, au plus tard à la déconnexion.",
    action: "Créer mon fichier",
    failed: "Le fichier n’a pas pu être créé. Libérez de la place sur le téléphone et réessayez.",
  },
  about: {
    title: "À propos de Sanaga",
    version: "Version {{version}}",
    message: "Emplois, formations et soutien au Cameroun. Gratuit, sans publicité ni traceur.",
    agency: "Proposé par {{agency}}. Questions sur vos données : {{contact}}",
    credits: "Crédits",
    subjects: {
      towns: "Villes (liste adaptée)",
      regions: "Contours des régions",
      fonts: "Polices",
      icons: "Icônes",
    },
    licence: "Licence : {{licence}}",
  },
};
