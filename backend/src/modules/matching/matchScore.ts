import type { OpportunityRow } from "../../db/tables/opportunities.ts";
import type { ProfileRow } from "../../db/tables/profiles.ts";
import {
  EDUCATION_LEVELS,
  type EducationLevel,
  type OpportunityType,
  type Region,
} from "../../domain/enums.ts";
import { normaliseSearchText } from "../../domain/text.ts";
import type { Match, MatchPoints } from "./schemas.ts";

const MAX_POINTS: MatchPoints = { type: 30, region: 25, skills: 30, sector: 10, education: 5 };

export type MatchProfile = Pick<
  ProfileRow,
  "region" | "educationLevel" | "sectors" | "skills" | "preferredTypes" | "preferredRegions"
>;

type MatchOpportunity = Pick<
  OpportunityRow,
  "type" | "region" | "skills" | "sectors" | "minEducation"
>;

/** A profile with its skills normalised, built once for each request. */
export interface ScoringProfile {
  homeRegion: Region;
  /** `homeRegion` and the preferred regions. */
  regions: Set<Region | null>;
  preferredTypes: Set<OpportunityType>;
  skillKeys: Set<string>;
  sectors: Set<string>;
  educationRank: number | null;
}

/** An opportunity with its skills normalised, built once for each version of the opportunity set. */
export interface ScoringOpportunity {
  type: OpportunityType;
  region: Region | null;
  skillKeys: string[];
  sectors: string[];
  minEducationRank: number | null;
}

/** Custom skills are compared without case or accents. */
export function getSkillKey(skill: string): string {
  return normaliseSearchText(skill);
}

function getEducationRank(level: EducationLevel | null): number | null {
  return level === null ? null : EDUCATION_LEVELS.indexOf(level);
}

export function createScoringProfile(profile: MatchProfile): ScoringProfile {
  return {
    homeRegion: profile.region,
    regions: new Set([profile.region, ...profile.preferredRegions]),
    preferredTypes: new Set(profile.preferredTypes),
    skillKeys: new Set(profile.skills.map(getSkillKey)),
    sectors: new Set(profile.sectors),
    educationRank: getEducationRank(profile.educationLevel),
  };
}

export function createScoringOpportunity(opportunity: MatchOpportunity): ScoringOpportunity {
  return {
    type: opportunity.type,
    region: opportunity.region,
    skillKeys: [...new Set(opportunity.skills.map(getSkillKey))],
    sectors: opportunity.sectors,
    minEducationRank: getEducationRank(opportunity.minEducation),
  };
}

function countSharedValues(values: string[], otherValues: Set<string>): number {
  let sharedCount = 0;
  for (const value of values) if (otherValues.has(value)) sharedCount += 1;
  return sharedCount;
}

function computePoints(profile: ScoringProfile, opportunity: ScoringOpportunity): MatchPoints {
  const { type, region, skillKeys, sectors, minEducationRank } = opportunity;
  const sharedSkillCount = countSharedValues(skillKeys, profile.skillKeys);
  const meetsMinEducation =
    profile.educationRank !== null &&
    minEducationRank !== null &&
    profile.educationRank >= minEducationRank;
  return {
    type: profile.preferredTypes.has(type) ? MAX_POINTS.type : 0,
    region: profile.regions.has(region) ? MAX_POINTS.region : 0,
    // The only fractional factor, so rounding it also rounds the sum.
    skills: Math.round((MAX_POINTS.skills * sharedSkillCount) / Math.max(1, skillKeys.length)),
    sector: countSharedValues(sectors, profile.sectors) > 0 ? MAX_POINTS.sector : 0,
    education: meetsMinEducation ? MAX_POINTS.education : 0,
  };
}

/** Returns an integer from 0 to 100. */
export function computeMatchScore(
  profile: ScoringProfile,
  opportunity: ScoringOpportunity,
): number {
  const points = computePoints(profile, opportunity);
  return points.type + points.region + points.skills + points.sector + points.education;
}

/** Returns the score with the breakdown that the app displays. */
export function explainMatch(profile: ScoringProfile, opportunity: ScoringOpportunity): Match {
  return {
    score: computeMatchScore(profile, opportunity),
    points: computePoints(profile, opportunity),
    maxPoints: MAX_POINTS,
    isHomeRegion: opportunity.region === profile.homeRegion,
    sharedSkillCount: countSharedValues(opportunity.skillKeys, profile.skillKeys),
    skillCount: opportunity.skillKeys.length,
  };
}
