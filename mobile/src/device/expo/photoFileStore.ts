import { Directory, File, Paths } from "expo-file-system";
import type { PhotoFileStore } from "../photos";

/** Where expo-image-picker and expo-image-manipulator write, on both platforms. */
const TEMPORARY_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"];

/** Resolved on each call and never stored: on iOS the document directory's path changes with an app update. */
function getAccountDirectory(userId: string): Directory {
  return new Directory(Paths.document, "photos", userId);
}

function getPhotoFile(userId: string, photoId: string): File {
  return new File(getAccountDirectory(userId), photoId);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function deleteAllTemporaryFiles(): Promise<void> {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}

export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  return file.bytes().finally(() => deleteIfPresent(file));
}

export const expoPhotoFileStore: PhotoFileStore = {
  async writePhoto(userId, photoId, content) {
    const file = getPhotoFile(userId, photoId);
    file.create({ intermediates: true });
    file.write(content);
  },
  async readPhoto(userId, photoId) {
    const file = getPhotoFile(userId, photoId);
    return file.exists ? file.bytes() : null;
  },
  async listPhotoIds(userId) {
    const directory = getAccountDirectory(userId);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  deletePhoto: async (userId, photoId) => deleteIfPresent(getPhotoFile(userId, photoId)),
  async deleteAccountPhotos(userId) {
    deleteIfPresent(getAccountDirectory(userId));
    await deleteAllTemporaryFiles();
  },
  deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),
  deleteAllTemporaryFiles,
};
