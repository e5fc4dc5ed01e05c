import { listApplications } from "../../api/applications";
import { createCachedQuery } from "../../offline/cachedQuery";
import { SCORED_QUERY_KEY } from "../matchQueries";

export const applicationsQuery = createCachedQuery(
  [SCORED_QUERY_KEY, "applications"],
  listApplications,
);
