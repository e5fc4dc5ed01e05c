import { sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import type { Config } from "./schemas.ts";

export async function checkDatabaseConnection({ database }: AppContext): Promise<void> {
  try {
    await database.execute(sql`select 1`);
  } catch (cause) {
    throw new ApiError("service_unavailable", "The database is unavailable.", { cause });
  }
}

export function getConfig({ settings, smsSender }: AppContext): Config {
  return {
    agencyName: settings.agencyName,
    privacyContact: settings.privacyContact,
    signInChannels: smsSender ? ["phone", "email"] : ["email"],
    emergencyNumbers: settings.emergencyNumbers,
  };
}
