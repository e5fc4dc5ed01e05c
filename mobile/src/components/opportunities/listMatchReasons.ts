import type { TFunction } from "i18next";
import type { Schemas } from "../../api/types";

const MAX_REASON_COUNT = 2;

/** Returns short labels for the most specific factors that earned points. */
export function listMatchReasons(match: Schemas["Match"], t: TFunction): string[] {
  const { points, sharedSkillCount, skillCount, isHomeRegion } = match;
  return [
    points.skills > 0 &&
      t("opportunityCard.reasons.skills", { shared: sharedSkillCount, count: skillCount }),
    points.region > 0 &&
      t(`opportunityCard.reasons.${isHomeRegion ? "homeRegion" : "preferredRegion"}`),
    points.sector > 0 && t("opportunityCard.reasons.sector"),
    points.type > 0 && t("opportunityCard.reasons.type"),
    points.education > 0 && t("opportunityCard.reasons.education"),
  ]
    .filter((reason) => reason !== false)
    .slice(0, MAX_REASON_COUNT);
}
