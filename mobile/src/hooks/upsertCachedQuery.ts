import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { updateCachedQuery, type CachedQuery } from "../offline/cachedQuery";

/** As `updateCachedQuery`, starting from `initialData` when the query was never loaded. */
export function upsertCachedQuery<Body extends object>(
  queryClient: QueryClient,
  query: CachedQuery<Body>,
  initialData: Body,
  updateData: (data: Body) => Body,
): Promise<void> {
  const queryKey: QueryKey = query.queryKey;
  if (!queryClient.getQueryData(queryKey)) {
    // Without `meta`, a query that `setQueryData` creates is not persisted.
    queryClient.setQueryDefaults(queryKey, { meta: query.meta });
    queryClient.setQueryData(queryKey, initialData);
  }
  return updateCachedQuery(queryClient, query, updateData);
}
