import { hashKey, skipToken, useQuery } from "@tanstack/react-query";
import { listRegionsNear } from "../../api/geocoding";
import type { Schemas } from "../../api/types";
import type { Coordinates } from "../../domain/geometry";
import { useDebouncedValue } from "../useDebouncedValue";

/** Nearest first; empty when `pin` is outside Cameroon, and undefined until the server has answered. */
export function useRegionsNear(pin: Coordinates | null): Schemas["Region"][] | undefined {
  const queryKey = ["regionsNear", pin];
  const queryHash = hashKey(queryKey);
  const isDebouncing = useDebouncedValue(queryHash) !== queryHash;
  const { data } = useQuery({
    queryKey,
    queryFn: pin ? ({ signal }) => listRegionsNear(pin, signal) : skipToken,
    enabled: !isDebouncing,
    staleTime: Infinity,
  });
  return data?.items;
}
