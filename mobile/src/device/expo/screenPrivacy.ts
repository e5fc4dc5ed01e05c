import type { ScreenPrivacyAdapter } from "../screenPrivacy";

export const expoScreenPrivacyAdapter: ScreenPrivacyAdapter = {};
