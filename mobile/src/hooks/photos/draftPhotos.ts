import { z } from "zod";
import type { DraftStore } from "../../store/draftStore";
import { localPhotoSchema, type LocalPhoto } from "../../store/localPhotos";
import { useDraft } from "../useDraft";

const DRAFT_KEY = "newRequest.photos";
const draftPhotosSchema = z.array(localPhotoSchema);

export function getDraftPhotos(draftStore: DraftStore): LocalPhoto[] {
  return draftPhotosSchema.catch([]).parse(draftStore.getState().drafts[DRAFT_KEY]);
}

export function saveDraftPhotos(draftStore: DraftStore, photos: LocalPhoto[]): Promise<void> {
  return draftStore.getState().saveDraft(DRAFT_KEY, photos.length > 0 ? photos : undefined);
}

export function useDraftPhotos(): LocalPhoto[] {
  return useDraft(DRAFT_KEY, draftPhotosSchema).draft ?? [];
}
