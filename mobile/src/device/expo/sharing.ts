import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { SharingAdapter } from "../sharing";
import { runSystemActivity } from "../systemActivity";

/** On Android, `shareAsync` can resolve before the receiving app (Bluetooth, a cloud drive) reads the file. */
const DELETION_DELAY_MS = 10 * 60_000;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

function deleteTemporaryFiles(): void {
  clearTimeout(deletionTimer);
  try {
    const directory = getTemporaryDirectory();
    if (directory.exists) directory.delete();
  } catch (error) {
    // An error must not stop the startup or a sign-out; the next start tries again.
    console.warn("Deleting the data export failed.", error);
  }
}

export const expoSharingAdapter: SharingAdapter = {
  deleteTemporaryFiles,
  async shareJsonFile({ fileName, json }) {
    clearTimeout(deletionTimer);
    try {
      const file = new File(getTemporaryDirectory(), fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(json);
      await runSystemActivity(() =>
        shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" }),
      );
    } catch (error) {
      deleteTemporaryFiles();
      throw error;
    }
    deletionTimer = setTimeout(deleteTemporaryFiles, DELETION_DELAY_MS);
  },
};
