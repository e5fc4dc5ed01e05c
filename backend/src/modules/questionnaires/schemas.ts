import { z } from "zod";
import type { QuestionnaireResultRow } from "../../db/tables/questionnaires.ts";
import { scoreBandSchema, themeSchema } from "../../domain/enums.ts";
import { LIMITS } from "../../domain/limits.ts";
import { occurredAtSchema, timestampSchema, uuidSchema } from "../../http/schemas.ts";
import { ANSWER_RANGE, getNextRetakeDate, getSuggestions } from "./rules.ts";

export const questionnaireResultSchema = z
  .object({
    id: uuidSchema,
    kind: themeSchema,
    score: z.int(),
    band: scoreBandSchema,
    takenAt: timestampSchema,
    nextRetakeDate: z.iso.date(),
    suggestsSupport: z.boolean(),
    suggestsHelpline: z.boolean(),
  })
  .meta({ id: "QuestionnaireResult" });
export type QuestionnaireResult = z.infer<typeof questionnaireResultSchema>;

export const questionnaireResultListSchema = z
  .object({ items: z.array(questionnaireResultSchema) })
  .meta({ id: "QuestionnaireResultList" });

export const submitQuestionnaireBodySchema = z
  .object({
    id: uuidSchema,
    kind: themeSchema,
    answers: z
      .array(z.int().min(ANSWER_RANGE.min).max(ANSWER_RANGE.max))
      .length(LIMITS.questionnaireItemCount),
    healthDataConsent: z.boolean().optional(),
    occurredAt: occurredAtSchema,
  })
  .meta({ id: "SubmitQuestionnaireBody" });
export type SubmitQuestionnaireBody = z.infer<typeof submitQuestionnaireBodySchema>;

/** Omits `answers`: no screen shows them, so they are never cached on a shared phone. */
export function presentResult(row: QuestionnaireResultRow): QuestionnaireResult {
  const { id, kind, score, band, takenAt } = row;
  return {
    id,
    kind,
    score,
    band,
    takenAt,
    nextRetakeDate: getNextRetakeDate(takenAt),
    ...getSuggestions(kind, band),
  };
}
