import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import type { ScreenPrivacyAdapter } from "../screenPrivacy";

const MAX_BLUR_INTENSITY = 1;

// On Android, preventing capture sets FLAG_SECURE, which also blanks the app switcher.
// The app switcher functions exist on iOS only.
export const expoScreenPrivacyAdapter: ScreenPrivacyAdapter = {
  async enableProtection() {
    if (Platform.OS === "ios") await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    await preventScreenCaptureAsync();
  },
  async disableProtection() {
    if (Platform.OS === "ios") await disableAppSwitcherProtectionAsync();
    await allowScreenCaptureAsync();
  },
};
