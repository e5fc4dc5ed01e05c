import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { requestDeletion, withdrawDeletion } from "../../api/deletions";
import type { Schemas } from "../../api/types";
import { cacheCurrentUser } from "../user/cacheCurrentUser";
import { currentUserQuery } from "../user/queries";

type DeletionMutation = UseMutationResult<Schemas["User"], Error, void>;

/** Not queued: a sign-out would drop the write while the user believes that the agency has it. */
function useDeletionMutation(sendWrite: () => Promise<Schemas["User"]>): DeletionMutation {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendWrite,
    onSuccess: (user) => cacheCurrentUser(queryClient, user),
    // The server may have committed a write whose response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: currentUserQuery.queryKey }),
  });
}

export function useRequestDeletion(): DeletionMutation {
  return useDeletionMutation(requestDeletion);
}

export function useWithdrawDeletion(): DeletionMutation {
  return useDeletionMutation(withdrawDeletion);
}
