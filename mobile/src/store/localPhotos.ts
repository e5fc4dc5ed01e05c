import { aesEncryptAsync, AESEncryptionKey, AESSealedData, randomUUID } from "expo-crypto";
import { z } from "zod";
import type { PhotoFileStore } from "../device/photos";
import type { CompressedPhoto } from "../domain/photoCompression";
import { decryptBytes } from "../offline/encryption";

/** An unsent photo. The record, with the file's key, is stored in an encrypted draft or queued write. */
export const localPhotoSchema = z.object({
  id: z.string(),
  width: z.number(),
  height: z.number(),
  byteCount: z.number(),
  encryptionKey: z.string(),
});
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

/** Encrypts the file, because iOS copies the document directory to iCloud backups. */
export async function saveLocalPhoto(
  fileStore: PhotoFileStore,
  userId: string,
  { jpeg, width, height }: CompressedPhoto,
): Promise<LocalPhoto> {
  const id = randomUUID();
  const key = await AESEncryptionKey.generate();
  const sealedData = await aesEncryptAsync(jpeg, key);
  await fileStore.writePhoto(userId, id, await sealedData.combined());
  return { id, width, height, byteCount: jpeg.length, encryptionKey: await key.encoded("hex") };
}

/** Resolves to the JPEG, or to null when the file is missing. */
export async function readLocalPhoto(
  fileStore: PhotoFileStore,
  userId: string,
  { id, encryptionKey }: Pick<LocalPhoto, "id" | "encryptionKey">,
): Promise<Uint8Array | null> {
  const content = await fileStore.readPhoto(userId, id);
  if (!content) return null;
  const key = await AESEncryptionKey.import(encryptionKey, "hex");
  return decryptBytes(AESSealedData.fromCombined(content), key);
}
