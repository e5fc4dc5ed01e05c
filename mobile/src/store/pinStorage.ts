import type { SecureStorage } from "../device/secureStorage";

export function deletePin(secureStorage: SecureStorage, userId: string): Promise<void> {
  return secureStorage.removeItem(`pin.${userId}`);
}
