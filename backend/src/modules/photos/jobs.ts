import type { AppContext } from "../../context.ts";
import { addMilliseconds } from "../../domain/calendar.ts";
import type { Job } from "../../jobs/scheduler.ts";
import { parseStorageKey } from "./photoFiles.ts";
import { findReferencedStorageKeys } from "./repository.ts";

/** A younger file without a row may belong to an upload whose transaction has not committed yet. */
const MIN_ORPHAN_AGE_MS = 30 * 60_000;
const BATCH_SIZE = 500;

interface StoredFile {
  fileName: string;
  storageKey: string;
}

async function deleteOrphansInBatch(
  { database, clock, photoStorage }: AppContext,
  files: StoredFile[],
): Promise<void> {
  const cutoffTime = addMilliseconds(clock.now(), -MIN_ORPHAN_AGE_MS);
  const storageKeys = files.map(({ storageKey }) => storageKey);
  const referencedKeys = await findReferencedStorageKeys(database, storageKeys);
  for (const { fileName, storageKey } of files) {
    if (referencedKeys.has(storageKey)) continue;
    const modificationTime = await photoStorage.getModificationTime(fileName);
    if (modificationTime && modificationTime < cutoffTime) await photoStorage.deleteFile(fileName);
  }
}

/** Deletes the files that a process left when it stopped during an upload, a deletion or an erasure. */
export async function deleteOrphanPhotoFiles(context: AppContext): Promise<void> {
  let batch: StoredFile[] = [];
  for await (const fileName of context.photoStorage.listFileNames()) {
    const storageKey = parseStorageKey(fileName);
    if (storageKey) batch.push({ fileName, storageKey });
    if (batch.length === BATCH_SIZE) {
      await deleteOrphansInBatch(context, batch);
      batch = [];
    }
  }
  await deleteOrphansInBatch(context, batch);
}

export const photoJobs: Job[] = [
  { name: "delete-orphan-photo-files", cronPattern: "41 * * * *", run: deleteOrphanPhotoFiles },
];
