import type { AppContext } from "../../src/context.ts";
import type { SeedAccounts } from "./accounts.ts";

export async function seedQuestionnaires(
  _context: AppContext,
  _accounts: SeedAccounts,
): Promise<void> {}
