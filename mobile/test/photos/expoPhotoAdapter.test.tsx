import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { expoPhotoAdapter as adapter } from "../../src/device/expo/photos";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const CONTENT = new Uint8Array([1, 2, 3]);

function createCacheFile(directoryName) {
  const file = new File(Paths.cache, directoryName, "image.jpg");
  file.create({ intermediates: true, overwrite: true });
  file.write(CONTENT);
  return file;
}

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

describe("camera permission", () => {
  it.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: false, canAskAgain: true }, "denied"],
    [{ granted: false, canAskAgain: false }, "blocked"],
  ])("converts %j to %s", async (response, expectedPermission) => {
    setApiLevel(29);
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(response);
    expect(await adapter.requestCameraPermission()).toBe(expectedPermission);
  });

  it.each([
    [true, "denied"],
    [false, "storageBlocked"],
  ])(
    "reports a storage refusal with canAskAgain %s on Android 9 only",
    async (canAskAgain, androidPermission) => {
      setApiLevel(28);
      ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
      ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
        granted: false,
        canAskAgain,
      });
      const expectedPermission = Platform.OS === "android" ? androidPermission : "granted";
      expect(await adapter.requestCameraPermission()).toBe(expectedPermission);
    },
  );
});

describe("picking", () => {
  it("asks the gallery for images up to the limit", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///a.heic" }] });
    expect(await adapter.pickImages("gallery", 2)).toEqual(["file:///a.heic"]);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        mediaTypes: ["images"],
        allowsMultipleSelection: true,
        selectionLimit: 2,
      }),
    );
  });

  it("returns no image when the camera is cancelled", async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await adapter.pickImages("camera", 1)).toEqual([]);
  });

  it.each([
    [null, []],
    [{ code: "ERR", message: "Failed" }, []],
    [{ assets: [{ uri: "file:///a.jpg" }] }, ["file:///a.jpg"]],
  ])("converts the pending result %j", async (result, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await adapter.takePendingImages()).toEqual(expectedUris);
  });
});

describe("encoding", () => {
  it("returns the JPEG's bytes and leaves no temporary file", async () => {
    const file = createCacheFile("ImageManipulator");
    const saveAsync = jest.fn(async () => ({ uri: file.uri }));
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: async () => ({ saveAsync }),
      release: jest.fn(),
    });
    const bitmap = await adapter.decodeImage("file:///a.heic");
    expect(await bitmap.encodeJpeg(0.9)).toEqual(CONTENT);
    expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.9 });
    expect(file.exists).toBe(false);
  });
});

describe("files", () => {
  afterEach(() => Promise.all(["first-user", "second-user"].map(adapter.deleteAccountPhotos)));

  it("keeps a photo when the cache directory is purged", async () => {
    await adapter.writePhoto("first-user", "photo", CONTENT);
    for (const entry of Paths.cache.list()) entry.delete();
    expect(await adapter.readPhoto("first-user", "photo")).toEqual(CONTENT);
  });

  it("returns null for a deleted photo", async () => {
    await adapter.writePhoto("first-user", "photo", CONTENT);
    await adapter.deletePhoto("first-user", "photo");
    expect(await adapter.readPhoto("first-user", "photo")).toBeNull();
  });

  it("deletes one account's photos and keeps another's", async () => {
    await adapter.writePhoto("first-user", "first-photo", CONTENT);
    await adapter.writePhoto("second-user", "second-photo", CONTENT);
    await adapter.deleteAccountPhotos("first-user");
    expect(await adapter.listPhotoIds("first-user")).toEqual([]);
    expect(await adapter.listPhotoIds("second-user")).toEqual(["second-photo"]);
  });

  it("deletes the picker's copies with the account's photos", async () => {
    const file = createCacheFile("ImagePicker");
    await adapter.deleteAccountPhotos("first-user");
    expect(file.exists).toBe(false);
  });
});
