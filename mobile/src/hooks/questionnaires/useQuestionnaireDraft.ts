import { z } from "zod";
import { LIMITS } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { useDraft } from "../useDraft";

const questionnaireDraftSchema = z.object({
  /** Fixed at the start, so submitting the same draft twice stores one result. */
  resultId: z.string(),
  answers: z.array(z.number()),
  itemIndex: z.int().min(0).lt(LIMITS.questionnaireItemCount),
});

export type QuestionnaireDraft = z.infer<typeof questionnaireDraftSchema>;

/** A draft exists from the user's consent until the answers are queued or erased. */
export function useQuestionnaireDraft(
  kind: Schemas["Theme"],
): ReturnType<typeof useDraft<QuestionnaireDraft>> {
  return useDraft(`questionnaire:${kind}`, questionnaireDraftSchema);
}
