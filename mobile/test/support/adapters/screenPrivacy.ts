export function createFakeScreenPrivacyAdapter() {
  return {
    isProtected: false,
    async enableProtection() {
      this.isProtected = true;
    },
    async disableProtection() {
      this.isProtected = false;
    },
  };
}
