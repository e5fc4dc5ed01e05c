import { and, desc, eq } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import {
  questionnaireResults,
  type QuestionnaireResultRow,
} from "../../db/tables/questionnaires.ts";
import type { Theme } from "../../domain/enums.ts";

export async function findUserResult(
  executor: Executor,
  userId: string,
  resultId: string,
): Promise<QuestionnaireResultRow | undefined> {
  const [result] = await executor
    .select()
    .from(questionnaireResults)
    .where(and(eq(questionnaireResults.id, resultId), eq(questionnaireResults.userId, userId)));
  return result;
}

/** Returns at most `limit` results, newest first. */
export function listResultsOfKind(
  executor: Executor,
  userId: string,
  kind: Theme,
  limit: number,
): Promise<QuestionnaireResultRow[]> {
  return executor
    .select()
    .from(questionnaireResults)
    .where(and(eq(questionnaireResults.userId, userId), eq(questionnaireResults.kind, kind)))
    .orderBy(desc(questionnaireResults.takenAt))
    .limit(limit);
}

/** Changes nothing when a row with `result.id` exists. */
export async function insertResultIfAbsent(
  executor: Executor,
  result: QuestionnaireResultRow,
): Promise<void> {
  await executor
    .insert(questionnaireResults)
    .values(result)
    .onDuplicateKeyUpdate({ set: { id: result.id } });
}
