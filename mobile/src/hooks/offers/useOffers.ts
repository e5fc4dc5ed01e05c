import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { closeOffer, deleteOfferDraft, getOffer, listOffers } from "../../api/offers";
import type { Schemas } from "../../api/types";

const LIST_QUERY_KEY = "offers";

type OfferSummary = Schemas["ManagedOpportunitySummary"];

export function invalidateOfferLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [LIST_QUERY_KEY] });
}

export function useOfferList(
  status: Schemas["OpportunityStatus"] | undefined,
  query: string,
): UseInfiniteQueryResult<InfiniteData<Schemas["ManagedOpportunityPage"]>> {
  return useInfiniteQuery({
    queryKey: [LIST_QUERY_KEY, status, query],
    queryFn: ({ pageParam }) => listOffers({ status, query, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Never cached, so that an edit starts from the current version. */
export function useOffer(id: string): UseQueryResult<Schemas["ManagedOpportunity"]> {
  return useQuery({
    queryKey: ["offer", id],
    queryFn: () => getOffer(id),
    gcTime: 0,
    staleTime: Infinity,
  });
}

/** Deletes a draft, or closes a published offer. */
export function useWithdrawOffer(): UseMutationResult<unknown, Error, OfferSummary> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ id, status }) =>
      status === "draft" ? deleteOfferDraft(id) : closeOffer(id),
    onSettled: () => invalidateOfferLists(queryClient),
  });
}
