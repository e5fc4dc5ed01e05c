import { getProfile } from "../../api/profile";
import { createCachedQuery } from "../../offline/cachedQuery";

export const profileQuery = createCachedQuery(["profile"], getProfile);
