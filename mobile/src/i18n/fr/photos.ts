import type { photos as english } from "../en/photos";

export const photos: typeof english = {
  add: "Ajouter une photo",
  addShort: "Ajouter",
  addHint: "Une lettre, un papier, un lieu…",
  numbered: "Photo {{number}}",
  removeNumbered: "Retirer la photo {{number}}",
  preparing: "Préparation de votre photo",
  kilobytes: "{{size}} Ko",
  megabytes: "{{size}} Mo",
  percent: "{{percent}} %",
  sendingPercent: "Envoi en cours, {{percent}} %",
  waiting_one: "Encore 1 photo à envoyer",
  waiting_other: "Encore {{count}} photos à envoyer",
  keepAppOpen: "Laissez Sanaga ouvert.",
  notSent: "La photo {{number}} n’a pas été envoyée.",
  notRemoved: "La photo {{number}} n’a pas été retirée.",
  requestNotOpen: "Cette demande n’est plus ouverte.",
  cancelChange: "Annuler ce changement",
  recovered_one: "L’application a redémarré, mais votre photo a été gardée.",
  recovered_other: "L’application a redémarré, mais vos photos ont été gardées.",
  importFailed:
    "Cette photo n’a pas pu être ajoutée. Essayez-en une autre, ou libérez de la place sur votre téléphone.",
  pickFailed: {
    camera: "L’appareil photo n’a pas fonctionné. Réessayez, ou choisissez dans la galerie.",
    gallery: "La galerie n’a pas fonctionné. Réessayez, ou prenez une photo.",
  },
  source: {
    camera: "Prendre une photo",
    gallery: "Choisir dans la galerie",
    galleryHint: "Jusqu’à {{maxCount}} photos",
  },
  documentTip:
    "Pour un document : posez-le à plat à la lumière du jour, tenez le téléphone bien au-dessus et montrez les quatre coins.",
  permission: {
    denied: {
      title: "Sanaga a besoin de l’appareil photo",
      message: "Pour prendre une photo, appuyez sur Autoriser quand votre téléphone le demande.",
    },
    blocked: {
      title: "L’appareil photo est désactivé",
      message:
        "Pour prendre une photo, ouvrez les paramètres et activez Appareil photo dans les autorisations de Sanaga.",
    },
    storageBlocked: {
      title: "L’appareil photo ne peut pas enregistrer",
      message:
        "Pour prendre une photo, ouvrez les paramètres et activez Stockage dans les autorisations de Sanaga.",
    },
    optional: {
      draft: "Vous pouvez aussi envoyer votre demande sans photo.",
      request: "Votre conseiller peut aussi vous aider sans photo.",
      profile: "Votre profil fonctionne aussi sans photo.",
    },
    allow: "Autoriser l’appareil photo",
    skip: "Continuer sans photo",
  },
  removal: {
    title: "Retirer cette photo ?",
    message: "Elle ne fera plus partie de votre demande.",
    confirm: "Retirer la photo",
    cancel: "La garder",
  },
  profile: {
    label: "Photo",
    add: "Ajouter ma photo",
    change: "Changer ma photo",
    remove: "Retirer ma photo",
    notSaved: "Le changement de photo n’a pas été envoyé.",
    privacy:
      "La photo est facultative. Votre conseiller et les coordinateurs la voient seulement si vous demandez de l’aide.",
  },
  viewer: {
    title: "Photo {{number}} sur {{total}}",
    allPhotos: "Toutes les photos",
    zoom: "Zoom",
    rotate: "Tourner",
    retake: "Refaire",
    retakeTitle: "Remplacer cette photo",
    remove: "Retirer",
    loading: "Chargement de la photo…",
    offline: "Pas de réseau. Par discrétion, les photos envoyées ne restent pas sur le téléphone.",
  },
};
