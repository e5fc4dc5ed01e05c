import type { catalog as english } from "../en/catalog";

export const catalog: typeof english = {
  loadFailed: "La liste ne s’est pas chargée. Vous pouvez remplir le reste.",
  searchLabel: "Chercher une compétence",
  searchPlaceholder: "Chercher, ex. couture",
  shortSearchPlaceholder: "Chercher",
  addCustomSkill: "Ajouter « {{skill}} »",
  skillTooLong: "Choisissez un nom plus court : {{max}} caractères au plus.",
  skillCounter: "{{selectedCount}} sur {{max}}",
  noSkills: "Aucune pour l’instant. Cherchez ou choisissez.",
  suggestions: "Suggestions",
  limitReached:
    "{{max}} compétences, c’est déjà très bien. Retirez-en une pour en ajouter une autre.",
  browse: "Toutes les compétences",
  chooseSector: "Dans quel domaine ?",
  otherSectors: "Autres domaines",
  done: "Terminé",
};
