import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { useDraft } from "../useDraft";
import { useEnqueueWrite } from "../useEnqueueWrite";
import { sendMessageWrite } from "./writes";

const messageDraftSchema = z.string();

interface MessageDraft {
  text: string;
  saveText: (text: string) => void;
  /** Moves `text` to the queue, or keeps it when it cannot be queued. */
  sendText: () => Promise<void>;
}

/** A note and a reply have separate drafts, so switching mode never turns a note into a reply. */
export function useMessageDraft(requestId: string, isNote: boolean): MessageDraft {
  const key = `${isNote ? "internalNote" : "message"}:${requestId}`;
  const { draft: text = "", saveDraft } = useDraft(key, messageDraftSchema);
  const enqueueMessage = useEnqueueWrite(sendMessageWrite);

  async function sendText(): Promise<void> {
    const enqueueResult = enqueueMessage({
      requestId,
      id: randomUUID(),
      body: text.trim(),
      internal: isNote,
    });
    // Cleared before the write is persisted, so that a second tap cannot queue the text again.
    saveDraft(undefined);
    if (!(await enqueueResult)) saveDraft(text);
  }

  return { text, saveText: (nextText) => saveDraft(nextText || undefined), sendText };
}
