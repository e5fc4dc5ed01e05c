import type { AppContext } from "../../src/context.ts";

export async function seedDeletions(_context: AppContext): Promise<void> {}
