import type { AppContext } from "../../context.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { createPage, decodeCursor, type Page } from "../../http/pagination.ts";
import { loadScoringProfile } from "../matching/loadScoringProfile.ts";
import { partitionOpportunities, rankPartitions } from "../matching/partitions.ts";
import { compareSortKeys, getSortKey, sortKeySchema } from "../matching/ranking.ts";
import { presentOpenCard, type OpportunityCard } from "./cards.ts";
import type { SearchQuery } from "./schemas.ts";
import { findQueryMatches } from "./searchWords.ts";

/** Results are in the order of the recommendations. */
export async function searchOpportunities(
  context: AppContext,
  user: UserRow,
  { query, type, region, ids, cursor, limit }: SearchQuery,
): Promise<Page<OpportunityCard>> {
  const cursorKey = decodeCursor(cursor, sortKeySchema);
  const [profile, index] = await Promise.all([
    loadScoringProfile(context, user),
    context.opportunityIndex.getContent(),
  ]);
  const idSet = ids && new Set(ids);
  const partitions =
    query === ""
      ? index.partitions
      : partitionOpportunities(findQueryMatches(index.opportunitiesByWord, query));
  const results = rankPartitions(
    profile,
    partitions,
    limit + 1,
    (opportunity) =>
      (!type || opportunity.type === type) &&
      (!region || opportunity.region === region) &&
      (!idSet || idSet.has(opportunity.id)) &&
      (!cursorKey || compareSortKeys(getSortKey(profile, opportunity), cursorKey) > 0),
  );
  const { items, nextCursor } = createPage(results, limit, (opportunity) =>
    getSortKey(profile, opportunity),
  );
  return { items: items.map((opportunity) => presentOpenCard(profile, opportunity)), nextCursor };
}
