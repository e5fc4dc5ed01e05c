import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";
import { confirmDeletion, getPendingDeletions } from "../../api/deletions";
import type { Schemas } from "../../api/types";

/** No socket event announces a deletion request. */
const REFETCH_INTERVAL_MS = 5 * 60_000;

type PendingDeletions = InfiniteData<{
  items: (Schemas["PendingDeletion"] & { id: string })[];
  totalCount: number;
}>;

function addItemIds({
  pages,
  pageParams,
}: InfiniteData<Schemas["PendingDeletionPage"]>): PendingDeletions {
  return {
    pageParams,
    pages: pages.map(({ items, totalCount }) => ({
      totalCount,
      items: items.map((item) => ({ ...item, id: item.userId })),
    })),
  };
}

export function usePendingDeletions(): UseInfiniteQueryResult<PendingDeletions> {
  return useInfiniteQuery({
    queryKey: ["pendingDeletions"],
    queryFn: ({ pageParam }) => getPendingDeletions(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: addItemIds,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** The mutation's variable is the user id. */
export function useConfirmDeletion(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: confirmDeletion,
    // Every query: cached requests and photos also hold the erased user's data.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
