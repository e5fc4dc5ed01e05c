import type { AppContext } from "../../context.ts";
import type { UserRow } from "../../db/tables/users.ts";
import type { OpportunityType } from "../../domain/enums.ts";
import { LIMITS } from "../../domain/limits.ts";
import { presentOpenCard, type OpportunityCard } from "../opportunities/cards.ts";
import { loadScoringProfile } from "./loadScoringProfile.ts";
import { createScoringProfile, type MatchProfile } from "./matchScore.ts";
import { countScoresAtLeast, rankPartitions } from "./partitions.ts";

const RECOMMENDATION_COUNT = 20;

export async function listRecommendations(
  context: AppContext,
  user: UserRow,
  type: OpportunityType | undefined,
): Promise<{ isPersonalised: boolean; items: OpportunityCard[] }> {
  const [profile, { partitions }] = await Promise.all([
    loadScoringProfile(context, user),
    context.opportunityIndex.getContent(),
  ]);
  const candidates = partitions.filter(([opportunity]) => !type || opportunity.type === type);
  return {
    isPersonalised: profile !== null,
    items: rankPartitions(profile, candidates, RECOMMENDATION_COUNT).map((opportunity) =>
      presentOpenCard(profile, opportunity),
    ),
  };
}

/** Returns null when `user` has switched personalisation off, because no score may be computed. */
export async function countStrongMatches(
  context: AppContext,
  user: UserRow,
  profileFields: MatchProfile,
): Promise<number | null> {
  if (!user.personalisationEnabled) return null;
  const profile = createScoringProfile(profileFields);
  const { partitions } = await context.opportunityIndex.getContent();
  return countScoresAtLeast(profile, partitions, LIMITS.strongMatchScore);
}
