import type { OpportunityRow } from "../../db/tables/opportunities.ts";
import type { ProfileRow } from "../../db/tables/profiles.ts";
import {
  EDUCATION_LEVELS,
  OPPORTUNITY_TYPES,
  REGIONS,
  type EducationLevel,
} from "../../domain/enums.ts";
import { normaliseSearchText } from "../../domain/text.ts";
import { CATALOG } from "../catalog/catalog.ts";
import type { Match, MatchPoints } from "./schemas.ts";

const MAX_POINTS: MatchPoints = { type: 30, region: 25, skills: 30, sector: 10, education: 5 };

const SECTOR_IDS = CATALOG.sectors.map((sector) => sector.id);
const KEYS_BY_SKILL_ID = new Map(CATALOG.skills.map(({ id }) => [id, normaliseSearchText(id)]));

export type MatchProfile = Pick<
  ProfileRow,
  "region" | "educationLevel" | "sectors" | "skills" | "preferredTypes" | "preferredRegions"
>;

type MatchOpportunity = Pick<
  OpportunityRow,
  "type" | "region" | "skills" | "sectors" | "minEducation"
>;

/** A profile as lookup tables, built once for each request. */
export interface ScoringProfile {
  homeRegionIndex: number;
  /** Indexed like `REGIONS`; true for the home region and the preferred ones. */
  regionFlags: boolean[];
  /** Indexed like `OPPORTUNITY_TYPES`. */
  typeFlags: boolean[];
  /** Indexed like `SECTOR_IDS`. */
  sectorFlags: boolean[];
  skillKeys: Set<string>;
  educationRank: number | null;
}

/**
 * An opportunity as keys into those tables, built once for each version of the opportunity set.
 * A request scores thousands of opportunities, and comparing strings would dominate its time.
 */
export interface ScoringOpportunity {
  typeIndex: number;
  regionIndex: number;
  sectorIndexes: number[];
  skillKeys: string[];
  minEducationRank: number | null;
}

/** Custom skills are compared without case or accents. */
export function getSkillKey(skill: string): string {
  return KEYS_BY_SKILL_ID.get(skill) ?? normaliseSearchText(skill);
}

function getEducationRank(level: EducationLevel | null): number | null {
  return level === null ? null : EDUCATION_LEVELS.indexOf(level);
}

export function createScoringProfile(profile: MatchProfile): ScoringProfile {
  return {
    homeRegionIndex: REGIONS.indexOf(profile.region),
    regionFlags: REGIONS.map(
      (region) => region === profile.region || profile.preferredRegions.includes(region),
    ),
    typeFlags: OPPORTUNITY_TYPES.map((type) => profile.preferredTypes.includes(type)),
    sectorFlags: SECTOR_IDS.map((sector) => profile.sectors.includes(sector)),
    skillKeys: new Set(profile.skills.map(getSkillKey)),
    educationRank: getEducationRank(profile.educationLevel),
  };
}

export function createScoringOpportunity(opportunity: MatchOpportunity): ScoringOpportunity {
  return {
    typeIndex: OPPORTUNITY_TYPES.indexOf(opportunity.type),
    regionIndex: REGIONS.findIndex((region) => region === opportunity.region),
    sectorIndexes: opportunity.sectors.map((sector) => SECTOR_IDS.indexOf(sector)),
    skillKeys: [...new Set(opportunity.skills.map(getSkillKey))],
    minEducationRank: getEducationRank(opportunity.minEducation),
  };
}

function countSharedSkills(profile: ScoringProfile, opportunity: ScoringOpportunity): number {
  let sharedCount = 0;
  for (const key of opportunity.skillKeys) if (profile.skillKeys.has(key)) sharedCount += 1;
  return sharedCount;
}

function getTypePoints(profile: ScoringProfile, { typeIndex }: ScoringOpportunity): number {
  return profile.typeFlags[typeIndex] ? MAX_POINTS.type : 0;
}

function getRegionPoints(profile: ScoringProfile, { regionIndex }: ScoringOpportunity): number {
  return profile.regionFlags[regionIndex] ? MAX_POINTS.region : 0;
}

function computePoints(profile: ScoringProfile, opportunity: ScoringOpportunity): MatchPoints {
  const { sectorIndexes, skillKeys, minEducationRank } = opportunity;
  const sharedSkillCount = countSharedSkills(profile, opportunity);
  const meetsMinEducation =
    profile.educationRank !== null &&
    minEducationRank !== null &&
    profile.educationRank >= minEducationRank;
  return {
    type: getTypePoints(profile, opportunity),
    region: getRegionPoints(profile, opportunity),
    // The only fractional factor, so rounding it also rounds the sum.
    skills: Math.round((MAX_POINTS.skills * sharedSkillCount) / Math.max(1, skillKeys.length)),
    sector: sectorIndexes.some((index) => profile.sectorFlags[index]) ? MAX_POINTS.sector : 0,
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

/** Returns the highest score possible with the type and the region of `opportunity`. */
export function computeScoreUpperBound(
  profile: ScoringProfile,
  opportunity: ScoringOpportunity,
): number {
  const maxOtherPoints = MAX_POINTS.skills + MAX_POINTS.sector + MAX_POINTS.education;
  return (
    getTypePoints(profile, opportunity) + getRegionPoints(profile, opportunity) + maxOtherPoints
  );
}

/** Returns the score with the breakdown that the app displays. */
export function explainMatch(profile: ScoringProfile, opportunity: ScoringOpportunity): Match {
  return {
    score: computeMatchScore(profile, opportunity),
    points: computePoints(profile, opportunity),
    maxPoints: MAX_POINTS,
    isHomeRegion: opportunity.regionIndex === profile.homeRegionIndex,
    sharedSkillCount: countSharedSkills(profile, opportunity),
    skillCount: opportunity.skillKeys.length,
  };
}
