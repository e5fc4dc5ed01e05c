import type { privacy as english } from "../en/privacy";

export const privacy: typeof english = {
  title: "Avis de confidentialité",
  introduction:
    "Vos données sont protégées par la loi camerounaise n° 2024/017 du 23 décembre 2024. Voici ce que nous en faisons.",
  controller:
    "{{agency}} est responsable de vos données. Pour toute question, écrivez à {{contact}}.",
  controllerUnavailable:
    "Connectez-vous au réseau pour voir le nom et l’adresse de l’agence responsable de vos données.",
  purposes: {
    title: "Pourquoi nous les utilisons",
    text: "Pour vous connecter, vous proposer des offres, garder vos candidatures et permettre à un conseiller de vous aider. Nous les utilisons avec votre accord. Si vous avez moins de 18 ans, il faut aussi l’accord d’un parent ou d’un tuteur.",
  },
  categories: {
    title: "Ce que nous gardons",
    text: "Votre numéro ou votre e-mail, votre profil, vos favoris, vos candidatures, ainsi que les demandes, messages et photos que vous envoyez. Les réponses aux questionnaires peuvent concerner votre santé : nous demandons votre accord à chaque fois. Nous ne demandons jamais votre origine ethnique, votre religion ou vos opinions politiques.",
  },
  recipients: {
    title: "Qui peut les voir",
    text: "Quand vous demandez du soutien, votre conseiller et les coordinateurs voient cette demande, ses photos et un résumé de votre profil. Seul votre conseiller voit vos résultats aux questionnaires. Si vous demandez la suppression, les coordinateurs voient votre nom et votre numéro ou e-mail. Les employeurs ne voient rien. Nous ne vendons rien, ne partageons rien avec des entreprises et n’utilisons ni publicité ni traceur.",
  },
  scoring: {
    title: "Comment le score est calculé",
    text: "Chaque offre reçoit jusqu’à 100 points : 30 pour le type que vous cherchez, 25 pour votre région ou une région choisie, jusqu’à 30 pour vos compétences, 10 pour votre secteur et 5 si vous avez le niveau d’études demandé. Le score sert seulement à trier votre liste ; il ne décide rien à votre sujet. Vous pouvez le désactiver dans Profil.",
  },
  storage: {
    title: "Où elles sont gardées",
    text: "Sur les serveurs de l’agence, au Cameroun. Elles sont chiffrées pendant l’envoi et sur ce téléphone. L’application n’envoie jamais votre position et retire le lieu de vos photos. La carte vient de Google ou d’Apple, qui voient la zone affichée, mais pas votre profil.",
  },
  retention: {
    title: "Pendant combien de temps",
    text: "Jusqu’à ce que vous demandiez la suppression de votre compte. Nous l’effaçons alors sous 30 jours. Seuls le thème, l’état et les dates de vos demandes restent, sans votre nom. Les copies de sauvegarde disparaissent à leur expiration. La déconnexion retire vos données de ce téléphone.",
  },
  rights: {
    title: "Vos droits",
    text: "Dans Profil, vous pouvez corriger vos informations, obtenir une copie de vos données, voir qui a ouvert votre dossier, désactiver les recommandations personnalisées et retirer votre accord en supprimant votre compte. Vous pouvez aussi saisir l’autorité camerounaise de protection des données personnelles.",
  },
};
