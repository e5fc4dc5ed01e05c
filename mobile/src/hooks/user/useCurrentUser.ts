import { useQuery } from "@tanstack/react-query";
import type { Schemas } from "../../api/types";
import { useQueuedWrites } from "../useQueuedWrites";
import { useSession } from "../useSession";
import { currentUserQuery } from "./queries";
import { updateUserWrite } from "./writes";

/** Returns the account with its unconfirmed setting changes applied. */
export function useCurrentUser(): Schemas["User"] {
  const { initialUser } = useSession();
  const { data: confirmedUser = initialUser } = useQuery(currentUserQuery);
  const writes = useQueuedWrites(updateUserWrite, (write) => write.status !== "refused");
  return writes.reduce((user, write) => ({ ...user, ...write.payload }), confirmedUser);
}

/** True while the account's deletion is pending. */
export function useIsReadOnly(): boolean {
  return useCurrentUser().deletionRequestedAt !== null;
}
