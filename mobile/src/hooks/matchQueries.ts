import type { QueryClient } from "@tanstack/react-query";
import { z } from "zod";

/** The first element of the key of every query whose data holds a match score. */
export const SCORED_QUERY_KEY = "scored";

/** An empty list of favourites or applications holds no score to update. */
const emptyListSchema = z.strictObject({ items: z.tuple([]) });

/** Call it when the profile or the personalisation setting has changed on the server. */
export function invalidateScoredQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    queryKey: [SCORED_QUERY_KEY],
    predicate: ({ state }) => !emptyListSchema.safeParse(state.data).success,
  });
}
