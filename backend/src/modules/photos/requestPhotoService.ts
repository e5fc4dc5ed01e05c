import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/connection.ts";
import type { SupportRequestRow } from "../../db/tables/requests.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { LIMITS } from "../../domain/limits.ts";
import { ApiError } from "../../http/errors.ts";
import { publishRequestChange } from "../../realtime/publish.ts";
import { getReadableRequest, lockReadableRequest } from "../requests/access.ts";
import { isActionAllowedOnRequest } from "../requests/allowedActions.ts";
import { deletePhotoFiles } from "./photoFiles.ts";
import { deletePhotoById, findPhotoById, listRequestPhotos } from "./repository.ts";
import { storeUpload, type Upload, type UploadResult } from "./uploadService.ts";

function assertPhotosEditable(request: SupportRequestRow): void {
  if (!isActionAllowedOnRequest("edit_photos", request)) {
    throw new ApiError("invalid_transition", `Photos cannot change in state ${request.state}.`);
  }
}

export async function addRequestPhoto(
  context: AppContext,
  owner: UserRow,
  requestId: string,
  upload: Upload,
): Promise<UploadResult> {
  let request = await getReadableRequest(context.database, owner, requestId);
  const result = await storeUpload(context, upload, {
    ownerId: owner.id,
    requestId,
    async reserveSlot(transaction) {
      // The state and the advisor can change during the minutes that an upload takes.
      request = await lockReadableRequest(transaction, owner, requestId);
      assertPhotosEditable(request);
      const photos = await listRequestPhotos(transaction, requestId);
      if (photos.length >= LIMITS.maxRequestPhotos) {
        throw new ApiError(
          "photo_limit",
          `A request holds at most ${LIMITS.maxRequestPhotos} photos.`,
        );
      }
      return [];
    },
  });
  if (result.isCreated) publishRequestChange(context, { request, event: null });
  return result;
}

/** Succeeds in any state when the request has no such photo, which makes a replay succeed. */
export async function removeRequestPhoto(
  context: AppContext,
  owner: UserRow,
  requestId: string,
  photoId: string,
): Promise<void> {
  const removal = await runTransaction(context.database, async (transaction) => {
    const request = await lockReadableRequest(transaction, owner, requestId);
    const photo = await findPhotoById(transaction, photoId);
    if (photo?.requestId !== requestId) return null;
    assertPhotosEditable(request);
    return { request, storageKeys: await deletePhotoById(transaction, photoId) };
  });
  if (!removal) return;
  await deletePhotoFiles(context, removal.storageKeys);
  publishRequestChange(context, { request: removal.request, event: null });
}
