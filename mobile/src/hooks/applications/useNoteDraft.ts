import { z } from "zod";
import { useDraft } from "../useDraft";

const noteDraftSchema = z.string();

/** The note as typed, until it is queued. */
export function useNoteDraft(opportunityId: string): ReturnType<typeof useDraft<string>> {
  return useDraft(`applicationNote:${opportunityId}`, noteDraftSchema);
}
