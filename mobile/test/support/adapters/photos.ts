export function createFakePhotoAdapter() {
  return { deleteAccountPhotos: async () => undefined };
}
