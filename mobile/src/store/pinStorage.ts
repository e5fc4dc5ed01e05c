import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { z } from "zod";
import { readSecureJson, type SecureStorage } from "../device/secureStorage";

export const PIN_LENGTH = 4;
const MAX_ATTEMPT_COUNT = 5;

const pinSecretSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  remainingAttemptCount: z.number(),
});
type PinSecret = z.infer<typeof pinSecretSchema>;

/** `secret` is null when the user declined or removed the PIN. */
const pinRecordSchema = z.object({ secret: pinSecretSchema.nullable() });
type PinRecord = z.infer<typeof pinRecordSchema>;

export interface PinStatus {
  hasPin: boolean;
  hasAnsweredOffer: boolean;
  remainingAttemptCount: number;
}

function getStorageKey(userId: string): string {
  return `pin.v1.${userId}`;
}

function readRecord(secureStorage: SecureStorage, userId: string): Promise<PinRecord | null> {
  return readSecureJson(secureStorage, getStorageKey(userId), pinRecordSchema);
}

function writeSecret(
  secureStorage: SecureStorage,
  userId: string,
  secret: PinSecret | null,
): Promise<void> {
  return secureStorage.setItem(getStorageKey(userId), JSON.stringify({ secret }));
}

/** No hash resists a search of 10,000 values; the protection is the keystore and the attempt limit. */
function hashPin(pin: string, salt: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);
}

export async function loadPinStatus(
  secureStorage: SecureStorage,
  userId: string,
): Promise<PinStatus> {
  const record = await readRecord(secureStorage, userId);
  return {
    hasPin: Boolean(record?.secret),
    hasAnsweredOffer: record !== null,
    remainingAttemptCount: record?.secret?.remainingAttemptCount ?? MAX_ATTEMPT_COUNT,
  };
}

/** A null `pin` records that the user wants none. */
export async function savePin(
  secureStorage: SecureStorage,
  userId: string,
  pin: string | null,
): Promise<void> {
  if (pin === null) return writeSecret(secureStorage, userId, null);
  const salt = randomUUID();
  const hash = await hashPin(pin, salt);
  return writeSecret(secureStorage, userId, {
    salt,
    hash,
    remainingAttemptCount: MAX_ATTEMPT_COUNT,
  });
}

/** Resolves to true when `pin` is correct and an attempt remained. */
export async function verifyPin(
  secureStorage: SecureStorage,
  userId: string,
  pin: string,
): Promise<boolean> {
  const secret = (await readRecord(secureStorage, userId))?.secret;
  if (!secret || secret.remainingAttemptCount === 0) return false;
  const isCorrect = (await hashPin(pin, secret.salt)) === secret.hash;
  const remainingAttemptCount = isCorrect ? MAX_ATTEMPT_COUNT : secret.remainingAttemptCount - 1;
  // Stored before the result is returned, so killing the app cannot undo a failed attempt.
  await writeSecret(secureStorage, userId, { ...secret, remainingAttemptCount });
  return isCorrect;
}

/** Also forgets the answer to the offer. */
export function deletePin(secureStorage: SecureStorage, userId: string): Promise<void> {
  return secureStorage.removeItem(getStorageKey(userId));
}
