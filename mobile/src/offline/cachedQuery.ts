import {
  replaceEqualDeep,
  queryOptions,
  type DataTag,
  type QueryClient,
  type QueryKey,
  type UnusedSkipTokenOptions,
} from "@tanstack/react-query";
import type { ConditionalResponse } from "../api/client";

/** When the stored cache is full, `evictable` entries are removed first, oldest first. */
export type Persistence = "essential" | "evictable";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { persistence?: Persistence };
  }
}

/** Keyed by the cached object, so data that was edited locally has no ETag and is fetched in full. */
export const etagsByData = new WeakMap<object, string>();

/** TanStack's structural sharing may return a different object than the fetched one; the ETag moves with it. */
function shareStructureKeepingEtag(previousData: unknown, nextData: unknown): unknown {
  const sharedData = replaceEqualDeep(previousData, nextData as object);
  const etag = etagsByData.get(nextData as object);
  if (etag) etagsByData.set(sharedData, etag);
  return sharedData;
}

export type CachedQuery<Body> = UnusedSkipTokenOptions<Body, Error, Body, QueryKey> & {
  queryKey: DataTag<QueryKey, Body, Error>;
};

/** Options for a query that is stored on the phone and revalidated with `If-None-Match`. */
export function createCachedQuery<Body extends object>(
  queryKey: QueryKey,
  fetchIfModified: (etag?: string) => Promise<ConditionalResponse<Body>>,
  persistence: Persistence = "essential",
): CachedQuery<Body> {
  return queryOptions({
    queryKey,
    meta: { persistence },
    structuralSharing: shareStructureKeepingEtag,
    async queryFn({ client }): Promise<Body> {
      const cachedData = client.getQueryData<Body>(queryKey);
      const response = await fetchIfModified(cachedData && etagsByData.get(cachedData));
      if (response?.etag) etagsByData.set(response.body, response.etag);
      // Read again after a 304, so that an edit made during the request is not reverted.
      const data = response?.body ?? client.getQueryData<Body>(queryKey);
      if (!data)
        throw new Error(`Query ${JSON.stringify(queryKey)} got status 304 without cached data.`);
      return data;
    },
  });
}

/**
 * Applies a confirmed write to the cached data. A fetch in flight may predate the write,
 * so it is cancelled and started again.
 */
export async function updateCachedQuery<Body extends object>(
  queryClient: QueryClient,
  query: CachedQuery<Body>,
  updateData: (data: Body) => Body,
): Promise<void> {
  const queryKey: QueryKey = query.queryKey;
  const filters = { queryKey, exact: true };
  const wasFetching = queryClient.isFetching(filters) > 0;
  await queryClient.cancelQueries(filters);
  const data = queryClient.getQueryData<Body>(queryKey);
  if (data) queryClient.setQueryData(queryKey, updateData(data));
  if (wasFetching || !data) void queryClient.invalidateQueries(filters);
}
