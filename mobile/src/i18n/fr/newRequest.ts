import type { newRequest as english } from "../en/newRequest";

export const newRequest: typeof english = {
  title: "Nouvelle demande",
  draftSaved: "Gardé",
  send: "Envoyer la demande",
  theme: {
    label: "De quoi s’agit-il ?",
    required: "Choisissez le sujet de votre demande.",
    hints: {
      none: "Touchez un sujet pour voir des exemples.",
      wellbeing: "Soucis, sommeil, tristesse, solitude…",
      stability: "Logement, argent, papiers, famille, sécurité…",
      soft_skills: "Confiance en soi, entretiens, travail en équipe…",
    },
  },
  description: {
    label: "Dites-nous ce qui se passe",
    placeholder: "Quelques phrases, avec vos mots.",
    tooShort: "Dites-nous-en un peu plus : au moins {{min}} caractères.",
    tooLong_one: "C’est trop long. Enlevez 1 caractère.",
    tooLong_other: "C’est trop long. Enlevez {{count}} caractères.",
  },
  photos: {
    label: "Photos (facultatif)",
    counter: "{{photoCount}} sur {{maxCount}}",
    hint: "Seuls votre conseiller et les coordinateurs les verront. Leur position GPS est retirée.",
  },
  contact: {
    label: "Comment vous joindre ?",
    phone: "Numéro où vous joindre",
    refusedPhone: "Ce numéro n’a pas été accepté. Vérifiez chaque chiffre.",
    notify: "Me prévenir quand il y a une réponse",
    notifyHint:
      "Si vous le voulez, un court SMS ou e-mail vous prévient d’une réponse, sans votre nom ni le sujet.",
    smsHint: "Un SMS vous prévient quand il y a une réponse, sans votre nom ni le sujet.",
  },
  visibility:
    "Seuls votre conseiller et les coordinateurs verront cette demande, ses photos et votre profil. Votre conseiller voit aussi vos résultats aux questionnaires.",
  limit: {
    title: "Vous avez {{maxCount}} demandes ouvertes",
    message:
      "Vous pourrez en envoyer une autre quand l’une d’elles sera résolue ou annulée. En attendant, vous pouvez écrire dans chacune.",
    showRequests: "Voir mes demandes",
    openDraft: "Préparer un brouillon",
  },
  otherDraft: {
    title: "Vous avez un autre brouillon",
    message:
      "Vous ne pouvez écrire qu’un brouillon à la fois. Si vous gardez l’autre, cette demande reste dans votre liste.",
    keep: "Ouvrir l’autre brouillon",
    replace: "Remplacer l’autre brouillon",
  },
  discard: {
    action: "Supprimer ce brouillon",
    title: "Supprimer ce brouillon ?",
    message: "Son texte et ses photos seront retirés de Sanaga.",
    confirm: "Oui, le supprimer",
  },
};
