import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { searchOpportunities } from "../../api/opportunities";
import type { Schemas } from "../../api/types";
import { isOpportunityClosed } from "../../domain/deadline";
import { computeDistanceKm, type Coordinates } from "../../domain/geometry";
import { SCORED_QUERY_KEY } from "../matchQueries";
import { collectCachedCards } from "../opportunities/cachedCards";
import { useIsOnline } from "../useIsOnline";

const PAGE_LENGTH = 100;
const STALE_TIME_MS = 15 * 60_000;

export type NearbyCard = Schemas["OpportunityCard"] & { distanceKm: number };

async function fetchAllCards(
  signal: AbortSignal,
): Promise<{ items: Schemas["OpportunityCard"][] }> {
  const items = [];
  let cursor: string | undefined;
  do {
    const page = await searchOpportunities({ cursor, limit: PAGE_LENGTH }, signal);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { items };
}

/**
 * Returns the cards of `pins`, nearest to `position` first.
 * It downloads every card, because requesting only the nearest ids would reveal `position` to the server.
 */
export function useNearbyCards(
  pins: Schemas["OpportunityMarker"][],
  position: Coordinates,
): { query: UseQueryResult; cards: NearbyCard[] } {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: [SCORED_QUERY_KEY, "allCards"],
    queryFn: ({ signal }) => fetchAllCards(signal),
    staleTime: STALE_TIME_MS,
    enabled: isOnline,
  });

  // A pin without a card was published after the cards were fetched.
  const { data, refetch } = query;
  const fetchedIds = new Set(data?.items.map((card) => card.id));
  const missingIdsKey = data
    ? pins
        .map((pin) => pin.id)
        .filter((id) => !fetchedIds.has(id))
        .join()
    : "";
  useEffect(() => {
    if (isOnline && missingIdsKey !== "") void refetch({ cancelRefetch: false });
  }, [isOnline, missingIdsKey, refetch]);

  const cards = useMemo(() => {
    const availableCards =
      data?.items ??
      (isOnline ? [] : Array.from(collectCachedCards(queryClient).values(), ({ card }) => card));
    const cardsById = new Map(availableCards.map((card) => [card.id, card]));
    return pins
      .flatMap((pin) => {
        const card = cardsById.get(pin.id);
        return card && !isOpportunityClosed(card)
          ? { ...card, distanceKm: computeDistanceKm(position, pin) }
          : [];
      })
      .sort((first, second) => first.distanceKm - second.distanceKm);
  }, [data, isOnline, pins, position, queryClient]);
  return { query, cards };
}
