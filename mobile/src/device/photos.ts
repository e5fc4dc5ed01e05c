export type PhotoSource = "camera" | "gallery";

/**
 * `denied`: the system will ask again. `blocked`: only Settings can grant it.
 * `storageBlocked`: only Settings can grant the storage permission that the camera needs before Android 10.
 */
export type CameraRefusal = "denied" | "blocked" | "storageBlocked";
export type CameraPermission = "granted" | CameraRefusal;

export interface Size {
  width: number;
  height: number;
}

/** An upright bitmap without metadata, held in native memory until `release`. */
export interface Bitmap extends Size {
  createResizedCopy(size: Size): Promise<Bitmap>;
  /** `quality` is from 0 to 1. */
  encodeJpeg(quality: number): Promise<Uint8Array>;
  release(): void;
}

export interface ImagePicker {
  /** Resolves to the URIs of temporary files, or to an empty array when the user cancels. */
  pickImages(source: PhotoSource, maxCount: number): Promise<string[]>;
  /** Returns, once, the result of a pick during which Android killed the app. */
  takePendingImages(): Promise<string[]>;
}

/** One directory for each account, which the system never purges. */
export interface PhotoFileStore {
  writePhoto(userId: string, photoId: string, content: Uint8Array): Promise<void>;
  /** Resolves to null when the file is missing. */
  readPhoto(userId: string, photoId: string): Promise<Uint8Array | null>;
  listPhotoIds(userId: string): Promise<string[]>;
  deletePhoto(userId: string, photoId: string): Promise<void>;
  /** Also deletes every temporary file. */
  deleteAccountPhotos(userId: string): Promise<void>;
  deleteTemporaryFile(uri: string): Promise<void>;
  deleteAllTemporaryFiles(): Promise<void>;
}

export interface PhotoAdapter extends ImagePicker, PhotoFileStore {
  /** Shows the system prompt when it can. The system's gallery picker needs no permission. */
  requestCameraPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  decodeImage(uri: string): Promise<Bitmap>;
}
