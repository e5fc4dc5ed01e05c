import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type PermissionResponse,
} from "expo-image-picker";
import { Linking, Platform } from "react-native";
import type { CameraPermission, PhotoAdapter } from "../photos";
import { decodeImageFile } from "./imageDecoder";
import { expoImagePicker } from "./imagePicker";
import { consumeTemporaryFile, expoPhotoFileStore } from "./photoFileStore";

const ANDROID_10_API_LEVEL = 29;

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return "granted";
  return canAskAgain ? "denied" : "blocked";
}

async function requestCameraPermission(): Promise<CameraPermission> {
  const cameraPermission = convertPermission(await requestCameraPermissionsAsync());
  // Before Android 10, launchCameraAsync also rejects without WRITE_EXTERNAL_STORAGE.
  const needsStorage = Platform.OS === "android" && Platform.Version < ANDROID_10_API_LEVEL;
  if (cameraPermission !== "granted" || !needsStorage) return cameraPermission;

  const storagePermission = convertPermission(await requestMediaLibraryPermissionsAsync(true));
  return storagePermission === "blocked" ? "storageBlocked" : storagePermission;
}

export const expoPhotoAdapter: PhotoAdapter = {
  ...expoImagePicker,
  ...expoPhotoFileStore,
  requestCameraPermission,
  openSettings: () => Linking.openSettings(),
  decodeImage: (uri) => decodeImageFile(uri, consumeTemporaryFile),
};
