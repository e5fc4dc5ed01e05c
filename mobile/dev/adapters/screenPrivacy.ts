import type { ScreenPrivacyAdapter } from "../../src/device/screenPrivacy";

/** A browser has no app switcher and cannot block screenshots. */
export const previewScreenPrivacyAdapter: ScreenPrivacyAdapter = {
  enableProtection: async () => undefined,
  disableProtection: async () => undefined,
};
