import { removeFavourite, saveFavourite } from "../../api/favourites";
import type { Schemas } from "../../api/types";
import type { WriteDefinition } from "../../offline/writeDefinition";
import { replaceCachedItem } from "../applications/replaceCachedItem";
import { favouritesQuery } from "./queries";

interface SetFavouritePayload {
  opportunity: Schemas["OpportunityCard"];
  /** Null removes the favourite. */
  savedAt: string | null;
}

export const setFavouriteWrite: WriteDefinition<SetFavouritePayload> = {
  type: "favourite.set",
  getRecordKey: ({ opportunity }) => `favourite:${opportunity.id}`,
  async sendWrite({ payload: { opportunity, savedAt } }, { queryClient }) {
    if (savedAt === null) {
      await removeFavourite(opportunity.id);
      await replaceCachedItem(queryClient, favouritesQuery, opportunity.id, null);
    } else {
      const favourite = await saveFavourite(opportunity.id, { occurredAt: savedAt });
      await replaceCachedItem(queryClient, favouritesQuery, opportunity.id, favourite);
    }
  },
};

export const favouriteWrites: WriteDefinition<unknown>[] = [setFavouriteWrite];
