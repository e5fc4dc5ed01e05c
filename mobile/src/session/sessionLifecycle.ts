import { revokeSession } from "../api/auth";
import { setTokenProvider } from "../api/client";
import type { Schemas } from "../api/types";
import { hideToast } from "../design-system";
import type { DeviceAdapters } from "../device/deviceAdapters";
import { deleteAccountStorage } from "../offline/accountStorage";
import { useAuthStore, type SessionEndReason } from "../store/authStore";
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

async function startSession(adapters: DeviceAdapters, credentials: Credentials): Promise<void> {
  // A refresh can finish after its session closed; its result must not reach the next session.
  const isCurrentSession = (): boolean =>
    useAuthStore.getState().session?.tokenProvider === tokenProvider;
  const tokenProvider = createTokenProvider(credentials, {
    onRefresh(refreshedCredentials) {
      if (isCurrentSession()) void applyRefreshedCredentials(adapters, refreshedCredentials);
    },
    onSessionEnd(reason) {
      if (!isCurrentSession()) return;
      void (reason === "erased" ? signOut(adapters, reason) : requireSignIn(adapters, reason));
    },
  });
  const session = await openAccountSession(credentials, tokenProvider, adapters);
  setTokenProvider(tokenProvider);
  useAuthStore.setState({ session, endReason: null });
  session.queue.resumeSending();
}

/** Reopens the session when the role changed, because storage and navigation depend on it. */
async function applyRefreshedCredentials(
  adapters: DeviceAdapters,
  credentials: Credentials,
): Promise<void> {
  const hasRoleChanged = useAuthStore.getState().session?.role !== credentials.role;
  await saveCredentials(adapters.secureStorage, credentials);
  if (!hasRoleChanged) return;
  await closeSession();
  await startSession(adapters, credentials);
}

/** Releases the session in memory and leaves everything stored. */
export async function closeSession(endReason: SessionEndReason | null = null): Promise<void> {
  const { session } = useAuthStore.getState();
  setTokenProvider(null);
  useAuthStore.setState({ session: null, endReason });
  hideToast();
  await session?.close();
}

export async function restoreSession(adapters: DeviceAdapters): Promise<void> {
  // Android can remount the app's root in a running JavaScript context.
  if (useAuthStore.getState().session) return;
  const credentials = await loadCredentials(adapters.secureStorage);
  if (credentials) await startSession(adapters, credentials);
}

export async function signIn(
  adapters: DeviceAdapters,
  serverSession: Schemas["Session"],
): Promise<void> {
  const credentials = createCredentials(serverSession);
  await saveCredentials(adapters.secureStorage, credentials);
  await startSession(adapters, credentials);
}

/** Ends the session but keeps the account's encrypted data, which its next sign-in reopens. */
export async function requireSignIn(
  adapters: DeviceAdapters,
  endReason: SessionEndReason | null = null,
): Promise<void> {
  await closeSession(endReason);
  const credentials = await loadCredentials(adapters.secureStorage);
  await deleteCredentials(adapters.secureStorage);
  // Offline, the revocation fails; the token is deleted here and expires on the server.
  if (credentials) void revokeSession(credentials.refreshToken).catch(() => undefined);
}

/** Ends the session and deletes everything that the phone holds about the account. */
export async function signOut(
  adapters: DeviceAdapters,
  endReason: SessionEndReason | null = null,
): Promise<void> {
  const userId = useAuthStore.getState().session?.userId;
  if (!userId) return;
  await requireSignIn(adapters, endReason);
  await Promise.all([
    deleteAccountStorage(userId, adapters.secureStorage),
    deletePin(adapters.secureStorage, userId),
    adapters.photos.deleteAccountPhotos(userId),
    adapters.notifications.cancelAllReminders(),
  ]);
}
