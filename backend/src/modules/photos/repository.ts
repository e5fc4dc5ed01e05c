import { and, desc, eq, inArray, isNull, min, type SQL } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/connection.ts";
import { photos, type PhotoRow } from "../../db/tables/photos.ts";
import { supportRequests } from "../../db/tables/requests.ts";
import { users } from "../../db/tables/users.ts";

function selectPhotos(executor: Executor, condition: SQL | undefined): Promise<PhotoRow[]> {
  return executor.select().from(photos).where(condition).orderBy(photos.createdAt, photos.id);
}

function buildProfilePhotoCondition(ownerId: string): SQL | undefined {
  return and(eq(photos.ownerId, ownerId), isNull(photos.requestId));
}

export async function findPhotoById(
  executor: Executor,
  photoId: string,
): Promise<PhotoRow | undefined> {
  const [photo] = await selectPhotos(executor, eq(photos.id, photoId));
  return photo;
}

export async function findProfilePhotoId(
  executor: Executor,
  ownerId: string,
): Promise<string | null> {
  const [photo] = await selectPhotos(executor, buildProfilePhotoCondition(ownerId));
  return photo?.id ?? null;
}

/** Oldest first. */
export function listRequestPhotos(executor: Executor, requestId: string): Promise<PhotoRow[]> {
  return selectPhotos(executor, eq(photos.requestId, requestId));
}

/**
 * Finds the request that shows `photo`: its own, or the owner's newest for a profile photo.
 * With `advisorId`, only a request assigned to that advisor counts.
 */
export async function findRequestIdForPhoto(
  executor: Executor,
  photo: PhotoRow,
  advisorId: string | undefined,
): Promise<string | undefined> {
  const [request] = await executor
    .select({ id: supportRequests.id })
    .from(supportRequests)
    .where(
      and(
        eq(supportRequests.userId, photo.ownerId),
        photo.requestId ? eq(supportRequests.id, photo.requestId) : undefined,
        advisorId ? eq(supportRequests.advisorId, advisorId) : undefined,
      ),
    )
    .orderBy(desc(supportRequests.createdAt))
    .limit(1);
  return request?.id;
}

/** Returns false when `photo.id` already exists. */
export async function insertPhotoIfAbsent(executor: Executor, photo: PhotoRow): Promise<boolean> {
  const [result] = await executor.insert(photos).ignore().values(photo);
  return result.affectedRows === 1;
}

// Each deletion needs the owner's `lockUser` lock, and returns the storage keys for `deletePhotoFiles`.

async function deletePhotos(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<string[]> {
  const rows = await selectPhotos(transaction, condition);
  const photoIds = rows.map(({ id }) => id);
  if (photoIds.length > 0) await transaction.delete(photos).where(inArray(photos.id, photoIds));
  return rows.map(({ storageKey }) => storageKey);
}

export function deleteOwnerPhotos(transaction: Transaction, ownerId: string): Promise<string[]> {
  return deletePhotos(transaction, eq(photos.ownerId, ownerId));
}

export function deleteProfilePhoto(transaction: Transaction, ownerId: string): Promise<string[]> {
  return deletePhotos(transaction, buildProfilePhotoCondition(ownerId));
}

export function deletePhotoById(transaction: Transaction, photoId: string): Promise<string[]> {
  return deletePhotos(transaction, eq(photos.id, photoId));
}

/** Returns those of `storageKeys` that a row refers to. */
export async function findReferencedStorageKeys(
  executor: Executor,
  storageKeys: string[],
): Promise<Set<string>> {
  const rows = await executor
    .select({ storageKey: photos.storageKey })
    .from(photos)
    .where(inArray(photos.storageKey, storageKeys));
  return new Set(rows.map(({ storageKey }) => storageKey));
}

/** Returns null when there is no user. */
export async function findOldestUserCreationTime(executor: Executor): Promise<Date | null> {
  const [row] = await executor.select({ createdAt: min(users.createdAt) }).from(users);
  return row?.createdAt ?? null;
}
