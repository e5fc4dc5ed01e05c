import type { questionnaires as english } from "../en/questionnaires";

export const questionnaires: typeof english = {
  list: {
    title: "Questionnaires",
    subtitle: "Dix questions chacun, environ deux minutes.",
    notTaken: "Pas encore rempli",
    takenOn: "Rempli le {{day}}",
    cooldown: "{{day}}\nProchain le {{retakeDay}}",
    resume: "Reprendre à la question {{number}}",
  },
  introduction: {
    duration: "Dix questions, environ deux minutes. Vous pouvez faire une pause.",
    readers:
      "Votre résultat reste privé. Si vous demandez un soutien, votre conseiller le verra, et personne d’autre.",
    noDiagnosis: "Il n’y a pas de mauvaise réponse. Le résultat n’est pas un diagnostic.",
    consent: "J’accepte que l’agence garde mes réponses, qui peuvent concerner ma santé.",
    start: "Commencer",
  },
  item: { next: "Suivant", finish: "Voir le résultat" },
  answers: {
    never: "Jamais",
    rarely: "Rarement",
    sometimes: "Parfois",
    often: "Souvent",
    always: "Toujours",
  },
  erase: {
    action: "Effacer mes réponses",
    title: "Effacer vos réponses ?",
    message: "Elles n’ont pas été envoyées. Elles seront retirées de ce téléphone.",
    confirm: "Effacer",
  },
  unscored: {
    pending: "Résultat en attente",
    pendingMessage:
      "Vos réponses sont gardées sur ce téléphone. Le résultat s’affichera dès leur envoi.",
    failed: "Réponses non envoyées",
    refused: "Réponses non acceptées",
  },
  result: {
    score: "Score : {{score}} sur 100",
    supportSuggestion: "Un conseiller peut vous écouter et vous aider à avancer.",
    helpline: "Besoin de parler maintenant ?",
    callHelpline: "Appeler le {{number}} (au Cameroun)",
    trendTitle: "Votre évolution",
    trendPoint: "{{day}} : {{score}}",
    firstResult: "C’est votre premier résultat. La prochaine fois, vous verrez ce qui a changé.",
    cooldown: "Vous pourrez le refaire le {{day}}.",
    retake: "Refaire le questionnaire",
    noDiagnosis: "Ceci n’est pas un diagnostic médical.",
    requestSupport: "Demander un soutien",
  },
  kinds: {
    wellbeing: {
      title: "Comment allez-vous ?",
      topics: "Votre moral, votre énergie, votre sommeil et votre entourage.",
      period: "Ces deux dernières semaines…",
      items: [
        "Quelque chose m’a fait sourire dans la journée.",
        "J’ai pu mettre mes soucis de côté un moment.",
        "J’ai eu assez de force pour mes tâches de la journée.",
        "J’ai eu envie de sortir et de faire des choses.",
        "J’ai dormi toute la nuit.",
        "J’ai gardé l’espoir de jours meilleurs.",
        "J’ai eu un projet qui me donnait du courage.",
        "J’ai pu parler à quelqu’un en qui j’ai confiance.",
        "Quelqu’un a pris de mes nouvelles.",
        "J’ai senti que j’avais ma place là où je vis.",
      ],
      low: {
        title: "La période semble difficile",
        message: "Vous n’avez pas à tout porter sans aide.",
      },
      medium: {
        title: "Il y a des hauts et des bas",
        message:
          "C’est fréquent quand la vie change. Reposez-vous et restez près de personnes de confiance.",
      },
      high: {
        title: "Vous semblez aller bien",
        message: "Continuez ce qui vous fait du bien. Nous sommes là si cela change.",
      },
    },
    stability: {
      title: "Comment va le quotidien ?",
      topics: "L’argent, les repas, le logement, la sécurité, les papiers et les soins.",
      period: "Depuis un mois…",
      items: [
        "J’ai eu assez d’argent pour mes besoins de base.",
        "J’ai su d’où viendrait ma prochaine rentrée d’argent.",
        "Chez moi, tout le monde a mangé à sa faim.",
        "J’ai pu vivre sans emprunter d’argent.",
        "J’ai vécu sans la pression d’une dette à rembourser.",
        "J’ai eu un endroit correct pour dormir.",
        "J’ai su que je pouvais rester dans mon logement.",
        "J’ai été en sécurité chez moi et dans mon quartier.",
        "J’ai eu les papiers officiels dont j’avais besoin.",
        "J’ai eu de quoi me soigner en cas de maladie.",
      ],
      low: {
        title: "Le quotidien semble difficile",
        message:
          "L’argent, le logement ou les papiers vous pèsent peut-être. Ce n’est pas votre faute.",
      },
      medium: {
        title: "Certaines choses sont en place",
        message: "D’autres restent fragiles. Commencez par celle qui vous inquiète le plus.",
      },
      high: {
        title: "Votre situation semble stable",
        message: "C’est une bonne base pour vos projets. Nous sommes là si cela change.",
      },
    },
    soft_skills: {
      title: "Comment ça se passe avec les autres ?",
      topics: "Parler, écouter, travailler en équipe, trouver des solutions et oser.",
      period: "Au travail ou dans la vie…",
      items: [
        "On me comprend quand j’explique quelque chose.",
        "Je laisse l’autre finir avant de répondre.",
        "Dans un groupe, je fais ma part du travail.",
        "Je travaille bien avec des gens différents de moi.",
        "Quand mon plan échoue, j’essaie autrement.",
        "Je demande conseil quand je n’y arrive pas.",
        "Je parle avec respect même quand on m’énerve.",
        "Je peux entendre une critique sans me fâcher.",
        "Je sais dire à un employeur ce que je fais bien.",
        "J’ose essayer une tâche nouvelle pour moi.",
      ],
      low: {
        title: "Tout cela s’apprend",
        message:
          "Chacun progresse en s’exerçant. Choisissez une petite chose à essayer cette semaine.",
      },
      medium: {
        title: "Vous avez de bonnes bases",
        message: "Un peu d’entraînement vous aidera en entretien et au travail.",
      },
      high: {
        title: "Ce sont de vrais atouts",
        message: "Parlez-en quand vous postulez, avec un exemple de votre vie.",
      },
    },
  },
};
