import type { AppContext } from "../../context.ts";
import { runTransaction, type Transaction } from "../../db/connection.ts";
import { getDoualaDate } from "../../domain/calendar.ts";
import { THEMES, type Theme } from "../../domain/enums.ts";
import { ApiError } from "../../http/errors.ts";
import { resolveWriteTime } from "../../http/schemas.ts";
import { lockExistingUser } from "../users/lockExistingUser.ts";
import { findUserResult, insertResultIfAbsent, listResultsOfKind } from "./repository.ts";
import { getNextRetakeDate, scoreQuestionnaire } from "./rules.ts";
import {
  presentResult,
  type QuestionnaireResult,
  type SubmitQuestionnaireBody,
} from "./schemas.ts";

/** Returns the latest `countPerKind` results of each questionnaire, newest first. */
export async function listRecentResults(
  { database }: AppContext,
  userId: string,
  countPerKind: number,
): Promise<QuestionnaireResult[]> {
  const rowsByKind = await Promise.all(
    THEMES.map((kind) => listResultsOfKind(database, userId, kind, countPerKind)),
  );
  return rowsByKind
    .flat()
    .sort((first, second) => second.takenAt.getTime() - first.takenAt.getTime())
    .map(presentResult);
}

async function assertRetakeAllowed(
  transaction: Transaction,
  userId: string,
  kind: Theme,
  takenAt: Date,
): Promise<void> {
  const [latestResult] = await listResultsOfKind(transaction, userId, kind, 1);
  if (!latestResult) return;
  const nextRetakeDate = getNextRetakeDate(latestResult.takenAt);
  if (getDoualaDate(takenAt) < nextRetakeDate) {
    throw new ApiError(
      "retake_cooldown",
      `Questionnaire ${kind} can be retaken from ${nextRetakeDate}.`,
    );
  }
}

export async function submitQuestionnaire(
  { database, clock }: AppContext,
  userId: string,
  { id, kind, answers, healthDataConsent, occurredAt }: SubmitQuestionnaireBody,
): Promise<{ result: QuestionnaireResult; isCreated: boolean }> {
  if (!healthDataConsent) throw new ApiError("consent_required", "healthDataConsent must be true.");

  return runTransaction(database, async (transaction) => {
    await lockExistingUser(transaction, userId);

    const existingResult = await findUserResult(transaction, userId, id);
    if (existingResult) return { result: presentResult(existingResult), isCreated: false };

    const takenAt = resolveWriteTime(clock, occurredAt);
    await assertRetakeAllowed(transaction, userId, kind, takenAt);
    const result = { id, userId, kind, answers, takenAt, ...scoreQuestionnaire(answers) };
    if (!(await insertResultIfAbsent(transaction, result)))
      throw new ApiError("not_found", "No result with this id is available to the caller.");
    return { result: presentResult(result), isCreated: true };
  });
}
