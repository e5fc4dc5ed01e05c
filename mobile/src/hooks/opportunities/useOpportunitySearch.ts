import { useIsFocused } from "@react-navigation/native";
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { searchOpportunities } from "../../api/opportunities";
import type { Schemas } from "../../api/types";
import { isOpportunityClosed } from "../../domain/deadline";
import { normaliseSearchText } from "../../domain/searchText";
import { SCORED_QUERY_KEY } from "../matchQueries";
import { useIsOnline } from "../useIsOnline";
import { collectCachedCards } from "./cachedCards";

interface SearchFilters {
  query: string;
  type: Schemas["OpportunityType"] | undefined;
  region: Schemas["Region"] | undefined;
}

export interface PagedCards {
  query: UseInfiniteQueryResult<InfiniteData<Schemas["OpportunityCardPage"]>>;
  /** Cards that other lists have cached, to show while `query` has no data. */
  fallbackCards: Schemas["OpportunityCard"][];
}

function searchCachedCards(
  queryClient: QueryClient,
  { query, type, region }: SearchFilters,
): Schemas["OpportunityCard"][] {
  const words = normaliseSearchText(query).split(" ");
  return Array.from(collectCachedCards(queryClient).values(), ({ card }) => card)
    .filter((card) => (!type || card.type === type) && (!region || card.region === region))
    .filter((card) => !isOpportunityClosed(card))
    .filter(({ titleFr, titleEn, organiser, town }) => {
      const text = normaliseSearchText(`${titleFr} ${titleEn} ${organiser} ${town}`);
      return words.every((word) => text.includes(word));
    })
    .sort((first, second) => (second.match?.score ?? 0) - (first.match?.score ?? 0));
}

/** Searches on the server. Offline, it searches the cards that other lists have cached. */
export function useOpportunitySearch(filters: SearchFilters): PagedCards {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey: [SCORED_QUERY_KEY, "search", filters],
    queryFn: ({ pageParam, signal }) =>
      searchOpportunities({ ...filters, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // Enabling the query again on focus revalidates a stale list.
    enabled: isOnline && isScreenFocused,
    // Each typed prefix is a query; the default would keep all of them in memory.
    gcTime: 0,
  });
  const needsFallback = !query.data && !isOnline;
  return { query, fallbackCards: needsFallback ? searchCachedCards(queryClient, filters) : [] };
}
