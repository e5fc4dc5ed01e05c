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

/** Returns false when `result.id` already exists. */
export async function insertResultIfAbsent(
  executor: Executor,
  result: QuestionnaireResultRow,
): Promise<boolean> {
  const [{ affectedRows }] = await executor.insert(questionnaireResults).ignore().values(result);
  return affectedRows === 1;
}
