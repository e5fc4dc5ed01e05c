export interface ScreenPrivacyAdapter {
  /** Hides the app's content in the app switcher and in screenshots. */
  enableProtection(): Promise<void>;
  disableProtection(): Promise<void>;
}
