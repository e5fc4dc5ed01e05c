import { partialMatchKey, type QueryClient } from "@tanstack/react-query";
import { getOpportunityDetail, getRecommendations } from "../../api/opportunities";
import type { Schemas } from "../../api/types";
import { createCachedQuery, type CachedQuery } from "../../offline/cachedQuery";
import { SCORED_QUERY_KEY } from "../matchQueries";

export const RECOMMENDATIONS_QUERY_KEY_PREFIX = [SCORED_QUERY_KEY, "recommendations"];
export const DETAIL_QUERY_KEY_PREFIX = [SCORED_QUERY_KEY, "opportunityDetail"];

export function createRecommendationsQuery(
  type: Schemas["OpportunityType"] | undefined,
): CachedQuery<Schemas["Recommendations"]> {
  return createCachedQuery([...RECOMMENDATIONS_QUERY_KEY_PREFIX, type ?? "all"], (etag) =>
    getRecommendations(type, etag),
  );
}

export function createOpportunityDetailQuery(
  id: string,
): CachedQuery<Schemas["OpportunityDetail"]> {
  return createCachedQuery(
    [...DETAIL_QUERY_KEY_PREFIX, id],
    (etag) => getOpportunityDetail(id, etag),
    "evictable",
  );
}

/** Invalidates every scored query except the details. */
export function invalidateCardLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    queryKey: [SCORED_QUERY_KEY],
    predicate: ({ queryKey }) => !partialMatchKey(queryKey, DETAIL_QUERY_KEY_PREFIX),
  });
}
