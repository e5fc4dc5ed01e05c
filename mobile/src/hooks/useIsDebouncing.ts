import { hashKey, type QueryKey } from "@tanstack/react-query";
import { useDebouncedValue } from "./useDebouncedValue";

/** True until the content of `queryKey` has been unchanged for the debounce delay. */
export function useIsDebouncing(queryKey: QueryKey): boolean {
  const queryHash = hashKey(queryKey);
  return useDebouncedValue(queryHash) !== queryHash;
}
