import type { QueryClient } from "@tanstack/react-query";
import type { Schemas } from "../../api/types";
import { upsertCachedQuery } from "../upsertCachedQuery";
import { currentUserQuery } from "./queries";

export async function cacheCurrentUser(
  queryClient: QueryClient,
  user: Schemas["User"],
): Promise<void> {
  await upsertCachedQuery(queryClient, currentUserQuery, user, () => user);
}
