import type { PhotoAdapter } from "../../src/device/photos";

export const previewPhotoAdapter: PhotoAdapter = { deleteAccountPhotos: async () => undefined };
