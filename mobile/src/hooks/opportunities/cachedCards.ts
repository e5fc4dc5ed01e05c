import type { QueryClient } from "@tanstack/react-query";
import type { Schemas } from "../../api/types";
import { SCORED_QUERY_KEY } from "../matchQueries";

type OpportunityCard = Schemas["OpportunityCard"];

/** The shapes in which a scored query holds cards: a list, or the pages of an infinite query. */
interface CardListData {
  items?: (OpportunityCard | { opportunity: OpportunityCard })[];
  pages?: CardListData[];
}

export interface CachedCard {
  card: OpportunityCard;
  /** Epoch milliseconds at which the list that holds `card` was fetched. */
  updatedAt: number;
}

function extractCards({ items = [], pages = [] }: CardListData = {}): OpportunityCard[] {
  return [
    ...items.map((item) => ("opportunity" in item ? item.opportunity : item)),
    ...pages.flatMap(extractCards),
  ];
}

/** Maps each opportunity id to its most recently fetched card in any cached list. */
export function collectCachedCards(queryClient: QueryClient): Map<string, CachedCard> {
  const lists = queryClient
    .getQueriesData<CardListData>({ queryKey: [SCORED_QUERY_KEY] })
    .map(([queryKey, data]) => ({
      cards: extractCards(data),
      updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }))
    .sort((first, second) => first.updatedAt - second.updatedAt);
  return new Map(
    lists.flatMap(({ cards, updatedAt }) => cards.map((card) => [card.id, { card, updatedAt }])),
  );
}
