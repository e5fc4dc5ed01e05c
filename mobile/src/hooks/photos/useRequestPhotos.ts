import type { Schemas } from "../../api/types";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { useQueuedWrites } from "../useQueuedWrites";
import type { ViewablePhoto } from "./queries";
import { deletePhotoWrite, uploadPhotoWrite } from "./writes";

export interface PhotoItem {
  photo: ViewablePhoto;
  /** Set until the server confirms the photo. */
  upload?: QueuedWrite;
  /** Set when deleting the photo failed or was refused. */
  deletion?: QueuedWrite;
}

/** Counts the request's photos that are being sent or wait to be. */
export function usePendingUploadCount(requestId: string): number {
  return useQueuedWrites(
    uploadPhotoWrite,
    ({ payload, status }) => payload.requestId === requestId && status === "pending",
  ).length;
}

/** Applies the request's queued uploads and deletions to `confirmedPhotos`. */
export function useRequestPhotos(
  requestId: string,
  confirmedPhotos: Schemas["Photo"][],
): PhotoItem[] {
  const isForRequest = ({ payload }: QueuedWrite<{ requestId: string }>): boolean =>
    payload.requestId === requestId;
  const uploads = useQueuedWrites(uploadPhotoWrite, isForRequest);
  const deletions = useQueuedWrites(deletePhotoWrite, isForRequest);

  const confirmedItems = confirmedPhotos
    .filter(({ id }) => !uploads.some(({ payload }) => payload.photo.id === id))
    .map((photo) => ({
      photo,
      deletion: deletions.find(({ payload }) => payload.photoId === photo.id),
    }))
    .filter(({ deletion }) => deletion?.status !== "pending");
  return [...confirmedItems, ...uploads.map((upload) => ({ photo: upload.payload.photo, upload }))];
}
