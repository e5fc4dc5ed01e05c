import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { assignRequest } from "../../api/staff";
import type { Schemas } from "../../api/types";
import { invalidateRequestQueries } from "../requests/cacheUpdates";

/** After a success the mutation stays pending until the lists have refetched, so it cannot be repeated. */
export function useAssignRequest(
  requestId: string,
  onAssigned: (advisor: Schemas["StaffMember"]) => void,
): UseMutationResult<Schemas["RequestDetail"], Error, Schemas["StaffMember"]> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (advisor) => assignRequest(requestId, { advisorId: advisor.id }),
    onSuccess(_request, advisor) {
      onAssigned(advisor);
      return invalidateRequestQueries(queryClient, requestId);
    },
    // A refusal can mean that the request or the advisor changed since the last fetch.
    onError: () => void invalidateRequestQueries(queryClient, requestId),
  });
}
