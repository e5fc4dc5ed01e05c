import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getCatalog } from "../../api/catalog";
import type { Schemas } from "../../api/types";
import { createCachedQuery } from "../../offline/cachedQuery";

// The catalog changes only with a server release, so it is revalidated once for each app start.
const catalogQuery = { ...createCachedQuery(["catalog"], getCatalog), staleTime: Infinity };

export function useCatalog(): UseQueryResult<Schemas["Catalog"]> {
  return useQuery(catalogQuery);
}
