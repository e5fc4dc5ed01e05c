import type { QueryClient } from "@tanstack/react-query";
import type { Schemas } from "../../api/types";
import { currentUserQuery } from "../user/queries";

export async function cacheCurrentUser(
  queryClient: QueryClient,
  user: Schemas["User"],
): Promise<void> {
  // A response to an earlier GET would overwrite `user`.
  await queryClient.cancelQueries({ queryKey: currentUserQuery.queryKey });
  queryClient.setQueryData(currentUserQuery.queryKey, user);
}
