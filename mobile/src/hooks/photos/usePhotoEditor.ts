import type { QueuedWrite } from "../../offline/queuedWrite";
import type { LocalPhoto } from "../../store/localPhotos";
import { useEnqueueWrite } from "../useEnqueueWrite";
import { useSession } from "../useSession";
import { getDraftPhotos, saveDraftPhotos } from "./draftPhotos";
import type { PhotoTarget, PickOptions } from "./photoTarget";
import {
  deletePhotoWrite,
  getPhotoRecordKey,
  isWaitingForRequest,
  PROFILE_PHOTO_RECORD_KEY,
  updateProfilePhotoWrite,
  uploadPhotoWrite,
} from "./writes";

interface PhotoEditor {
  attachPhoto: (options: PickOptions, photo: LocalPhoto) => Promise<void>;
  removePhoto: (target: PhotoTarget, photoId: string) => Promise<void>;
}

/** The functions read the stores when called, so they stay valid after the calling screen closes. */
export function usePhotoEditor(): PhotoEditor {
  const { queue, draftStore } = useSession();
  const enqueueUpload = useEnqueueWrite(uploadPhotoWrite);
  const enqueueDeletion = useEnqueueWrite(deletePhotoWrite);
  const enqueueProfilePhoto = useEnqueueWrite(updateProfilePhotoWrite);

  async function discardRecordWrites(recordKey: string): Promise<QueuedWrite[]> {
    const writes = queue.getWrites().filter((write) => write.recordKey === recordKey);
    await queue.discardWrites(writes.map(({ id }) => id));
    return writes;
  }

  async function setProfilePhoto(photo: LocalPhoto | null): Promise<void> {
    await discardRecordWrites(PROFILE_PHOTO_RECORD_KEY);
    await enqueueProfilePhoto({ photo });
  }

  async function removeRequestPhoto(requestId: string, photoId: string): Promise<void> {
    const writes = await discardRecordWrites(getPhotoRecordKey(photoId));
    const wasNeverSent = writes.some((write) => isWaitingForRequest(write, queue.getWrites()));
    // An unconfirmed upload may have been committed before its response was lost.
    if (!wasNeverSent) await enqueueDeletion({ requestId, photoId });
  }

  function addDraftPhoto(photo: LocalPhoto, replacedPhotoId: string | undefined): Promise<void> {
    const photos = [...getDraftPhotos(draftStore)];
    const replacedIndex = photos.findIndex(({ id }) => id === replacedPhotoId);
    if (replacedIndex === -1) photos.push(photo);
    else photos[replacedIndex] = photo;
    return saveDraftPhotos(draftStore, photos);
  }

  return {
    async attachPhoto({ target, replacedPhotoId }, photo) {
      if (target.kind === "profile") return setProfilePhoto(photo);
      if (target.kind === "draft") return addDraftPhoto(photo, replacedPhotoId);
      if (replacedPhotoId) await removeRequestPhoto(target.requestId, replacedPhotoId);
      await enqueueUpload({ requestId: target.requestId, photo });
    },
    async removePhoto(target, photoId) {
      if (target.kind === "profile") return setProfilePhoto(null);
      if (target.kind === "request") return removeRequestPhoto(target.requestId, photoId);
      const otherPhotos = getDraftPhotos(draftStore).filter(({ id }) => id !== photoId);
      await saveDraftPhotos(draftStore, otherPhotos);
    },
  };
}
