import type { QueryClient } from "@tanstack/react-query";

/** The first element of the key of every query whose data holds a match score. */
export const SCORED_QUERY_KEY = "scored";

/** Call it when the profile or the personalisation setting has changed on the server. */
export function invalidateScoredQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [SCORED_QUERY_KEY] });
}
