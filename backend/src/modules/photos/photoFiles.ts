import type { AppContext } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import { PHOTO_SIZES, type PhotoSize } from "./schemas.ts";

function getFileName(storageKey: string, size: PhotoSize): string {
  return `${storageKey}.${size}.jpg`;
}

/** Returns undefined for a file that this module did not write. */
export function parseStorageKey(fileName: string): string | undefined {
  return /^([0-9a-f-]{36})\.\w+\.jpg$/.exec(fileName)?.[1];
}

export async function writePhotoFiles(
  { photoStorage }: AppContext,
  storageKey: string,
  contents: Record<PhotoSize, Buffer>,
): Promise<void> {
  try {
    for (const size of PHOTO_SIZES) {
      await photoStorage.writeFile(getFileName(storageKey, size), contents[size]);
    }
  } catch (cause) {
    throw new ApiError("service_unavailable", "The photo storage is not writable.", { cause });
  }
}

export async function readPhotoFile(
  { photoStorage }: AppContext,
  storageKey: string,
  size: PhotoSize,
): Promise<Buffer> {
  try {
    return await photoStorage.readFile(getFileName(storageKey, size));
  } catch (cause) {
    throw new ApiError("service_unavailable", "The photo storage is not readable.", { cause });
  }
}

/**
 * Call it after the transaction that deleted the rows has committed.
 * Never rejects: the `delete-orphan-photo-files` job removes any file that is left.
 */
export async function deletePhotoFiles(
  { photoStorage, logger }: AppContext,
  storageKeys: string[],
): Promise<void> {
  const fileNames = storageKeys.flatMap((key) => PHOTO_SIZES.map((size) => getFileName(key, size)));
  for (const fileName of fileNames) {
    await photoStorage
      .deleteFile(fileName)
      .catch((error: unknown) => logger.error({ err: error }, "Deleting a photo file failed"));
  }
}
