import * as SecureStore from "expo-secure-store";
import { expoSecureStorage } from "../../src/device/expo/secureStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
  getItemAsync: jest.fn(async () => "stored value"),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it("stores values for this device only", async () => {
  await expoSecureStorage.setItem("key", "value");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: "this-device-only",
  });
});

it("reads from SecureStore", async () => {
  expect(await expoSecureStorage.getItem("key")).toBe("stored value");
});

it("deletes from SecureStore", async () => {
  await expoSecureStorage.removeItem("key");
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("key", expect.anything());
});
