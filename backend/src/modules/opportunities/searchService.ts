import type { AppContext } from "../../context.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { createPage, decodeCursor, type Page } from "../../http/pagination.ts";
import { loadScoringProfile } from "../matching/loadScoringProfile.ts";
import {
  compareSortKeys,
  getSortKey,
  rankOpportunities,
  sortKeySchema,
} from "../matching/ranking.ts";
import { presentOpenCard, type OpportunityCard } from "./cards.ts";
import type { IndexedOpportunity } from "./indexedOpportunity.ts";
import type { SearchQuery } from "./schemas.ts";
import { findQueryMatches } from "./searchWords.ts";

async function listQueryMatches(
  { opportunityIndex }: AppContext,
  query: string,
): Promise<readonly IndexedOpportunity[]> {
  if (query === "") return opportunityIndex.getOpenOpportunities();
  return findQueryMatches(await opportunityIndex.getOpportunitiesByWord(), query);
}

/** Results are in the order of the recommendations. */
export async function searchOpportunities(
  context: AppContext,
  user: UserRow,
  { query, type, region, ids, cursor, limit }: SearchQuery,
): Promise<Page<OpportunityCard>> {
  const cursorKey = decodeCursor(cursor, sortKeySchema);
  const [profile, queryMatches] = await Promise.all([
    loadScoringProfile(context, user),
    listQueryMatches(context, query),
  ]);
  const idSet = ids && new Set(ids);
  const candidates = queryMatches.filter(
    (opportunity) =>
      (!type || opportunity.type === type) &&
      (!region || opportunity.region === region) &&
      (!idSet || idSet.has(opportunity.id)) &&
      (!cursorKey || compareSortKeys(getSortKey(profile, opportunity), cursorKey) > 0),
  );
  const { items, nextCursor } = createPage(
    rankOpportunities(profile, candidates, limit + 1),
    limit,
    (opportunity) => getSortKey(profile, opportunity),
  );
  return { items: items.map((opportunity) => presentOpenCard(profile, opportunity)), nextCursor };
}
