import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import type { Schemas } from "../../api/types";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { useQueuedWrites } from "../useQueuedWrites";
import { favouritesQuery } from "./queries";
import { setFavouriteWrite } from "./writes";

export type TrackedFavourite = Schemas["Favourite"] & { writeStatus?: QueuedWrite["status"] };

/** Returns the favourites with the queued writes applied, newest first. */
export function useFavourites(): {
  favourites: TrackedFavourite[];
  query: UseQueryResult<Schemas["FavouriteList"]>;
} {
  const query = useQuery(favouritesQuery);
  const writes = useQueuedWrites(setFavouriteWrite, ({ status }) => status !== "refused");
  const favourites = useMemo(() => {
    const favouritesById = new Map<string, TrackedFavourite>(
      query.data?.items.map((favourite) => [favourite.opportunity.id, favourite]),
    );
    for (const { payload, status } of writes) {
      const { opportunity, savedAt } = payload;
      if (savedAt === null) favouritesById.delete(opportunity.id);
      else
        favouritesById.set(opportunity.id, {
          opportunity,
          createdAt: savedAt,
          writeStatus: status,
        });
    }
    return [...favouritesById.values()].sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  }, [query.data, writes]);
  return { favourites, query };
}
