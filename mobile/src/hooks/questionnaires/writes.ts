import { submitQuestionnaire } from "../../api/questionnaires";
import type { Schemas } from "../../api/types";
import type { WriteDefinition } from "../../offline/writeDefinition";
import { upsertCachedQuery } from "../upsertCachedQuery";
import { questionnaireResultsQuery } from "./queries";

export const submitQuestionnaireWrite: WriteDefinition<Schemas["SubmitQuestionnaireBody"]> = {
  type: "questionnaire.submit",
  getRecordKey: ({ kind }) => `questionnaire:${kind}`,
  async sendWrite({ payload, createdAt }, { queryClient }) {
    const result = await submitQuestionnaire({ ...payload, occurredAt: createdAt });
    await upsertCachedQuery(queryClient, questionnaireResultsQuery, { items: [] }, ({ items }) => ({
      items: [result, ...items.filter(({ id }) => id !== result.id)],
    }));
    // The earlier results may never have been loaded on this phone.
    void queryClient.invalidateQueries({ queryKey: questionnaireResultsQuery.queryKey });
  },
};

export const questionnaireWrites: WriteDefinition<unknown>[] = [submitQuestionnaireWrite];
