import { submitQuestionnaire } from "../../api/questionnaires";
import type { Schemas } from "../../api/types";
import type { WriteDefinition } from "../../offline/writeDefinition";
import { questionnaireResultsQuery } from "./queries";

export const submitQuestionnaireWrite: WriteDefinition<Schemas["SubmitQuestionnaireBody"]> = {
  type: "questionnaire.submit",
  getRecordKey: ({ kind }) => `questionnaire:${kind}`,
  async sendWrite({ payload, createdAt }, { queryClient }) {
    const { queryKey } = questionnaireResultsQuery;
    const result = await submitQuestionnaire({ ...payload, occurredAt: createdAt });
    // A response to an earlier GET would overwrite `result`.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (list) => ({
      items: [result, ...(list?.items ?? []).filter(({ id }) => id !== result.id)],
    }));
    // The earlier results may never have been loaded on this phone.
    void queryClient.invalidateQueries({ queryKey });
  },
};

export const questionnaireWrites: WriteDefinition<unknown>[] = [submitQuestionnaireWrite];
