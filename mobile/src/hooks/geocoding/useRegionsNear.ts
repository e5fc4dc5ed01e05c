import { skipToken, useQuery } from "@tanstack/react-query";
import { listRegionsNear } from "../../api/geocoding";
import type { Schemas } from "../../api/types";
import type { Coordinates } from "../../domain/geometry";
import { useIsDebouncing } from "../useIsDebouncing";

/** Nearest first; empty when `pin` is outside Cameroon, and undefined until the server has answered. */
export function useRegionsNear(pin: Coordinates | null): Schemas["Region"][] | undefined {
  const queryKey = ["regionsNear", pin];
  const isDebouncing = useIsDebouncing(queryKey);
  const { data } = useQuery({
    queryKey,
    queryFn: pin ? ({ signal }) => listRegionsNear(pin, signal) : skipToken,
    enabled: !isDebouncing,
    staleTime: Infinity,
  });
  return data?.items;
}
