import { useCallback } from "react";
import { showToast } from "../design-system";
import { i18n } from "../i18n";
import { createQueuedWrite, type WriteDefinition } from "../offline/writeDefinition";
import { currentUserQuery } from "./user/queries";
import { useSession } from "./useSession";

/** The returned function resolves to true once the write is persisted. Otherwise it shows the reason and resolves to false. */
export function useEnqueueWrite<Payload>(
  definition: WriteDefinition<Payload>,
): (payload: Payload) => Promise<boolean> {
  const { queue, queryClient, initialUser } = useSession();
  return useCallback(
    async (payload) => {
      const user = queryClient.getQueryData(currentUserQuery.queryKey) ?? initialUser;
      if (user.deletionRequestedAt !== null && !definition.allowsReadOnlyAccount) {
        showToast({ kind: "error", message: i18n.t("errors.account_read_only") });
        return false;
      }
      try {
        await queue.enqueueWrite(createQueuedWrite(definition, payload));
        return true;
      } catch {
        showToast({ kind: "error", message: i18n.t("common.storageFailed") });
        return false;
      }
    },
    [definition, initialUser, queryClient, queue],
  );
}
