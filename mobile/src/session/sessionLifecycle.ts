import { revokeSession } from "../api/auth";
import { setTokenProvider, type TokenProvider } from "../api/client";
import type { Schemas } from "../api/types";
import { hideToast } from "../design-system";
import type { DeviceAdapters } from "../device/deviceAdapters";
import { deleteAccountStorage } from "../offline/accountStorage";
import { createSerialExecutor } from "../offline/serialExecutor";
import { useSignInStore, type SessionEndReason } from "../store/signInStore";
import {
  createCredentials,
  deleteCredentials,
  loadCredentials,
  saveCredentials,
  type Credentials,
} from "../store/credentials";
import { deletePin } from "../store/pinStorage";
import { openAccountSession } from "./openAccountSession";
import { createTokenProvider } from "./tokenProvider";

/**
 * Interleaved transitions could store credentials after a sign-out, delete the key of a new
 * session, or open two queues on one storage entry.
 */
const runTransition = createSerialExecutor();

/** A refresh can finish after its session closed; its result must not reach the next session. */
function isCurrentSession(tokenProvider: TokenProvider): boolean {
  return useSignInStore.getState().session?.tokenProvider === tokenProvider;
}

async function startSession(adapters: DeviceAdapters, credentials: Credentials): Promise<void> {
  const tokenProvider = createTokenProvider(credentials, {
    onRefresh(refreshedCredentials) {
      runTransition(() =>
        applyRefreshedCredentials(adapters, tokenProvider, refreshedCredentials),
      ).catch((error: unknown) => console.warn("Applying refreshed credentials failed.", error));
    },
    onSessionEnd(reason) {
      if (!isCurrentSession(tokenProvider)) return;
      void (reason === "erased" ? signOut(adapters, reason) : requireSignIn(adapters, reason));
    },
  });
  const session = await openAccountSession(credentials, tokenProvider, adapters);
  setTokenProvider(tokenProvider);
  useSignInStore.setState({ session, endReason: null });
  session.queue.resumeSending();
}

/** Reopens the session when the role changed, because storage and navigation depend on it. */
async function applyRefreshedCredentials(
  adapters: DeviceAdapters,
  tokenProvider: TokenProvider,
  credentials: Credentials,
): Promise<void> {
  if (!isCurrentSession(tokenProvider)) return;
  await saveCredentials(adapters.secureStorage, credentials);
  const hasRoleChanged = useSignInStore.getState().session?.role !== credentials.role;
  if (!isCurrentSession(tokenProvider) || !hasRoleChanged) return;
  await closeSession();
  await startSession(adapters, credentials);
}

/** Deletes what the phone's next user could open without a sign-in: the credentials and a data export. */
async function revokeAccess({ secureStorage, sharing }: DeviceAdapters): Promise<void> {
  const credentials = await loadCredentials(secureStorage);
  await deleteCredentials(secureStorage);
  // Offline, the revocation fails; the token is deleted here and expires on the server.
  if (credentials) void revokeSession(credentials.refreshToken).catch(() => undefined);
  sharing.deleteTemporaryFiles();
}

/** Releases the session in memory and leaves everything stored. */
export async function closeSession(endReason: SessionEndReason | null = null): Promise<void> {
  const { session } = useSignInStore.getState();
  setTokenProvider(null);
  useSignInStore.setState({ session: null, endReason });
  hideToast();
  await session?.close();
}

export function restoreSession(adapters: DeviceAdapters): Promise<void> {
  return runTransition(async () => {
    // Android can remount the app's root in a running JavaScript context.
    if (useSignInStore.getState().session) return;
    const credentials = await loadCredentials(adapters.secureStorage);
    if (credentials) await startSession(adapters, credentials);
  });
}

export function signIn(adapters: DeviceAdapters, serverSession: Schemas["Session"]): Promise<void> {
  return runTransition(async () => {
    const credentials = createCredentials(serverSession);
    // A slow verification of one code can finish after the user has signed in with another.
    if (useSignInStore.getState().session) return;
    await saveCredentials(adapters.secureStorage, credentials);
    await startSession(adapters, credentials);
  });
}

/** Ends the session but keeps the account's encrypted data, which its next sign-in reopens. */
export function requireSignIn(
  adapters: DeviceAdapters,
  endReason: SessionEndReason | null = null,
): Promise<void> {
  const sessionClosure = closeSession(endReason);
  return runTransition(async () => {
    await revokeAccess(adapters);
    await sessionClosure;
  });
}

/** Ends the session and deletes everything that the phone holds about the account. */
export async function signOut(
  adapters: DeviceAdapters,
  endReason: SessionEndReason | null = null,
): Promise<void> {
  const userId = useSignInStore.getState().session?.userId;
  if (!userId) return;
  const sessionClosure = closeSession(endReason);
  await runTransition(async () => {
    await revokeAccess(adapters);
    await sessionClosure;
    await Promise.all([
      deleteAccountStorage(userId, adapters.secureStorage),
      deletePin(adapters.secureStorage, userId),
      adapters.photos.deleteAccountPhotos(userId),
      adapters.notifications.cancelAllReminders(),
    ]);
  });
}
