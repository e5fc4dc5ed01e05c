import { listFavourites } from "../../api/favourites";
import { createCachedQuery } from "../../offline/cachedQuery";
import { SCORED_QUERY_KEY } from "../matchQueries";

export const favouritesQuery = createCachedQuery([SCORED_QUERY_KEY, "favourites"], listFavourites);
