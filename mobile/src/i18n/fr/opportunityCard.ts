import type { opportunityCard as english } from "../en/opportunityCard";

export const opportunityCard: typeof english = {
  typeFilter: "Type d’offre",
  score: "Score de correspondance : {{score}} sur 100",
  closed: "Clôturée",
  noDeadline: "Sans date limite",
  lastDay: "Dernier jour",
  daysLeft_one: "Encore {{count}} jour",
  daysLeft_other: "Encore {{count}} jours",
  until: "Jusqu’au {{date}}",
  ended: "Terminée le {{date}}",
  reasons: {
    skills_one: "{{shared}}/{{count}} compétence",
    skills_other: "{{shared}}/{{count}} compétences",
    homeRegion: "Votre région",
    preferredRegion: "Région choisie",
    sector: "Votre domaine",
    type: "Type recherché",
    education: "Votre niveau",
  },
};
