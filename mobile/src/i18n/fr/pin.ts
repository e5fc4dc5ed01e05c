import type { pin as english } from "../en/pin";

export const pin: typeof english = {
  title: "Code PIN",
  status: { on: "Activé", off: "Désactivé" },
  offer: {
    title: "Téléphone partagé ?",
    message: "Un code PIN à quatre chiffres protège ce que vous écrivez ici.",
    accept: "Créer un PIN",
    decline: "Non, merci",
    declined: "Vous pourrez choisir un PIN plus tard, dans Profil.",
  },
  pad: {
    progress: "Chiffres saisis : {{count}} sur {{length}}",
    erase: "Effacer le dernier chiffre",
  },
  unlock: { title: "Entrez votre PIN", message: "Sanaga est verrouillé." },
  verify: { title: "Entrez votre PIN actuel", message: "Pour vérifier que c’est bien vous." },
  choose: { title: "Choisissez un PIN", message: "Quatre chiffres difficiles à deviner." },
  repeat: { title: "Entrez-le encore une fois", message: "Pour éviter toute erreur." },
  mismatch: "Les deux PIN sont différents. Recommencez.",
  incorrect_one: "PIN incorrect. Encore {{count}} essai, puis il faudra vous reconnecter.",
  incorrect_other: "PIN incorrect. Il vous reste {{count}} essais.",
  saved: "Votre PIN est activé.",
  removed: "Votre PIN est désactivé.",
  manage: {
    title: "Sanaga est protégé",
    message:
      "Nous demandons votre PIN à l’ouverture, et quand vous revenez après une minute. Les captures d’écran sont bloquées.",
    change: "Changer mon PIN",
    remove: "Désactiver le PIN",
  },
  forgotten: {
    action: "J’ai oublié mon PIN",
    title: "Connectez-vous avec un nouveau code",
    message:
      "Vous recevrez un code par SMS ou par e-mail. Il vous faut du réseau. Ce que vous n’avez pas encore envoyé est gardé.",
    confirm: "Me reconnecter",
  },
};
