export type ScreenPrivacyAdapter = object;
