import { randomUUID } from "node:crypto";

const JPEG_BYTE_COUNT = 12_000;

/** Stands for the JPEG of the image called `name`. */
export function createFakeJpeg(name) {
  return Buffer.from(name.padEnd(JPEG_BYTE_COUNT));
}

function createFakeBitmap(name, size) {
  return {
    ...size,
    createResizedCopy: async (nextSize) => createFakeBitmap(name, nextSize),
    encodeJpeg: async () => createFakeJpeg(name),
    release: () => undefined,
  };
}

export function createFakePhotoAdapter() {
  /** Maps a URI to the name of the image in that file. */
  const temporaryFiles = new Map();
  /** Keyed by `userId/photoId`. */
  const storedFiles = new Map();

  async function listPhotoIds(userId) {
    const paths = [...storedFiles.keys()].filter((path) => path.startsWith(`${userId}/`));
    return paths.map((path) => path.split("/")[1]);
  }

  return {
    temporaryFiles,
    storedFiles,
    /** Returns a URI for a test to give to `pickImages` or `takePendingImages`. */
    createTemporaryImage(name) {
      const uri = `file:///cache/${randomUUID()}.jpg`;
      temporaryFiles.set(uri, name);
      return uri;
    },

    requestCameraPermission: jest.fn(async () => "granted"),
    openSettings: jest.fn(async () => undefined),
    pickImages: jest.fn(async () => []),
    takePendingImages: jest.fn(async () => []),
    decodeImage: jest.fn(async (uri) =>
      createFakeBitmap(temporaryFiles.get(uri), { width: 4000, height: 3000 }),
    ),
    writePhoto: jest.fn(async (userId, photoId, content) => {
      storedFiles.set(`${userId}/${photoId}`, content);
    }),
    readPhoto: async (userId, photoId) => storedFiles.get(`${userId}/${photoId}`) ?? null,
    listPhotoIds,
    deletePhoto: async (userId, photoId) => void storedFiles.delete(`${userId}/${photoId}`),
    async deleteAccountPhotos(userId) {
      for (const photoId of await listPhotoIds(userId)) storedFiles.delete(`${userId}/${photoId}`);
      temporaryFiles.clear();
    },
    deleteTemporaryFile: async (uri) => void temporaryFiles.delete(uri),
    deleteAllTemporaryFiles: async () => temporaryFiles.clear(),
  };
}
