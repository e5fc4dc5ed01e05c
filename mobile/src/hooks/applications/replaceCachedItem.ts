import type { QueryClient } from "@tanstack/react-query";
import { updateCachedQuery, type CachedQuery } from "../../offline/cachedQuery";

/** Replaces the application or favourite of `opportunityId` in its cached list. A null `item` removes it. */
export function replaceCachedItem<Item extends { opportunity: { id: string } }>(
  queryClient: QueryClient,
  query: CachedQuery<{ items: Item[] }>,
  opportunityId: string,
  item: Item | null,
): Promise<void> {
  return updateCachedQuery(queryClient, query, ({ items }) => {
    const otherItems = items.filter(({ opportunity }) => opportunity.id !== opportunityId);
    return { items: item ? [...otherItems, item] : otherItems };
  });
}
