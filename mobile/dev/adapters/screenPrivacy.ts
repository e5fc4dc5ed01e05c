import type { ScreenPrivacyAdapter } from "../../src/device/screenPrivacy";

export const previewScreenPrivacyAdapter: ScreenPrivacyAdapter = {};
