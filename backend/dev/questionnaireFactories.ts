import { randomUUID } from "node:crypto";
import {
  questionnaireResults,
  type QuestionnaireResultRow,
} from "../src/db/tables/questionnaires.ts";
import type { UserRow } from "../src/db/tables/users.ts";
import { LIMITS } from "../src/domain/limits.ts";
import type { FactoryContext } from "./factories.ts";

/** Inserts a low well-being result, whatever the retake interval. */
export async function createQuestionnaireResult(
  { database, clock }: FactoryContext,
  user: Pick<UserRow, "id">,
  overrides: Partial<QuestionnaireResultRow> = {},
): Promise<void> {
  await database.insert(questionnaireResults).values({
    id: randomUUID(),
    userId: user.id,
    kind: "wellbeing",
    answers: Array<number>(LIMITS.questionnaireItemCount).fill(2),
    score: 25,
    band: "low",
    takenAt: clock.now(),
    ...overrides,
  });
}
