import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { changeIdentifier, requestIdentifierCode } from "../../api/account";
import type { Schemas } from "../../api/types";
import { cacheCurrentUser } from "../user/cacheCurrentUser";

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
  onChanged: (user: Schemas["User"]) => void,
): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(code) {
      const user = await changeIdentifier({ identifier, code });
      await cacheCurrentUser(queryClient, user);
      onChanged(user);
    },
  });
}
