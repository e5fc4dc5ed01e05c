import type { ProfileRow } from "../../src/db/tables/profiles.ts";
import type { SupportRequestRow } from "../../src/db/tables/requests.ts";
import type { Language } from "../../src/domain/enums.ts";

// Model-written sample data; every person is fictional.

export interface RequestScenario {
  request: Pick<SupportRequestRow, "theme" | "state" | "description"> & Partial<SupportRequestRow>;
  ageHours: number;
  advisor?: "advisor" | "wellbeingAdvisor";
  /** Oldest first. */
  messages?: { kind: "reply" | "note" | "beneficiary"; ageHours: number; body: string }[];
}

interface BeneficiaryScenario extends RequestScenario {
  language: Language;
  profile: Partial<ProfileRow>;
}

export const ESTABLISHED_BENEFICIARY_SCENARIO: RequestScenario = {
  request: {
    theme: "stability",
    state: "in_progress",
    description:
      "Mon bailleur nous demande de partir avant la fin du mois. J’ai deux enfants et j’ai besoin d’aide pour trouver une chambre.",
  },
  ageHours: 44,
  advisor: "advisor",
  messages: [
    {
      kind: "note",
      ageHours: 0.4,
      body: "Demander au partenaire logement s’il a une chambre à Bonabéri avant l’appel.",
    },
    {
      kind: "reply",
      ageHours: 0.2,
      body: "Merci pour les photos. Puis-je vous appeler demain matin ?",
    },
  ],
};

export const BENEFICIARY_SCENARIOS: BeneficiaryScenario[] = [
  {
    language: "fr",
    profile: { fullName: "Moussa Hamadou", category: "idp", region: "far_north", town: "Maroua" },
    request: {
      theme: "wellbeing",
      state: "submitted",
      description:
        "Depuis que nous avons quitté le village, je suis inquiet jour et nuit. Je voudrais parler à quelqu’un.",
      contactChannel: "phone",
      contactPhone: "+237670000101",
    },
    ageHours: 76,
  },
  {
    language: "en",
    profile: { fullName: "Emmanuel Ayuk", category: "idp", region: "south_west", town: "Buea" },
    request: {
      theme: "stability",
      state: "submitted",
      description:
        "I lost my identity card when we left home, and no employer will take me without it. How do I get a new one?",
    },
    ageHours: 28,
  },
  {
    language: "fr",
    profile: { fullName: "Solange Bikoi", birthYear: 2001, region: "centre", town: "Yaoundé" },
    request: {
      theme: "soft_skills",
      state: "submitted",
      description: "Je veux ouvrir un salon de coiffure, mais je n’ose pas présenter mon projet.",
    },
    ageHours: 3,
  },
  {
    language: "fr",
    profile: { fullName: "Blaise Tchoupo", birthYear: 1989, region: "west", town: "Bafoussam" },
    request: {
      theme: "wellbeing",
      state: "assigned",
      description: "Je ne dors plus depuis mon retour et je ne sais pas à qui en parler.",
      contactChannel: "phone",
      contactPhone: "+237670000102",
    },
    ageHours: 53,
    advisor: "advisor",
  },
  {
    language: "en",
    profile: { fullName: "Grace Fon", birthYear: 1999, region: "north_west", town: "Bamenda" },
    request: {
      theme: "soft_skills",
      state: "in_progress",
      description: "I have my first job interview next week and I do not know how to prepare.",
    },
    ageHours: 120,
    advisor: "advisor",
    messages: [
      { kind: "reply", ageHours: 72, body: "Well done on getting it! Which job is it for?" },
      { kind: "beneficiary", ageHours: 70, body: "Cashier, in a pharmacy." },
      { kind: "reply", ageHours: 50, body: "Let us practise the interview on Monday." },
    ],
  },
  {
    language: "fr",
    profile: { fullName: "Fadimatou Bello", birthYear: 1985, region: "north", town: "Garoua" },
    request: {
      theme: "wellbeing",
      state: "in_progress",
      description: "Ma famille ne comprend pas pourquoi je suis rentrée. Je me sens très seule.",
      contactChannel: "sms",
      contactPhone: "+237670000103",
    },
    ageHours: 150,
    advisor: "wellbeingAdvisor",
    messages: [
      {
        kind: "reply",
        ageHours: 100,
        body: "Un groupe de femmes se réunit le jeudi. Voulez-vous venir ?",
      },
      { kind: "beneficiary", ageHours: 5, body: "Oui. Est-ce que je peux venir avec mon bébé ?" },
    ],
  },
  {
    language: "fr",
    profile: { fullName: "Hervé Mvondo", birthYear: 1992, region: "south", town: "Ebolowa" },
    request: {
      theme: "stability",
      state: "resolved",
      description: "Ma fille n’a pas d’acte de naissance et l’école refuse de l’inscrire.",
    },
    ageHours: 340,
    advisor: "advisor",
    messages: [
      { kind: "reply", ageHours: 290, body: "Notre juriste vous attend mardi à la mairie." },
      { kind: "beneficiary", ageHours: 96, body: "Elle a commencé les cours. Merci beaucoup !" },
    ],
  },
  {
    language: "en",
    profile: { fullName: "Linda Ewane", category: "diaspora", region: "south_west", town: "Limbe" },
    request: {
      theme: "soft_skills",
      state: "closed",
      description: "I am moving back after ten years abroad. Could someone look at my CV?",
    },
    ageHours: 900,
    advisor: "advisor",
    messages: [
      { kind: "reply", ageHours: 860, body: "Keep it to one page and add a local phone number." },
      { kind: "beneficiary", ageHours: 800, body: "Done. Thank you for your help." },
    ],
  },
  {
    language: "fr",
    profile: { fullName: "Ibrahim Saïdou", birthYear: 1994, region: "east", town: "Bertoua" },
    request: {
      theme: "stability",
      state: "cancelled",
      description: "Je cherche un endroit où dormir pendant ma formation à Bertoua.",
    },
    ageHours: 480,
  },
];
