import { randomUUID } from "node:crypto";
import type { AppContext } from "../../context.ts";
import { runTransaction, type Executor, type Transaction } from "../../db/connection.ts";
import type { PhotoRow } from "../../db/tables/photos.ts";
import { ApiError } from "../../http/errors.ts";
import { consumeRateLimit, type RateLimit } from "../../http/rateLimit.ts";
import { lockExistingUser } from "../users/lockExistingUser.ts";
import { createPhotoNotFoundError } from "./errors.ts";
import { processImage } from "./imageProcessing.ts";
import { deletePhotoFiles, writePhotoFiles } from "./photoFiles.ts";
import { findPhotoById, insertPhotoIfAbsent } from "./repository.ts";
import { presentPhoto, type Photo } from "./schemas.ts";

const UPLOAD_RATE_LIMIT: RateLimit = { name: "photo-upload", maxCount: 120, windowSeconds: 3600 };

export interface Upload {
  photoId: string;
  /** Reads the request body. Not called for an unauthorised or replayed upload. */
  readContent(): Promise<Buffer>;
}

interface Destination {
  ownerId: string;
  requestId: string | null;
  /**
   * Runs under the owner's lock, just before the insert. Throws an ApiError to refuse the photo.
   * Returns the storage keys of the rows that it deleted.
   */
  reserveSlot(transaction: Transaction): Promise<string[]>;
}

export interface UploadResult {
  photo: Photo;
  isCreated: boolean;
}

async function findReplayedPhoto(
  executor: Executor,
  photoId: string,
  { ownerId, requestId }: Destination,
): Promise<PhotoRow | undefined> {
  const photo = await findPhotoById(executor, photoId);
  if (photo && (photo.ownerId !== ownerId || photo.requestId !== requestId)) {
    throw createPhotoNotFoundError();
  }
  return photo;
}

/** Returns the stored row, which is not `newPhoto` when a concurrent retry committed first. */
async function insertPhotoOnce(
  transaction: Transaction,
  newPhoto: PhotoRow,
  destination: Destination,
): Promise<{ storedPhoto: PhotoRow; unusedStorageKeys: string[] }> {
  await lockExistingUser(transaction, destination.ownerId);

  const replayedPhoto = await findReplayedPhoto(transaction, newPhoto.id, destination);
  if (replayedPhoto) {
    return { storedPhoto: replayedPhoto, unusedStorageKeys: [newPhoto.storageKey] };
  }
  const unusedStorageKeys = await destination.reserveSlot(transaction);
  if (!(await insertPhotoIfAbsent(transaction, newPhoto))) throw createPhotoNotFoundError();
  return { storedPhoto: newPhoto, unusedStorageKeys };
}

/** Writes the files, then commits the row. A crash in between leaves orphan files, never a dangling row. */
export async function storeUpload(
  context: AppContext,
  upload: Upload,
  destination: Destination,
): Promise<UploadResult> {
  const replayedPhoto = await findReplayedPhoto(context.database, upload.photoId, destination);
  if (replayedPhoto) return { photo: presentPhoto(replayedPhoto), isCreated: false };

  await consumeRateLimit(context, UPLOAD_RATE_LIMIT, destination.ownerId);
  const { contents, width, height } = await processImage(await upload.readContent());
  const newPhoto: PhotoRow = {
    id: upload.photoId,
    ownerId: destination.ownerId,
    requestId: destination.requestId,
    storageKey: randomUUID(),
    width,
    height,
    byteCount: contents.full.length,
    createdAt: context.clock.now(),
  };

  try {
    await writePhotoFiles(context, newPhoto.storageKey, contents);
    const { storedPhoto, unusedStorageKeys } = await runTransaction(
      context.database,
      (transaction) => insertPhotoOnce(transaction, newPhoto, destination),
    );
    await deletePhotoFiles(context, unusedStorageKeys);
    return { photo: presentPhoto(storedPhoto), isCreated: storedPhoto === newPhoto };
  } catch (error) {
    // After a database error the commit may have succeeded, so the orphan job decides about the files.
    if (error instanceof ApiError) await deletePhotoFiles(context, [newPhoto.storageKey]);
    throw error;
  }
}
