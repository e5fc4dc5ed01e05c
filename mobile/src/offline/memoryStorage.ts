import type { AccountStorage } from "./accountStorage";

/** The storage of a staff session: beneficiaries' data is never persisted on a staff phone. */
export function createMemoryStorage(): AccountStorage {
  const entries = new Map<string, unknown>();
  return {
    readEntry: async (name) => entries.get(name),
    async writeEntry(name, value) {
      entries.set(name, value);
    },
    async removeEntry(name) {
      entries.delete(name);
    },
    listEntryNames: async (namePrefix) =>
      [...entries.keys()].filter((name) => name.startsWith(namePrefix)),
    close: async () => entries.clear(),
  };
}
