import AsyncStorage from "@react-native-async-storage/async-storage";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import type { SecureStorage } from "../device/secureStorage";

/** Part of every entry's key. A release that changes a stored format increments it and migrates the entries. */
const FORMAT_VERSION = 1;

/** One account's JSON values. Operations run in the order of the calls. */
export interface AccountStorage {
  /** Resolves to undefined for a missing entry. The caller validates the value. */
  readEntry(name: string): Promise<unknown>;
  writeEntry(name: string, value: unknown): Promise<void>;
  removeEntry(name: string): Promise<void>;
  listEntryNames(namePrefix: string): Promise<string[]>;
  /** Waits for earlier operations and rejects later ones. */
  close(): Promise<void>;
}

function getKeyPrefix(userId: string): string {
  return `account:${userId}:v${FORMAT_VERSION}:`;
}

function getEncryptionKeyName(userId: string): string {
  return `storage-key.${userId}`;
}

async function listKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

export async function deleteAccountStorage(
  userId: string,
  secureStorage: SecureStorage,
): Promise<void> {
  await secureStorage.removeItem(getEncryptionKeyName(userId));
  const keys = await listKeys(getKeyPrefix(userId));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

async function loadEncryptionKey(
  userId: string,
  secureStorage: SecureStorage,
): Promise<AESEncryptionKey> {
  const storedKey = await secureStorage.getItem(getEncryptionKeyName(userId));
  if (storedKey) return AESEncryptionKey.import(storedKey, "hex");

  // Entries that outlived their key cannot be decrypted.
  await deleteAccountStorage(userId, secureStorage);
  const key = await AESEncryptionKey.generate();
  await secureStorage.setItem(getEncryptionKeyName(userId), await key.encoded("hex"));
  return key;
}

async function encryptJson(value: unknown, key: AESEncryptionKey): Promise<string> {
  const sealedData = await aesEncryptAsync(new TextEncoder().encode(JSON.stringify(value)), key);
  return sealedData.combined("base64");
}

async function decryptJson(base64: string, key: AESEncryptionKey): Promise<unknown> {
  // On Android, fromCombined accepts bytes but not base64.
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const plaintext = await aesDecryptAsync(AESSealedData.fromCombined(bytes), key);
  return JSON.parse(new TextDecoder().decode(plaintext));
}

/** Entries are in AsyncStorage, encrypted with AES-256-GCM under a per-account key in `secureStorage`. */
export async function openEncryptedStorage(
  userId: string,
  secureStorage: SecureStorage,
): Promise<AccountStorage> {
  const encryptionKey = await loadEncryptionKey(userId, secureStorage);
  const keyPrefix = getKeyPrefix(userId);
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (isClosed) return Promise.reject(new Error(`The storage of user ${userId} is closed.`));
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  return {
    readEntry: (name) =>
      runInOrder(async () => {
        const base64 = await AsyncStorage.getItem(keyPrefix + name);
        return base64 === null ? undefined : decryptJson(base64, encryptionKey);
      }),
    writeEntry: (name, value) =>
      runInOrder(async () =>
        AsyncStorage.setItem(keyPrefix + name, await encryptJson(value, encryptionKey)),
      ),
    removeEntry: (name) => runInOrder(() => AsyncStorage.removeItem(keyPrefix + name)),
    listEntryNames: (namePrefix) =>
      runInOrder(async () =>
        (await listKeys(keyPrefix + namePrefix)).map((key) => key.slice(keyPrefix.length)),
      ),
    async close() {
      isClosed = true;
      await lastOperation;
    },
  };
}
