import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { searchOpportunities } from "../../api/opportunities";
import { SCORED_QUERY_KEY } from "../matchQueries";
import { collectCachedCards } from "../opportunities/cachedCards";
import type { PagedCards } from "../opportunities/useOpportunitySearch";

const PAGE_LENGTH = 20;

export function useCardsByIds(ids: string[]): PagedCards {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: [SCORED_QUERY_KEY, "cardsByIds", ids],
    queryFn: ({ pageParam: startIndex, signal }) =>
      searchOpportunities(
        { ids: ids.slice(startIndex, startIndex + PAGE_LENGTH), limit: PAGE_LENGTH },
        signal,
      ),
    initialPageParam: 0,
    getNextPageParam: (_page, _pages, startIndex) =>
      startIndex + PAGE_LENGTH < ids.length ? startIndex + PAGE_LENGTH : null,
  });
  if (query.data) return { query, fallbackCards: [] };

  const cachedCards = collectCachedCards(queryClient);
  const cards = ids.flatMap((id) => cachedCards.get(id)?.card ?? []);
  // An incomplete list would hide the loading or error state of the missing cards.
  return { query, fallbackCards: cards.length === ids.length ? cards : [] };
}
