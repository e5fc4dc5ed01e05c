import { decodeImageFile } from "../../src/device/expo/imageDecoder";
import { expoImagePicker } from "../../src/device/expo/imagePicker";
import type { PhotoAdapter } from "../../src/device/photos";

// The picker and the manipulator run in a browser. Files are in Cache Storage; temporary files are object URLs.

function getCacheName(userId: string): string {
  return `photos:${userId}`;
}

function openCache(userId: string): Promise<Cache> {
  return caches.open(getCacheName(userId));
}

async function consumeObjectUrl(uri: string): Promise<Uint8Array> {
  const content = await (await fetch(uri)).arrayBuffer();
  URL.revokeObjectURL(uri);
  return new Uint8Array(content);
}

export const previewPhotoAdapter: PhotoAdapter = {
  ...expoImagePicker,
  async requestCameraPermission() {
    const { state } = await navigator.permissions.query({ name: "camera" });
    return state === "denied" ? "blocked" : "granted";
  },
  openSettings: async () => window.alert("Allow the camera in the browser’s site settings."),
  decodeImage: (uri) => decodeImageFile(uri, consumeObjectUrl),
  async writePhoto(userId, photoId, content) {
    await (await openCache(userId)).put(`/${photoId}`, new Response(new Uint8Array(content)));
  },
  async readPhoto(userId, photoId) {
    const response = await (await openCache(userId)).match(`/${photoId}`);
    return response ? new Uint8Array(await response.arrayBuffer()) : null;
  },
  async listPhotoIds(userId) {
    const requests = await (await openCache(userId)).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async deletePhoto(userId, photoId) {
    await (await openCache(userId)).delete(`/${photoId}`);
  },
  async deleteAccountPhotos(userId) {
    await caches.delete(getCacheName(userId));
  },
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  // Object URLs do not outlive the page.
  deleteAllTemporaryFiles: async () => undefined,
};
