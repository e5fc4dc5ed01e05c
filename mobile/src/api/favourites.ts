import { getIfModified, sendRequest, type ConditionalResponse } from "./client";
import type { Schemas } from "./types";

export function listFavourites(
  etag?: string,
): Promise<ConditionalResponse<Schemas["FavouriteList"]>> {
  return getIfModified("/me/favourites", etag);
}

export function saveFavourite(
  opportunityId: string,
  data: Schemas["SaveFavouriteBody"],
): Promise<Schemas["Favourite"]> {
  return sendRequest({ method: "put", url: `/me/favourites/${opportunityId}`, data });
}

export function removeFavourite(opportunityId: string): Promise<void> {
  return sendRequest({ method: "delete", url: `/me/favourites/${opportunityId}` });
}
