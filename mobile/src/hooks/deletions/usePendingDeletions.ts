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

type PendingDeletions = Omit<Schemas["PendingDeletionPage"], "nextCursor">;

function mergePages({ pages }: InfiniteData<Schemas["PendingDeletionPage"]>): PendingDeletions {
  return { items: pages.flatMap((page) => page.items), totalCount: pages[0]?.totalCount ?? 0 };
}

export function usePendingDeletions(): UseInfiniteQueryResult<PendingDeletions> {
  return useInfiniteQuery({
    queryKey: ["pendingDeletions"],
    queryFn: ({ pageParam }) => getPendingDeletions(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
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
