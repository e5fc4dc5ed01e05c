import { useQuery } from "@tanstack/react-query";
import { listTowns } from "../../api/geocoding";
import type { Schemas } from "../../api/types";
import { normaliseSearchText } from "../../domain/searchText";
import { createCachedQuery } from "../../offline/cachedQuery";

const MAX_SUGGESTION_COUNT = 3;

const townsQuery = createCachedQuery(["towns"], listTowns, "evictable");

/** Filters one cached list, so typing sends no request and works offline. */
export function useTownSuggestions(text: string, region: Schemas["Region"] | null): string[] {
  const { data } = useQuery(townsQuery);
  const prefix = normaliseSearchText(text);
  if (!data || prefix === "") return [];
  return (
    data.items
      .filter((item) => region === null || item.region === region)
      .map((item) => item.town)
      // The leading spaces match the prefix at the start of any word.
      .filter(
        (town) => town !== text.trim() && ` ${normaliseSearchText(town)}`.includes(` ${prefix}`),
      )
      .slice(0, MAX_SUGGESTION_COUNT)
  );
}
