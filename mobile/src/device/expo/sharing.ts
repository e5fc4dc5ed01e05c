import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { SharingAdapter } from "../sharing";
import { runSystemActivity } from "../systemActivity";

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

function deleteTemporaryFiles(): void {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}

export const expoSharingAdapter: SharingAdapter = {
  deleteTemporaryFiles,
  async shareJsonFile({ fileName, json }) {
    try {
      const file = new File(getTemporaryDirectory(), fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(json);
      await runSystemActivity(() =>
        shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" }),
      );
    } finally {
      deleteTemporaryFiles();
    }
  },
};
