import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Schemas } from "../../api/types";
import { countDaysUntil } from "../../domain/deadline";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { useQueuedWrites } from "../useQueuedWrites";
import { questionnaireResultsQuery } from "./queries";
import { submitQuestionnaireWrite } from "./writes";

interface QuestionnaireResults {
  query: UseQueryResult<Schemas["QuestionnaireResultList"]>;
  /** Newest first. */
  results: Schemas["QuestionnaireResult"][];
  /** Answers that the server has not scored. */
  queuedSubmission: QueuedWrite | undefined;
  /** YYYY-MM-DD, or null when the questionnaire can be taken today. */
  cooldownEndDate: string | null;
}

export function useQuestionnaireResults(kind: Schemas["Theme"]): QuestionnaireResults {
  const query = useQuery(questionnaireResultsQuery);
  const writes = useQueuedWrites(submitQuestionnaireWrite, ({ payload }) => payload.kind === kind);
  const results = query.data?.items.filter((result) => result.kind === kind) ?? [];
  const nextRetakeDate = results[0]?.nextRetakeDate;
  return {
    query,
    results,
    queuedSubmission: writes.at(-1),
    cooldownEndDate: nextRetakeDate && countDaysUntil(nextRetakeDate) > 0 ? nextRetakeDate : null,
  };
}
