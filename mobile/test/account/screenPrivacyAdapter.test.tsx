import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import { expoScreenPrivacyAdapter } from "../../src/device/expo/screenPrivacy";

jest.mock("expo-screen-capture", () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const isIos = Platform.OS === "ios";

beforeEach(() => jest.clearAllMocks());

describe("enableProtection", () => {
  it("prevents screen capture", async () => {
    await expoScreenPrivacyAdapter.enableProtection();
    expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  });

  it("blurs the app switcher on iOS only", async () => {
    await expoScreenPrivacyAdapter.enableProtection();
    expect(ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls).toEqual(isIos ? [[1]] : []);
  });
});

describe("disableProtection", () => {
  it("allows screen capture", async () => {
    await expoScreenPrivacyAdapter.disableProtection();
    expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
  });

  it("removes the app switcher's blur on iOS only", async () => {
    await expoScreenPrivacyAdapter.disableProtection();
    expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });
});
