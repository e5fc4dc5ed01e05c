import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { listRequests } from "../../api/requests";
import { getRequestCounts, listUnassignedRequests } from "../../api/staff";
import type { Schemas } from "../../api/types";
import { invalidateRequestQueries } from "../requests/cacheUpdates";
import { REQUESTS_QUERY_KEY } from "../requests/queries";

export interface InboxFilters {
  state: Schemas["RequestStateFilter"];
  theme?: Schemas["Theme"];
}

type RequestPagesQuery = UseInfiniteQueryResult<InfiniteData<Schemas["RequestPage"]>>;

function useRequestPages(
  listKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Schemas["RequestPage"]>,
): RequestPagesQuery {
  return useInfiniteQuery({
    queryKey: [REQUESTS_QUERY_KEY, ...listKey],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useInbox(filters: InboxFilters): RequestPagesQuery {
  return useRequestPages(["inbox", filters], (cursor) => listRequests({ ...filters, cursor }));
}

export function useUnassignedRequests(): RequestPagesQuery {
  return useRequestPages(["unassigned"], listUnassignedRequests);
}

export function useRequestCounts(
  theme?: Schemas["Theme"],
): UseQueryResult<Schemas["RequestCounts"]> {
  return useQuery({
    queryKey: [REQUESTS_QUERY_KEY, "counts", { theme }],
    queryFn: () => getRequestCounts(theme),
    // Keeps the width of the filter chips while the counts of another theme load.
    placeholderData: keepPreviousData,
  });
}

/** Returns a function that refetches the lists together with their counts. */
export function useRefreshRequests(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateRequestQueries(queryClient, null);
}
