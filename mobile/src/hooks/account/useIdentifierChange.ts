import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { changeIdentifier, requestIdentifierCode } from "../../api/account";
import type { Schemas } from "../../api/types";
import { cacheCurrentUser } from "../user/cacheCurrentUser";
import { currentUserQuery } from "../user/queries";

/** The mutation's variable is the new identifier. */
export function useRequestIdentifierCode(
  onSent: (identifier: string) => void,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (identifier) => requestIdentifierCode({ identifier }),
    onSuccess: (_result, identifier) => onSent(identifier),
  });
}

/** The mutation's variable is the code that was sent to `identifier`. */
export function useChangeIdentifier(
  identifier: string,
): UseMutationResult<Schemas["User"], Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code) => changeIdentifier({ identifier, code }),
    onSuccess: (user) => cacheCurrentUser(queryClient, user),
    // The server may have committed a change whose response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: currentUserQuery.queryKey }),
  });
}
