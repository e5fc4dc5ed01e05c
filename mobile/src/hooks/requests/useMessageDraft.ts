import { z } from "zod";
import { useDraft } from "../useDraft";

const messageDraftSchema = z.string();

/** A note and a reply have separate drafts, so switching mode never turns a note into a reply. */
export function useMessageDraft(
  requestId: string,
  isNote: boolean,
): { text: string; saveText: (text: string) => void } {
  const key = `${isNote ? "note" : "message"}:${requestId}`;
  const { draft = "", saveDraft } = useDraft(key, messageDraftSchema);
  return { text: draft, saveText: (text) => saveDraft(text === "" ? undefined : text) };
}
