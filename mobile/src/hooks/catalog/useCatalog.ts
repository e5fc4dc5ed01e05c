import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getCatalog } from "../../api/catalog";
import type { Schemas } from "../../api/types";
import { createCachedQuery } from "../../offline/cachedQuery";

// The catalog changes only with a server release, so it is revalidated once for each app start.
const catalogQuery = { ...createCachedQuery(["catalog"], getCatalog), staleTime: Infinity };

export function useCatalog(): UseQueryResult<Schemas["Catalog"]> {
  return useQuery(catalogQuery);
}

/** Loads a catalog that is not cached yet, so that the pickers work if the network drops later. */
export function usePrefetchCatalog(): void {
  // Unlike `usePrefetchQuery`, an observer repeats a failed request when the network returns.
  useQuery({ ...catalogQuery, enabled: ({ state }) => state.data === undefined });
}
