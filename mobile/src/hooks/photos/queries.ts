import { queryOptions, type UnusedSkipTokenOptions } from "@tanstack/react-query";
import { downloadPhoto, getProfilePhoto } from "../../api/photos";
import type { Schemas } from "../../api/types";
import type { PhotoFileStore } from "../../device/photos";
import { createCachedQuery } from "../../offline/cachedQuery";
import { readLocalPhoto } from "../../store/localPhotos";
import { encodeDataUri } from "./encodeDataUri";

const UNUSED_PHOTO_LIFETIME_MS = 10 * 60_000;

/** `encryptionKey` is set while the photo is only on the phone. */
export interface PhotoReference {
  id: string;
  encryptionKey?: string;
}

export type ViewablePhoto = Schemas["Photo"] & PhotoReference;

export const profilePhotoQuery = createCachedQuery(["profilePhoto"], getProfilePhoto);

export function getPhotoQueryKey(photoId: string, size: Schemas["PhotoSize"]): string[] {
  return ["photo", photoId, size];
}

/** The data is a data URI. It is held in memory only: no disk cache may keep a request's photo. */
export function createPhotoQuery(
  fileStore: PhotoFileStore,
  userId: string,
  { id, encryptionKey }: PhotoReference,
  size: Schemas["PhotoSize"],
): UnusedSkipTokenOptions<string, Error, string, string[]> {
  return queryOptions({
    queryKey: getPhotoQueryKey(id, size),
    staleTime: Infinity,
    gcTime: UNUSED_PHOTO_LIFETIME_MS,
    async queryFn({ signal }) {
      const localJpeg = encryptionKey
        ? await readLocalPhoto(fileStore, userId, { id, encryptionKey })
        : null;
      return encodeDataUri(localJpeg ?? (await downloadPhoto(id, size, signal)));
    },
  });
}
