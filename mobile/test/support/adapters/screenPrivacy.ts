export function createFakeScreenPrivacyAdapter() {
  return {};
}
