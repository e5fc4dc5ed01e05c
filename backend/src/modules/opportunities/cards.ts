import { z } from "zod";
import type { AppContext } from "../../context.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { getToday } from "../../domain/calendar.ts";
import { opportunityTypeSchema, regionSchema } from "../../domain/enums.ts";
import { uuidSchema } from "../../http/schemas.ts";
import { loadScoringProfile } from "../matching/loadScoringProfile.ts";
import {
  createScoringOpportunity,
  explainMatch,
  type ScoringProfile,
} from "../matching/matchScore.ts";
import { matchSchema } from "../matching/schemas.ts";
import type { IndexedOpportunity } from "./indexedOpportunity.ts";
import type { OpportunitySummaryRow } from "./repository.ts";
import { getEffectiveStatus, getPublishedLocation } from "./status.ts";

export const opportunityCardSchema = z
  .object({
    id: uuidSchema,
    type: opportunityTypeSchema,
    titleFr: z.string(),
    titleEn: z.string(),
    organiser: z.string(),
    region: regionSchema,
    town: z.string(),
    deadline: z.iso.date().nullable(),
    version: z.int().describe("Incremented by each edit; shows that a cached detail is outdated."),
    status: z.enum(["open", "closed"]),
    match: matchSchema.or(z.null()),
  })
  .meta({ id: "OpportunityCard" });
export type OpportunityCard = z.infer<typeof opportunityCardSchema>;

type CardSource = Omit<IndexedOpportunity, "createdAtMs" | "searchWords">;

export function presentOpenCard(
  profile: ScoringProfile | null,
  opportunity: CardSource,
): OpportunityCard {
  return {
    id: opportunity.id,
    type: opportunity.type,
    titleFr: opportunity.titleFr,
    titleEn: opportunity.titleEn,
    organiser: opportunity.organiser,
    region: opportunity.region,
    town: opportunity.town,
    deadline: opportunity.deadline,
    version: opportunity.version,
    status: "open",
    match: profile && explainMatch(profile, opportunity.scoring),
  };
}

export function presentPublishedCard(
  profile: ScoringProfile | null,
  row: OpportunitySummaryRow,
  today: string,
): OpportunityCard {
  const status = getEffectiveStatus(row, today);
  if (status === "draft") throw new Error(`Opportunity ${row.id} is a draft and has no card.`);
  const source = { ...row, ...getPublishedLocation(row), scoring: createScoringOpportunity(row) };
  return { ...presentOpenCard(profile, source), status };
}

/** Loads the profile of `user` once and returns a function that builds their card of a published opportunity. */
export async function createCardPresenter(
  context: AppContext,
  user: UserRow,
): Promise<(row: OpportunitySummaryRow) => OpportunityCard> {
  const profile = await loadScoringProfile(context, user);
  const today = getToday(context.clock);
  return (row) => presentPublishedCard(profile, row, today);
}
