import type { Settings } from "../src/context.ts";
import { getDatabaseName } from "../src/db/connection.ts";
import { DEFAULT_EMERGENCY_NUMBERS } from "../src/modules/system/schemas.ts";

export function createDevSettings(databaseUrl: string): Settings {
  return {
    databaseName: getDatabaseName(databaseUrl),
    jwtSecret: "development-only-secret-0123456789abcdef",
    agencyName: "Agence Horizon Cameroun",
    privacyContact: "privacy@horizon.example",
    emergencyNumbers: DEFAULT_EMERGENCY_NUMBERS,
    smsDailyLimit: 10_000,
    requiresTls: false,
    isTrustedProxy: () => false,
  };
}
