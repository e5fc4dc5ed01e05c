import { getIfModified, sendRequest, type ConditionalResponse } from "./client";
import type { Schemas } from "./types";

const RESULTS_URL = "/me/questionnaire-results";

export function listQuestionnaireResults(
  etag?: string,
): Promise<ConditionalResponse<Schemas["QuestionnaireResultList"]>> {
  return getIfModified(RESULTS_URL, etag);
}

export function submitQuestionnaire(
  data: Schemas["SubmitQuestionnaireBody"],
): Promise<Schemas["QuestionnaireResult"]> {
  return sendRequest({ method: "post", url: RESULTS_URL, data });
}
