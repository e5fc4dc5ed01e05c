import { and, eq } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import { supportRequests } from "../../db/tables/requests.ts";
import { updateUser } from "../users/repository.ts";

/** Drizzle wraps the error of mysql2 as `cause`. */
function isDuplicateKeyError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return ("code" in error && error.code === "ER_DUP_ENTRY") || isDuplicateKeyError(error.cause);
}

/** Returns false when another account has `identifier`. The unique index decides, so a concurrent sign-up cannot pass. */
export async function updateIdentifier(
  executor: Executor,
  userId: string,
  identifier: string,
): Promise<boolean> {
  try {
    await updateUser(executor, userId, { authId: identifier });
    return true;
  } catch (error) {
    if (isDuplicateKeyError(error)) return false;
    throw error;
  }
}

export async function replaceContactPhone(
  executor: Executor,
  userId: string,
  previousPhone: string,
  nextPhone: string,
): Promise<void> {
  await executor
    .update(supportRequests)
    .set({ contactPhone: nextPhone })
    .where(
      and(eq(supportRequests.userId, userId), eq(supportRequests.contactPhone, previousPhone)),
    );
}
