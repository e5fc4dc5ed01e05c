import type { AppContext } from "../../src/context.ts";
import type { SeedAccounts } from "./accounts.ts";

export async function seedOpportunities(
  _context: AppContext,
  _accounts: SeedAccounts,
): Promise<void> {}
