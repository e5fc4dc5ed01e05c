import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESSealedData,
  type AESEncryptionKey,
} from "expo-crypto";

/** The IV has 12 bytes, which are exactly 16 base64 characters. */
const IV_BASE64_LENGTH = 16;

/** Returns the JSON of `value` as UTF-8. */
export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/**
 * On Android, expo-crypto returns a whole buffer of `Cipher.getOutputSize` bytes. That size is only
 * an upper bound: a provider that counts the tag in it leaves zeros after the plaintext.
 */
export async function decryptBytes(
  sealedData: AESSealedData,
  key: AESEncryptionKey,
): Promise<Uint8Array> {
  const output = await aesDecryptAsync(sealedData, key);
  return output.subarray(0, sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize);
}

/** Resolves to the base64 of the IV, the ciphertext and the authentication tag. */
export async function encryptJson(value: unknown, key: AESEncryptionKey): Promise<string> {
  const sealedData = await aesEncryptAsync(encodeJson(value), key);
  return sealedData.combined("base64");
}

/** Resolves to undefined when `base64` is corrupt: no retry can recover it, and an error would block every start. */
export async function decryptJson(base64: string, key: AESEncryptionKey): Promise<unknown> {
  try {
    // On Android, `fromCombined` accepts no base64; `fromParts` decodes it in native code.
    const sealedData = AESSealedData.fromParts(
      base64.slice(0, IV_BASE64_LENGTH),
      base64.slice(IV_BASE64_LENGTH),
    );
    return JSON.parse(new TextDecoder().decode(await decryptBytes(sealedData, key)));
  } catch (error) {
    console.warn("Decrypting a stored value failed.", error);
    return undefined;
  }
}
