import type { OpportunityType, Region } from "../../domain/enums.ts";
import { createScoringOpportunity, type ScoringOpportunity } from "../matching/matchScore.ts";
import type { OpportunitySummaryRow } from "./repository.ts";
import { extractSearchWords, getSkillSearchWords } from "./searchWords.ts";
import { getPublishedLocation } from "./status.ts";

/** The fields of an open opportunity that ranking, search, cards and map markers need. */
export interface IndexedOpportunity {
  id: string;
  type: OpportunityType;
  titleFr: string;
  titleEn: string;
  organiser: string;
  region: Region;
  town: string;
  lat: number;
  lng: number;
  deadline: string | null;
  version: number;
  createdAtMs: number;
  scoring: ScoringOpportunity;
  searchWords: string[];
}

export function createIndexedOpportunity(row: OpportunitySummaryRow): IndexedOpportunity {
  const { id, type, titleFr, titleEn, organiser, town, deadline, version } = row;
  const { region, lat, lng } = getPublishedLocation(row);
  return {
    id,
    type,
    titleFr,
    titleEn,
    organiser,
    region,
    town,
    lat,
    lng,
    deadline,
    version,
    createdAtMs: row.createdAt.getTime(),
    scoring: createScoringOpportunity(row),
    searchWords: [
      ...extractSearchWords([titleFr, titleEn, organiser, town]),
      ...row.skills.flatMap(getSkillSearchWords),
    ],
  };
}
