import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Schemas } from "../../api/types";
import { isOpportunityClosed } from "../../domain/deadline";
import { createRecommendationsQuery } from "./queries";
import { usePrefetchOpportunityDetails } from "./usePrefetchOpportunityDetails";

interface RecommendationsState {
  query: UseQueryResult<Schemas["Recommendations"]>;
  cards: Schemas["OpportunityCard"][];
  /** Undefined until a first response is cached. */
  isPersonalised: boolean | undefined;
  updatedAt: number;
}

/** Until the list of `type` has loaded, as when offline, `cards` is that part of the unfiltered list. */
export function useRecommendations(
  type: Schemas["OpportunityType"] | undefined,
  isScreenFocused: boolean,
): RecommendationsState {
  const unfilteredQuery = useQuery(createRecommendationsQuery(undefined));
  // A tab stays mounted. Enabling the query again on focus revalidates a stale list.
  const query = useQuery({ ...createRecommendationsQuery(type), enabled: isScreenFocused });
  const { data, dataUpdatedAt } = query.data ? query : unfilteredQuery;
  const cards = (data?.items ?? []).filter(
    (card) => (!type || card.type === type) && !isOpportunityClosed(card),
  );
  // Home stays mounted under the profile setup, where each saved step changes the list.
  usePrefetchOpportunityDetails(isScreenFocused ? cards.map((card) => card.id) : []);
  return { query, cards, isPersonalised: data?.isPersonalised, updatedAt: dataUpdatedAt };
}
