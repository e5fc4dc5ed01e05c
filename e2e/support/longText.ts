/** 80 characters, the maximum for a name. */
export const LONG_NAME =
  "Marie-Bernadette Ngo Bassong Epse Tchoupo Kamdem Mbarga Atangana Essomba Nkoulou";

/** 120 characters, the maximum for a title. */
export const LONG_TITLE =
  "Technicien de maintenance des installations solaires et des groupes électrogènes pour les centres de santé communautaire";
