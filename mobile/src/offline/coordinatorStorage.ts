import type { AccountStorage } from "./accountStorage";
import { createMemoryStorage } from "./memoryStorage";

/** The draft key of an unsaved offer form, which holds nothing about a beneficiary, starts with this. */
export const OFFER_DRAFT_KEY_PREFIX = "offerForm:";
const PERSISTED_NAME_PREFIX = `draft:${OFFER_DRAFT_KEY_PREFIX}`;

/** Keeps unsaved offer forms in `encryptedStorage`, and every other entry in memory. */
export function createCoordinatorStorage(encryptedStorage: AccountStorage): AccountStorage {
  const memoryStorage = createMemoryStorage();
  const selectStorage = (name: string): AccountStorage =>
    name.startsWith(PERSISTED_NAME_PREFIX) ? encryptedStorage : memoryStorage;
  return {
    readEntry: (name) => selectStorage(name).readEntry(name),
    writeEntry: (name, value) => selectStorage(name).writeEntry(name, value),
    removeEntry: (name) => selectStorage(name).removeEntry(name),
    async listEntryNames(namePrefix) {
      const storedNames = await encryptedStorage.listEntryNames(PERSISTED_NAME_PREFIX);
      const persistedNames = storedNames.filter((name) => name.startsWith(namePrefix));
      return [...persistedNames, ...(await memoryStorage.listEntryNames(namePrefix))];
    },
    async close() {
      await Promise.all([memoryStorage.close(), encryptedStorage.close()]);
    },
  };
}
