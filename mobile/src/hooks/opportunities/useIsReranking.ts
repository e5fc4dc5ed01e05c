import { useIsFetching } from "@tanstack/react-query";
import { RECOMMENDATIONS_QUERY_KEY_PREFIX } from "./queries";

/** True while recommendations that a change has invalidated are being fetched again. */
export function useIsReranking(): boolean {
  const fetchCount = useIsFetching({
    queryKey: RECOMMENDATIONS_QUERY_KEY_PREFIX,
    predicate: ({ state }) => state.isInvalidated,
  });
  return fetchCount > 0;
}
