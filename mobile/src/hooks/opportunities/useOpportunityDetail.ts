import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { getErrorCode } from "../../api/errors";
import type { Schemas } from "../../api/types";
import { collectCachedCards } from "./cachedCards";
import { createOpportunityDetailQuery, invalidateCardLists } from "./queries";

interface OpportunityDetailState {
  query: UseQueryResult<Schemas["OpportunityDetail"]>;
  /** From the detail or from a cached list, whichever was fetched last. Available before `query.data`. */
  card: Schemas["OpportunityCard"] | undefined;
  /** The opportunity has closed, and the user neither saved it nor applied to it. */
  isUnavailable: boolean;
}

/** Drops the long texts, because a queued favourite or application stores its card. */
function extractCard(detail: Schemas["OpportunityDetail"]): Schemas["OpportunityCard"] {
  const { id, type, titleFr, titleEn, organiser, region, town, deadline, version, status, match } =
    detail;
  return { id, type, titleFr, titleEn, organiser, region, town, deadline, version, status, match };
}

export function useOpportunityDetail(id: string): OpportunityDetailState {
  const queryClient = useQueryClient();
  const query = useQuery({ ...createOpportunityDetailQuery(id), refetchOnMount: "always" });
  const { data: detail, dataUpdatedAt } = query;
  const isUnavailable = getErrorCode(query.error) === "not_found";

  const card = useMemo(() => {
    const cachedCard = collectCachedCards(queryClient).get(id);
    if (cachedCard && cachedCard.updatedAt > dataUpdatedAt) return cachedCard.card;
    return detail && extractCard(detail);
  }, [dataUpdatedAt, detail, id, queryClient]);

  useEffect(() => {
    if (isUnavailable) invalidateCardLists(queryClient);
  }, [isUnavailable, queryClient]);

  return { query, card, isUnavailable };
}
