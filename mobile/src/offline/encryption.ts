import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESSealedData,
  type AESEncryptionKey,
} from "expo-crypto";

/** Returns the JSON of `value` as UTF-8. */
export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Resolves to the base64 of the IV, the ciphertext and the authentication tag. */
export async function encryptJson(value: unknown, key: AESEncryptionKey): Promise<string> {
  const sealedData = await aesEncryptAsync(encodeJson(value), key);
  return sealedData.combined("base64");
}

/** Resolves to undefined when `base64` is corrupt: no retry can recover it, and an error would block every start. */
export async function decryptJson(base64: string, key: AESEncryptionKey): Promise<unknown> {
  try {
    // On Android, fromCombined accepts bytes but not base64.
    const plaintext = await aesDecryptAsync(AESSealedData.fromCombined(decodeBase64(base64)), key);
    return JSON.parse(new TextDecoder().decode(plaintext));
  } catch (error) {
    console.warn("Decrypting a stored value failed.", error);
    return undefined;
  }
}
