import type { errors as english } from "../en/errors";

export const errors: typeof english = {
  network_error: "Connexion impossible. Vérifiez votre réseau et réessayez.",
  timeout: "Le réseau est très lent. Réessayez.",
  malformed_body: "L’envoi a échoué. Réessayez.",
  unauthenticated: "Veuillez vous reconnecter.",
  account_erased: "Ce compte a été supprimé.",
  invalid_code: "Ce code n’est pas le bon. Vérifiez-le ou demandez-en un nouveau.",
  expired_code: "Ce code a expiré. Demandez-en un nouveau.",
  forbidden: "Votre compte ne permet pas cette action. Demandez de l’aide à un coordinateur.",
  tls_required: "La connexion n’est pas sécurisée. Essayez un autre réseau.",
  not_found: "Ce contenu n’est plus disponible.",
  request_limit:
    "Vous avez déjà 3 demandes ouvertes. Attendez que l’une d’elles soit résolue, ou annulez-en une.",
  photo_limit: "Une demande peut contenir 3 photos. Retirez-en une pour en ajouter une autre.",
  opportunity_closed: "Cette offre est clôturée : la candidature ne peut pas être enregistrée.",
  retake_cooldown: "Vous pouvez répondre à ce questionnaire une fois tous les 7 jours.",
  invalid_transition:
    "La situation a changé entre-temps. Rouvrez la page pour voir où elle en est.",
  account_read_only: "Rien ne peut être modifié tant que votre compte attend sa suppression.",
  identifier_in_use: "Un autre compte utilise déjà ce numéro ou cet e-mail. Essayez-en un autre.",
  edit_conflict: "Quelqu’un d’autre vient de faire une modification. Votre texte est conservé.",
  payload_too_large: "C’est trop lourd pour être envoyé. Réduisez la taille et réessayez.",
  validation_failed: "Certaines informations ont été refusées. Vérifiez-les et réessayez.",
  consent_required: "Nous avons besoin de votre accord pour continuer.",
  invalid_image: "Cette photo est illisible. Choisissez-en une autre.",
  too_many_attempts: "Trop de codes incorrects. Demandez-en un nouveau.",
  rate_limited: "Trop d’essais pour le moment. Patientez un peu, puis réessayez.",
  internal_error: "Un problème est survenu de notre côté. Réessayez.",
  delivery_failed: "Nous n’avons pas pu envoyer le code. Réessayez dans quelques minutes.",
  service_unavailable: "Sanaga est indisponible pour le moment. Réessayez dans quelques minutes.",
};
