import type { QueryClient } from "@tanstack/react-query";
import {
  deleteProfilePhoto,
  deleteRequestPhoto,
  uploadProfilePhoto,
  uploadRequestPhoto,
  type PhotoUpload,
} from "../../api/photos";
import { ENUM_VALUES } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { updateCachedQuery } from "../../offline/cachedQuery";
import type { QueuedWrite } from "../../offline/queuedWrite";
import type { WriteContext, WriteDefinition } from "../../offline/writeDefinition";
import { readLocalPhoto, type LocalPhoto } from "../../store/localPhotos";
import { profileQuery } from "../profile/queries";
import { createRequestDetailQuery } from "../requests/queries";
import { getRequestRecordKey } from "../requests/writes";
import { createPhotoQuery, profilePhotoQuery } from "./queries";
import { setUploadProgress } from "./uploadProgress";

export const PROFILE_PHOTO_RECORD_KEY = "profilePhoto";

export function getPhotoRecordKey(photoId: string): string {
  return `photo:${photoId}`;
}

/** True while the request that `write` belongs to has not reached the server. */
export function isWaitingForRequest(write: QueuedWrite, allWrites: QueuedWrite[]): boolean {
  return allWrites.some(
    ({ createsRecord, recordKey }) => createsRecord && recordKey === write.parentKey,
  );
}

async function uploadLocalPhoto(
  photo: LocalPhoto,
  { adapters, userId, queryClient, signal }: WriteContext,
  sendUpload: (upload: PhotoUpload) => Promise<Schemas["Photo"]>,
): Promise<Schemas["Photo"]> {
  // A missing file is sent empty: the server confirms a photo that it already has, and otherwise refuses it.
  const jpeg = (await readLocalPhoto(adapters.photos, userId, photo)) ?? new Uint8Array();
  const onProgress = (fraction: number): void =>
    setUploadProgress({ photoId: photo.id, percent: Math.floor(fraction * 100) });

  onProgress(0);
  const storedPhoto = await sendUpload({ photoId: photo.id, jpeg, signal, onProgress }).finally(
    () => setUploadProgress(null),
  );
  // Loads the file into memory before it is deleted, so that the user does not pay to download it again.
  for (const size of ENUM_VALUES.PhotoSize) {
    await queryClient.prefetchQuery(createPhotoQuery(adapters.photos, userId, photo, size));
  }
  return storedPhoto;
}

function updateRequestPhotos(
  queryClient: QueryClient,
  requestId: string,
  updatePhotos: (photos: Schemas["Photo"][]) => Schemas["Photo"][],
): Promise<void> {
  return updateCachedQuery(queryClient, createRequestDetailQuery(requestId), (request) => ({
    ...request,
    photos: updatePhotos(request.photos),
  }));
}

export const uploadPhotoWrite: WriteDefinition<{ requestId: string; photo: LocalPhoto }> = {
  type: "photo.upload",
  channel: "upload",
  getRecordKey: ({ photo }) => getPhotoRecordKey(photo.id),
  getParentKey: ({ requestId }) => getRequestRecordKey(requestId),
  async sendWrite({ payload: { requestId, photo } }, context) {
    const storedPhoto = await uploadLocalPhoto(photo, context, (upload) =>
      uploadRequestPhoto(requestId, upload),
    );
    await updateRequestPhotos(context.queryClient, requestId, (photos) => [
      ...photos.filter(({ id }) => id !== photo.id),
      storedPhoto,
    ]);
  },
};

export const deletePhotoWrite: WriteDefinition<{ requestId: string; photoId: string }> = {
  type: "photo.delete",
  // In order with the uploads, so that a slot is free before the photo that takes it arrives.
  channel: "upload",
  getRecordKey: ({ photoId }) => getPhotoRecordKey(photoId),
  async sendWrite({ payload: { requestId, photoId } }, { queryClient }) {
    await deleteRequestPhoto(requestId, photoId);
    await updateRequestPhotos(queryClient, requestId, (photos) =>
      photos.filter(({ id }) => id !== photoId),
    );
  },
};

/** A null `photo` deletes the profile photo. */
export const updateProfilePhotoWrite: WriteDefinition<{ photo: LocalPhoto | null }> = {
  type: "profilePhoto.update",
  channel: "upload",
  getRecordKey: () => PROFILE_PHOTO_RECORD_KEY,
  async sendWrite({ payload: { photo } }, context) {
    await (photo ? uploadLocalPhoto(photo, context, uploadProfilePhoto) : deleteProfilePhoto());
    const photoId = photo?.id ?? null;
    await updateCachedQuery(context.queryClient, profilePhotoQuery, () => ({ photoId }));
    await updateCachedQuery(context.queryClient, profileQuery, ({ profile }) => ({
      profile: profile && { ...profile, photoId },
    }));
  },
};

export const photoWrites: WriteDefinition<unknown>[] = [
  uploadPhotoWrite,
  deletePhotoWrite,
  updateProfilePhotoWrite,
];
