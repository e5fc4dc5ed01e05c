import { z } from "zod";
import { ENUM_VALUES } from "../../api/constants";
import type { Schemas } from "../../api/types";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { isWriteOf } from "../../offline/writeDefinition";
import type { LocalPhoto } from "../../store/localPhotos";
import { saveDraftPhotos, useDraftPhotos } from "../photos/draftPhotos";
import { uploadPhotoWrite } from "../photos/writes";
import { createRequestWrite, getRequestRecordKey, sendMessageWrite } from "../requests/writes";
import { useDraft } from "../useDraft";
import { useEnqueueWrite } from "../useEnqueueWrite";
import { useSession } from "../useSession";

const DRAFT_KEY = "newRequest.fields";

export const requestFieldsSchema = z.object({
  theme: z.enum(ENUM_VALUES.Theme).nullable(),
  description: z.string(),
  contactChannel: z.enum(ENUM_VALUES.ContactChannel),
  contactPhone: z.string(),
  notifyOnReply: z.boolean(),
});
export type RequestFields = z.infer<typeof requestFieldsSchema>;

interface RequestDraft {
  /** Undefined until the user changes a field. */
  fields: RequestFields | undefined;
  photos: LocalPhoto[];
  /** True when the draft holds text or a photo. */
  hasContent: boolean;
  saveFields: (fields: RequestFields) => void;
  clearDraft: () => Promise<void>;
  /** Moves the text, then each photo, to the queue. Resolves to false, keeping the draft, when the text cannot be queued. */
  submitDraft: (body: Schemas["CreateRequestBody"]) => Promise<boolean>;
  /** Moves a refused request from the queue to the draft, which it replaces. */
  restoreRequest: (write: QueuedWrite<Schemas["CreateRequestBody"]>) => Promise<void>;
}

export function useRequestDraft(): RequestDraft {
  const { queue, draftStore } = useSession();
  const { draft: fields, saveDraft: saveFields } = useDraft(DRAFT_KEY, requestFieldsSchema);
  const photos = useDraftPhotos();
  const enqueueRequest = useEnqueueWrite(createRequestWrite);
  const enqueueUpload = useEnqueueWrite(uploadPhotoWrite);

  function listRequestWrites(requestId: string): QueuedWrite[] {
    const key = getRequestRecordKey(requestId);
    return queue.getWrites().filter((write) => write.recordKey === key || write.parentKey === key);
  }

  async function replaceDraft(
    nextFields: RequestFields | undefined,
    nextPhotos: LocalPhoto[],
  ): Promise<void> {
    await Promise.all([
      draftStore.getState().saveDraft(DRAFT_KEY, nextFields),
      saveDraftPhotos(draftStore, nextPhotos),
    ]);
  }

  /** After a storage error the draft is still cleared in memory, and reappears at the next start. */
  function clearDraft(): Promise<void> {
    return replaceDraft(undefined, []).catch((error: unknown) =>
      console.warn("Deleting the request draft failed.", error),
    );
  }

  return {
    fields,
    photos,
    hasContent: Boolean(fields?.description.trim()) || photos.length > 0,
    saveFields,
    clearDraft,
    async submitDraft(body) {
      // Queued together, so that an immediate refusal of the text also holds back its photos.
      const [isQueued] = await Promise.all([
        enqueueRequest(body),
        ...photos.map((photo) => enqueueUpload({ requestId: body.id, photo })),
      ]);
      if (isQueued) await clearDraft();
      else await queue.discardWrites(listRequestWrites(body.id).map(({ id }) => id));
      return isQueued;
    },
    async restoreRequest({ id: writeId, payload: { id: requestId, ...body } }) {
      const writes = listRequestWrites(requestId);
      const uploads = writes.filter((write) => isWriteOf(uploadPhotoWrite, write));
      // Messages typed while the request was queued would otherwise be discarded with it.
      const messages = writes.filter((write) => isWriteOf(sendMessageWrite, write));
      const paragraphs = [body.description, ...messages.map(({ payload }) => payload.body)];
      await replaceDraft(
        {
          ...body,
          description: paragraphs.join("\n\n"),
          contactPhone: body.contactPhone ?? "",
          notifyOnReply: body.notifyOnReply ?? false,
        },
        uploads.map(({ payload }) => payload.photo),
      );
      await queue.discardWrite(writeId);
    },
  };
}
