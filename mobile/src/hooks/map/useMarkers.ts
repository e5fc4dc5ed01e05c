import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { listMarkers } from "../../api/markers";
import type { Schemas } from "../../api/types";
import { createCachedQuery } from "../../offline/cachedQuery";

export interface MapFilters {
  type: Schemas["OpportunityType"] | undefined;
  region: Schemas["Region"] | undefined;
}

export type MarkersQuery = UseQueryResult<Schemas["OpportunityMarkerList"]>;

const markersQuery = createCachedQuery(["markers"], listMarkers);

/** `pins` holds the markers that match the filters. Each return to the screen revalidates them. */
export function useMarkers({ type, region }: MapFilters): {
  query: MarkersQuery;
  pins: Schemas["OpportunityMarker"][];
} {
  const query = useQuery({ ...markersQuery, staleTime: 0, enabled: useIsFocused() });
  const pins = useMemo(
    () =>
      (query.data?.items ?? []).filter(
        (pin) => (!type || pin.type === type) && (!region || pin.region === region),
      ),
    [query.data, region, type],
  );
  return { query, pins };
}
