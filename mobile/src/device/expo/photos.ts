import type { PhotoAdapter } from "../photos";

export const expoPhotoAdapter: PhotoAdapter = { deleteAccountPhotos: async () => undefined };
