import { defineRoute, type Route } from "../../http/route.ts";
import {
  questionnaireResultListSchema,
  questionnaireResultSchema,
  submitQuestionnaireBodySchema,
} from "./schemas.ts";
import { listRecentResults, submitQuestionnaire } from "./service.ts";

/** Bounds the list without paging; the data export holds every result. */
const LISTED_RESULTS_PER_KIND = 12;

export const questionnaireRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/me/questionnaire-results",
    operationId: "listQuestionnaireResults",
    summary: `List the latest ${LISTED_RESULTS_PER_KIND} results of each questionnaire, newest first`,
    roles: ["beneficiary"],
    response: questionnaireResultListSchema,
    handler: async ({ context, user }) => ({
      body: { items: await listRecentResults(context, user.id, LISTED_RESULTS_PER_KIND) },
    }),
  }),
  defineRoute({
    method: "post",
    path: "/me/questionnaire-results",
    operationId: "submitQuestionnaire",
    summary: "Score and store the answers to a questionnaire",
    roles: ["beneficiary"],
    body: submitQuestionnaireBodySchema,
    response: questionnaireResultSchema,
    statuses: [201, 200],
    async handler({ context, user, body }) {
      const { result, isCreated } = await submitQuestionnaire(context, user.id, body);
      return { status: isCreated ? 201 : 200, body: result };
    },
  }),
];
