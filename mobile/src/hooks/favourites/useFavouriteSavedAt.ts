import { useQuery } from "@tanstack/react-query";
import { useQueuedWrites } from "../useQueuedWrites";
import { favouritesQuery } from "./queries";
import { setFavouriteWrite } from "./writes";

/** Returns null when `opportunityId` is not a favourite. A change to another favourite causes no render. */
export function useFavouriteSavedAt(opportunityId: string): string | null {
  const { data: confirmedSavedAt = null } = useQuery({
    ...favouritesQuery,
    // `useTrackerSync` loads the list; a card that scrolls into view must not refetch it.
    enabled: false,
    select: ({ items }) =>
      items.find(({ opportunity }) => opportunity.id === opportunityId)?.createdAt,
  });
  const lastWrite = useQueuedWrites(
    setFavouriteWrite,
    ({ payload, status }) => payload.opportunity.id === opportunityId && status !== "refused",
  ).at(-1);
  return lastWrite ? lastWrite.payload.savedAt : confirmedSavedAt;
}
