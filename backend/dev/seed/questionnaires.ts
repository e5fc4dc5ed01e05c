import { randomUUID } from "node:crypto";
import type { AppContext } from "../../src/context.ts";
import { addMilliseconds, DAY_MS } from "../../src/domain/calendar.ts";
import type { Theme } from "../../src/domain/enums.ts";
import { submitQuestionnaire } from "../../src/modules/questionnaires/service.ts";
import type { SeedAccounts } from "./accounts.ts";

/** Oldest first, and all at least 7 days old, so that each questionnaire can be taken after seeding. */
const SUBMISSIONS: { kind: Theme; ageDays: number; answers: number[] }[] = [
  { kind: "wellbeing", ageDays: 38, answers: [2, 3, 2, 2, 3, 2, 3, 2, 2, 3] },
  { kind: "wellbeing", ageDays: 24, answers: [3, 3, 2, 3, 3, 2, 3, 3, 3, 3] },
  { kind: "stability", ageDays: 13, answers: [3, 2, 3, 2, 1, 2, 3, 3, 3, 3] },
  { kind: "wellbeing", ageDays: 9, answers: [3, 4, 3, 3, 3, 3, 4, 3, 3, 3] },
];

export async function seedQuestionnaires(
  context: AppContext,
  { establishedBeneficiary }: Pick<SeedAccounts, "establishedBeneficiary">,
): Promise<void> {
  for (const { kind, ageDays, answers } of SUBMISSIONS) {
    await submitQuestionnaire(context, establishedBeneficiary.id, {
      id: randomUUID(),
      kind,
      answers,
      healthDataConsent: true,
      occurredAt: addMilliseconds(context.clock.now(), -ageDays * DAY_MS).toISOString(),
    });
  }
}
