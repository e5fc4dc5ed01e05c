import AsyncStorage from "@react-native-async-storage/async-storage";
import { deleteAccountStorage, openEncryptedStorage } from "../../src/offline/accountStorage";
import { createFakeSecureStorage } from "../support/adapters/secureStorage";

async function storeEntry(name, value) {
  const secureStorage = createFakeSecureStorage();
  const openStorage = (userId = "first") => openEncryptedStorage(userId, secureStorage);
  const storage = await openStorage();
  await storage.writeEntry(name, value);
  return { storage, secureStorage, openStorage };
}

it("reads a value back after reopening", async () => {
  const { openStorage } = await storeEntry("note", { text: "Aïcha 🙂" });
  expect(await (await openStorage()).readEntry("note")).toEqual({ text: "Aïcha 🙂" });
});

it("leaves neither names nor values readable in AsyncStorage", async () => {
  await storeEntry("search:shelter", { text: "confidential" });
  const [key] = await AsyncStorage.getAllKeys();
  const storedTexts = [key.split(":").at(-1), await AsyncStorage.getItem(key)];
  expect([key, ...storedTexts, ...storedTexts.map((text) => atob(text))].join()).not.toMatch(
    /shelter|confidential/,
  );
});

it("overwrites an entry of an earlier session in place", async () => {
  const { openStorage } = await storeEntry("note", "first");
  await (await openStorage()).writeEntry("note", "second");
  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
});

it("applies concurrent changes in call order", async () => {
  const { storage } = await storeEntry("note", "first");
  storage.writeEntry("note", "second");
  storage.removeEntry("note");
  storage.writeEntry("note", "third");
  expect(await storage.readEntry("note")).toBe("third");
});

it("hides one account's entries from another", async () => {
  const { openStorage } = await storeEntry("note", "text");
  expect(await (await openStorage("second")).listEntryNames("")).toEqual([]);
});

it("keeps the previous value when the next one is too large for Android to read", async () => {
  const { storage } = await storeEntry("queue", "previous");
  await expect(storage.writeEntry("queue", "a".repeat(1_600_000))).rejects.toThrow("maximum");
  expect(await storage.readEntry("queue")).toBe("previous");
});

it("reports a corrupt value as missing", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  const { storage } = await storeEntry("queue", []);
  const [key] = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(key, btoa("x".repeat(40)));
  expect(await storage.readEntry("queue")).toBeUndefined();
  warn.mockRestore();
});

it("propagates a read error, so that the queue is not overwritten as if it were empty", async () => {
  const { storage } = await storeEntry("queue", []);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("SQLITE_BUSY"));
  await expect(storage.readEntry("queue")).rejects.toThrow("SQLITE_BUSY");
});

it("rejects a write after it is closed", async () => {
  const { storage } = await storeEntry("note", "text");
  await storage.close();
  await expect(storage.writeEntry("note", "late")).rejects.toThrow("closed");
});

it("deletes the account's entries and its key", async () => {
  const { secureStorage } = await storeEntry("note", "text");
  await deleteAccountStorage("first", secureStorage);
  expect([...(await AsyncStorage.getAllKeys()), ...secureStorage.items.keys()]).toEqual([]);
});
