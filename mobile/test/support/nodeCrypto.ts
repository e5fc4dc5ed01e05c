import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";

// The part of expo-crypto that the app uses, on Node's crypto module.

export { randomUUID } from "node:crypto";

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

export const CryptoDigestAlgorithm = { SHA256: "sha256" };

export async function digestStringAsync(algorithm, text) {
  return createHash(algorithm).update(text).digest("hex");
}

function wrapKey(buffer) {
  return { buffer, encoded: async (encoding) => buffer.toString(encoding) };
}

export const AESEncryptionKey = {
  generate: async () => wrapKey(randomBytes(32)),
  import: async (text, encoding) => wrapKey(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined(bytes) {
    if (typeof bytes === "string") throw new Error("On Android, fromCombined accepts bytes only.");
    const buffer = Buffer.from(bytes);
    return {
      buffer,
      combinedSize: buffer.length,
      ivSize: IV_LENGTH,
      tagSize: TAG_LENGTH,
      combined: async (encoding) =>
        encoding === "base64" ? buffer.toString("base64") : new Uint8Array(buffer),
    };
  },
  fromParts: (ivBase64, ciphertextWithTagBase64) =>
    AESSealedData.fromCombined(
      Buffer.concat([
        Buffer.from(ivBase64, "base64"),
        Buffer.from(ciphertextWithTagBase64, "base64"),
      ]),
    ),
};

export async function aesEncryptAsync(plaintext, key) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv("aes-256-gcm", key.buffer, iv);
  const input = typeof plaintext === "string" ? Buffer.from(plaintext, "base64") : plaintext;
  return AESSealedData.fromCombined(
    Buffer.concat([iv, cipher.update(input), cipher.final(), cipher.getAuthTag()]),
  );
}

/** Behaves as on an Android provider whose output size includes the tag: zeros follow the plaintext. */
export async function aesDecryptAsync({ buffer }, key) {
  const decipher = createDecipheriv("aes-256-gcm", key.buffer, buffer.subarray(0, IV_LENGTH));
  decipher.setAuthTag(buffer.subarray(-TAG_LENGTH));
  const plaintext = Buffer.concat([
    decipher.update(buffer.subarray(IV_LENGTH, -TAG_LENGTH)),
    decipher.final(),
  ]);
  return new Uint8Array(Buffer.concat([plaintext, Buffer.alloc(TAG_LENGTH)]));
}
