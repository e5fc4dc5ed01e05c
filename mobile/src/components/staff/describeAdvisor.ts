import type { TFunction } from "i18next";
import { ENUM_VALUES } from "../../api/constants";
import type { Schemas } from "../../api/types";

function describeThemes(t: TFunction, themes: Schemas["Theme"][]): string {
  if (themes.length === 0) return t("staff.noTheme");
  if (themes.length === ENUM_VALUES.Theme.length) return t("staff.allThemes");
  return themes.map((theme) => t(`enums.theme.${theme}`)).join(", ");
}

/** "Well-being · 2 open" */
export function describeAdvisor(t: TFunction, advisor: Schemas["StaffMember"]): string {
  return `${describeThemes(t, advisor.themes)} · ${t("staff.openCount", { count: advisor.openRequestCount })}`;
}
