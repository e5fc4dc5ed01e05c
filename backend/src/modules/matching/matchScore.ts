import type { OpportunityRow } from "../../db/tables/opportunities.ts";
import type { ProfileRow } from "../../db/tables/profiles.ts";
import { EDUCATION_LEVELS, type EducationLevel } from "../../domain/enums.ts";
import { normaliseSearchText } from "../../domain/text.ts";
import type { Match } from "./schemas.ts";

const MAX_POINTS = { type: 30, region: 25, skills: 30, sector: 10, education: 5 };

export type MatchProfile = Pick<
  ProfileRow,
  "region" | "educationLevel" | "sectors" | "skills" | "preferredTypes" | "preferredRegions"
>;
type MatchOpportunity = Pick<
  OpportunityRow,
  "type" | "region" | "skills" | "sectors" | "minEducation"
>;

function meetsMinEducation(level: EducationLevel | null, minimum: EducationLevel | null): boolean {
  return (
    level !== null &&
    minimum !== null &&
    EDUCATION_LEVELS.indexOf(level) >= EDUCATION_LEVELS.indexOf(minimum)
  );
}

export function computeMatch(profile: MatchProfile, opportunity: MatchOpportunity): Match {
  const profileSkills = profile.skills.map(normaliseSearchText);
  const skillCount = opportunity.skills.length;
  const sharedSkillCount = opportunity.skills.filter((skill) =>
    profileSkills.includes(normaliseSearchText(skill)),
  ).length;
  const isHomeRegion = opportunity.region === profile.region;
  const isPreferredRegion = profile.preferredRegions.some(
    (region) => region === opportunity.region,
  );
  const points = {
    type: profile.preferredTypes.includes(opportunity.type) ? MAX_POINTS.type : 0,
    region: isHomeRegion || isPreferredRegion ? MAX_POINTS.region : 0,
    skills: Math.round((MAX_POINTS.skills * sharedSkillCount) / Math.max(1, skillCount)),
    sector: opportunity.sectors.some((sector) => profile.sectors.includes(sector))
      ? MAX_POINTS.sector
      : 0,
    education: meetsMinEducation(profile.educationLevel, opportunity.minEducation)
      ? MAX_POINTS.education
      : 0,
  };
  const score = points.type + points.region + points.skills + points.sector + points.education;
  return { score, points, isHomeRegion, sharedSkillCount, skillCount };
}
