import {
  useIsFetching,
  useMutation,
  useQueryClient,
  type QueryClient,
} from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { listOpportunityDetails } from "../../api/opportunities";
import { SCORED_QUERY_KEY } from "../matchQueries";
import { useIsOnline } from "../useIsOnline";
import { collectCachedCards } from "./cachedCards";
import { createOpportunityDetailQuery, DETAIL_QUERY_KEY_PREFIX } from "./queries";

/** Small enough for one response to arrive within the request timeout on a 2G link. */
const BATCH_SIZE = 50;

interface PrefetchRequest {
  ids: string[];
  signal: AbortSignal;
}

/** A detail is outdated when it is missing, or its card shows that the text or the missing skills changed. */
function selectOutdatedIds(queryClient: QueryClient, ids: string[]): string[] {
  const cachedCards = collectCachedCards(queryClient);
  return [...new Set(ids)].filter((id) => {
    const detail = queryClient.getQueryData(createOpportunityDetailQuery(id).queryKey);
    if (!detail) return true;
    const card = cachedCards.get(id)?.card ?? detail;
    return (
      card.version > detail.version ||
      card.match?.sharedSkillCount !== detail.match?.sharedSkillCount
    );
  });
}

async function prefetchDetails(
  queryClient: QueryClient,
  { ids, signal }: PrefetchRequest,
): Promise<void> {
  // `setQueryData` takes no `meta`, and a query without it is not persisted.
  queryClient.setQueryDefaults(DETAIL_QUERY_KEY_PREFIX, { meta: { persistence: "evictable" } });
  const remainingIds = selectOutdatedIds(queryClient, ids);
  while (remainingIds.length > 0 && !signal.aborted) {
    const requestedAt = Date.now();
    const { items } = await listOpportunityDetails(remainingIds.splice(0, BATCH_SIZE));
    for (const detail of items) {
      const { queryKey } = createOpportunityDetailQuery(detail.id);
      // The detail screen may have fetched a newer copy while this batch was in flight.
      const cachedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      if (cachedAt <= requestedAt)
        queryClient.setQueryData(queryKey, detail, { updatedAt: requestedAt });
    }
  }
}

/**
 * Keeps the details of `opportunityIds` readable offline, downloading only the outdated ones.
 * A failure is not shown: the next fetch of a scored list, or a reconnection, retries.
 */
export function usePrefetchOpportunityDetails(opportunityIds: string[]): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFetchingCards = useIsFetching({ queryKey: [SCORED_QUERY_KEY] }) > 0;
  // A shared scope runs the prefetches serially, so an id that is in two lists is downloaded once.
  const { mutate } = useMutation({
    scope: { id: "prefetchOpportunityDetails" },
    mutationFn: (request: PrefetchRequest) => prefetchDetails(queryClient, request),
  });
  const startPrefetch = useEffectEvent((signal: AbortSignal) =>
    mutate({ ids: opportunityIds, signal }),
  );
  const idsKey = opportunityIds.join();

  useEffect(() => {
    if (!isOnline || isFetchingCards || idsKey === "") return undefined;
    const abortController = new AbortController();
    startPrefetch(abortController.signal);
    return () => abortController.abort();
  }, [idsKey, isFetchingCards, isOnline]);
}
