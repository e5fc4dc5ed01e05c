import { getCurrentUser } from "../../api/user";
import { createCachedQuery } from "../../offline/cachedQuery";

export const currentUserQuery = createCachedQuery(["currentUser"], getCurrentUser);
