import type { SharingAdapter } from "../../src/device/sharing";

/** Downloads the file, which creates no temporary copy. */
export const previewSharingAdapter: SharingAdapter = {
  async shareJsonFile({ fileName, json }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteTemporaryFiles: () => undefined,
};
