import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { getSharedSkills } from "../../../domain/sharedSkills";
import { useCatalogLabels } from "../../../hooks/catalog/useCatalogLabels";

export type MatchFactor = keyof Schemas["MatchPoints"];

export interface MatchDescription {
  type: Schemas["OpportunityType"];
  match: Schemas["Match"];
  /** Undefined while only the card is cached; the descriptions are then less specific. */
  detail: Schemas["OpportunityDetail"] | undefined;
}

/** Returns a sentence for each factor that says why it earned its points, or none. */
export function useFactorDescriptions({
  type,
  match,
  detail,
}: MatchDescription): Record<MatchFactor, string> {
  const { t } = useTranslation();
  const { getSkillLabel } = useCatalogLabels();
  const { points, sharedSkillCount, skillCount } = match;

  function describeRegion(): string {
    if (match.isHomeRegion) return t("opportunities.match.homeRegion");
    return t(`opportunities.match.${points.region > 0 ? "preferredRegion" : "otherRegion"}`);
  }

  function describeSkills(): string {
    if (skillCount === 0) return t("opportunities.match.noSkills");
    if (sharedSkillCount === 0) return t("opportunities.match.noSharedSkills");
    const sharedSkills = detail ? getSharedSkills(detail) : [];
    // `detail` can be older than `match`.
    if (sharedSkills.length !== sharedSkillCount)
      return t("opportunityCard.reasons.skills", { shared: sharedSkillCount, count: skillCount });
    const skills = sharedSkills.map(getSkillLabel).join(", ");
    return sharedSkillCount === skillCount
      ? t("opportunities.match.allSkills", { skills })
      : t("opportunities.match.someSkills", { count: sharedSkillCount, skillCount, skills });
  }

  function describeSector(): string {
    if (points.sector > 0) return t("opportunities.match.sharedSector");
    return t(`opportunities.match.${detail?.sectors.length === 0 ? "noSector" : "otherSector"}`);
  }

  function describeEducation(): string {
    if (points.education > 0) return t("opportunities.match.educationMet");
    if (!detail) return t("opportunities.match.education");
    if (!detail.minEducation) return t("opportunities.match.noMinEducation");
    const level = t(`enums.educationLevel.${detail.minEducation}`);
    return t("opportunities.match.educationUnmet", { level });
  }

  return {
    type:
      points.type > 0
        ? t(`opportunities.match.preferredType.${type}`)
        : t("opportunities.match.otherType"),
    region: describeRegion(),
    skills: describeSkills(),
    sector: describeSector(),
    education: describeEducation(),
  };
}
