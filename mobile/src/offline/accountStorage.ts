import AsyncStorage from "@react-native-async-storage/async-storage";
import { AESEncryptionKey } from "expo-crypto";
import type { SecureStorage } from "../device/secureStorage";
import { decryptJson, encryptJson } from "./encryption";
import { createSerialExecutor } from "./serialExecutor";

/** Part of every entry's key. A release that changes a stored format increments it and migrates the entries. */
const FORMAT_VERSION = 1;
/** Android writes an AsyncStorage value above 2 MB, but cannot read it back. */
const MAX_VALUE_LENGTH = 2_000_000;

/** One account's JSON values. Changes run in the order of the calls, and a read sees every earlier change. */
export interface AccountStorage {
  /** Resolves to undefined for a missing or corrupt entry. The caller validates the value. */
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

/** Maps each entry name to its AsyncStorage key, which is `keyPrefix` followed by the encrypted name. */
async function loadKeysByName(
  keyPrefix: string,
  encryptionKey: AESEncryptionKey,
): Promise<Map<string, string>> {
  const keysByName = new Map<string, string>();
  const keys = await listKeys(keyPrefix);
  await Promise.all(
    keys.map(async (key) => {
      const name = await decryptJson(key.slice(keyPrefix.length), encryptionKey);
      if (typeof name === "string") keysByName.set(name, key);
    }),
  );
  return keysByName;
}

/**
 * Entries are in AsyncStorage, encrypted with AES-256-GCM under a per-account key in `secureStorage`.
 * Names are encrypted too, because they contain record ids and search text.
 */
export async function openEncryptedStorage(
  userId: string,
  secureStorage: SecureStorage,
): Promise<AccountStorage> {
  const encryptionKey = await loadEncryptionKey(userId, secureStorage);
  const keyPrefix = getKeyPrefix(userId);
  const keysByName = await loadKeysByName(keyPrefix, encryptionKey);
  const runSerially = createSerialExecutor();
  let isClosed = false;

  function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (isClosed) return Promise.reject(new Error(`The storage of user ${userId} is closed.`));
    return runSerially(operation);
  }

  return {
    async readEntry(name) {
      // Only the lookup is ordered, so that the hundreds of reads at startup run concurrently.
      const key = await runInOrder(async () => keysByName.get(name));
      const base64 = key && (await AsyncStorage.getItem(key));
      return base64 ? decryptJson(base64, encryptionKey) : undefined;
    },
    writeEntry: (name, value) =>
      runInOrder(async () => {
        const base64 = await encryptJson(value, encryptionKey);
        if (base64.length > MAX_VALUE_LENGTH)
          throw new Error(
            `The encrypted value has length ${base64.length}; the maximum is ${MAX_VALUE_LENGTH}.`,
          );
        const key = keysByName.get(name) ?? keyPrefix + (await encryptJson(name, encryptionKey));
        await AsyncStorage.setItem(key, base64);
        keysByName.set(name, key);
      }),
    removeEntry: (name) =>
      runInOrder(async () => {
        const key = keysByName.get(name);
        if (key) await AsyncStorage.removeItem(key);
        keysByName.delete(name);
      }),
    listEntryNames: (namePrefix) =>
      runInOrder(async () => [...keysByName.keys()].filter((name) => name.startsWith(namePrefix))),
    async close() {
      isClosed = true;
      await runSerially(() => Promise.resolve());
    },
  };
}
