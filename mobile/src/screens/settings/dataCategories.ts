/** The kinds of data that the server holds about a beneficiary. */
export const DATA_CATEGORIES = [
  { name: "profile", icon: "person-outline" },
  { name: "applications", icon: "briefcase-outline" },
  { name: "questionnaires", icon: "clipboard-outline" },
  { name: "requests", icon: "chatbubbles-outline" },
  { name: "accessLog", icon: "eye-outline" },
] as const;
