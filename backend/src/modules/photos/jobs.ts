import type { AppContext } from "../../context.ts";
import { addMilliseconds, MINUTE_MS } from "../../domain/calendar.ts";
import type { Job } from "../../jobs/scheduler.ts";
import { parseStorageKey } from "./photoFiles.ts";
import type { PhotoStorage } from "./photoStorage.ts";
import { findOldestUserCreationTime, findReferencedStorageKeys } from "./repository.ts";

/** A younger file without a row may belong to an upload whose transaction has not committed yet. */
const MIN_ORPHAN_AGE_MS = 30 * MINUTE_MS;
const BATCH_SIZE = 500;

interface StoredFile {
  fileName: string;
  storageKey: string;
}

async function* listFileBatches(photoStorage: PhotoStorage): AsyncGenerator<StoredFile[]> {
  let batch: StoredFile[] = [];
  for await (const fileName of photoStorage.listFileNames()) {
    const storageKey = parseStorageKey(fileName);
    if (storageKey) batch.push({ fileName, storageKey });
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

/** Deletes the files that a process left when it stopped during an upload, a deletion or an erasure. */
export async function deleteOrphanPhotoFiles({
  database,
  clock,
  photoStorage,
}: AppContext): Promise<void> {
  // A file older than every user belongs to another database, as when DATABASE_URL is wrong.
  const earliestTime = await findOldestUserCreationTime(database);
  if (!earliestTime) return;
  const latestTime = addMilliseconds(clock.now(), -MIN_ORPHAN_AGE_MS);

  for await (const files of listFileBatches(photoStorage)) {
    const storageKeys = files.map(({ storageKey }) => storageKey);
    const referencedKeys = await findReferencedStorageKeys(database, storageKeys);
    for (const { fileName, storageKey } of files) {
      if (referencedKeys.has(storageKey)) continue;
      const modifiedAt = await photoStorage.getModificationTime(fileName);
      if (modifiedAt && modifiedAt > earliestTime && modifiedAt < latestTime) {
        await photoStorage.deleteFile(fileName);
      }
    }
  }
}

export const photoJobs: Job[] = [
  { name: "delete-orphan-photo-files", cronPattern: "41 * * * *", run: deleteOrphanPhotoFiles },
];
