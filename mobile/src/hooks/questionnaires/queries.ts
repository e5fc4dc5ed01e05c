import { listQuestionnaireResults } from "../../api/questionnaires";
import { createCachedQuery } from "../../offline/cachedQuery";

export const questionnaireResultsQuery = createCachedQuery(
  ["questionnaireResults"],
  listQuestionnaireResults,
);
