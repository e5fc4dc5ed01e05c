import type { AppContext } from "../../context.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { recordStaffReads } from "../accessLog/recordingService.ts";
import { createPhotoNotFoundError } from "./errors.ts";
import { readPhotoFile } from "./photoFiles.ts";
import { findPhotoById, findRequestIdForPhoto } from "./repository.ts";
import type { PhotoSize } from "./schemas.ts";

/** Staff read a photo only through a request that they can read, and each read is logged before it is served. */
export async function readPhoto(
  context: AppContext,
  user: UserRow,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const { database } = context;
  const photo = await findPhotoById(database, photoId);
  if (photo?.ownerId === user.id) return readPhotoFile(context, photo.storageKey, size);
  if (!photo || user.role === "beneficiary") throw createPhotoNotFoundError();

  const requiredAdvisorId = user.role === "coordinator" ? undefined : user.id;
  const requestId = await findRequestIdForPhoto(database, photo, requiredAdvisorId);
  if (!requestId) throw createPhotoNotFoundError();
  await recordStaffReads(context, user, [{ id: requestId, userId: photo.ownerId }], ["photo"]);
  return readPhotoFile(context, photo.storageKey, size);
}
