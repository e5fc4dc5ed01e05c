import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/connection.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { lockExistingUser } from "../users/lockExistingUser.ts";
import { deletePhotoFiles } from "./photoFiles.ts";
import { deleteProfilePhoto, findProfilePhotoId } from "./repository.ts";
import type { Photo } from "./schemas.ts";
import { storeUpload, type Upload } from "./uploadService.ts";

export function getProfilePhotoId({ database }: AppContext, user: UserRow): Promise<string | null> {
  return findProfilePhotoId(database, user.id);
}

export async function setProfilePhoto(
  context: AppContext,
  user: UserRow,
  upload: Upload,
): Promise<Photo> {
  const { photo } = await storeUpload(context, upload, {
    ownerId: user.id,
    requestId: null,
    reserveSlot: (transaction) => deleteProfilePhoto(transaction, user.id),
  });
  return photo;
}

export async function removeProfilePhoto(context: AppContext, user: UserRow): Promise<void> {
  const storageKeys = await runTransaction(context.database, async (transaction) => {
    await lockExistingUser(transaction, user.id);
    return deleteProfilePhoto(transaction, user.id);
  });
  await deletePhotoFiles(context, storageKeys);
}
