import type { sync as english } from "../en/sync";

export const sync: typeof english = {
  notice_one: "{{count}} envoi n’a pas abouti.",
  notice_other: "{{count}} envois n’ont pas abouti.",
  review: "Voir pourquoi",
  title: "Envois à vérifier",
  message: "Tout est encore sur ce téléphone. Réessayez, ou effacez ce qui ne sert plus.",
  discard: "Effacer",
  discardQuestion: "Effacer cet envoi ? Vous ne pourrez pas le récupérer.",
  discardConfirm: "Oui, effacer",
  keep: "Le garder",
  openRequest: "Ouvrir la demande",
  categories: {
    user: "Vos paramètres",
    profile: "Votre profil",
    profilePhoto: "Votre photo de profil",
    favourite: "Un favori",
    application: "Une candidature",
    request: "Une demande de soutien",
    message: "Un message",
    photo: "Une photo",
    questionnaire: "Vos réponses au questionnaire",
    other: "Une modification",
  },
};
