import { z } from "zod";
import { readSecureJson, type SecureStorage } from "../device/secureStorage";

const STORAGE_KEY = "pending-sign-in.v1";
/** The lifetime of a sign-in code. */
const MAX_AGE_MS = 10 * 60_000;

const pendingSignInSchema = z.object({ identifier: z.string(), codeSentAt: z.number() });

/** Stored, because Android may kill the app while the user reads the SMS. */
export type PendingSignIn = z.infer<typeof pendingSignInSchema>;

export function savePendingSignIn(
  secureStorage: SecureStorage,
  pendingSignIn: PendingSignIn,
): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(pendingSignIn));
}

export function deletePendingSignIn(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}

export async function loadPendingSignIn(
  secureStorage: SecureStorage,
): Promise<PendingSignIn | null> {
  const pendingSignIn = await readSecureJson(secureStorage, STORAGE_KEY, pendingSignInSchema);
  if (pendingSignIn && Date.now() - pendingSignIn.codeSentAt < MAX_AGE_MS) return pendingSignIn;
  await deletePendingSignIn(secureStorage);
  return null;
}
