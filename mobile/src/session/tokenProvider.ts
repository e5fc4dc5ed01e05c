import { refreshSession } from "../api/auth";
import type { TokenProvider } from "../api/client";
import { getErrorCode, isTokenError } from "../api/errors";
import type { SessionEndReason } from "../store/signInStore";
import { createCredentials, type Credentials } from "../store/credentials";

const EXPIRY_MARGIN_MS = 30_000;

interface TokenListener {
  onRefresh(credentials: Credentials): void;
  onSessionEnd(reason: SessionEndReason): void;
}

export function createTokenProvider(
  initialCredentials: Credentials,
  listener: TokenListener,
): TokenProvider {
  let credentials = initialCredentials;
  let activeRefresh: Promise<string> | null = null;

  async function requestAccessToken(): Promise<string> {
    try {
      credentials = createCredentials(await refreshSession(credentials.refreshToken));
      listener.onRefresh(credentials);
      return credentials.accessToken;
    } catch (error) {
      if (isTokenError(error))
        listener.onSessionEnd(getErrorCode(error) === "account_erased" ? "erased" : "expired");
      throw error;
    } finally {
      activeRefresh = null;
    }
  }

  /** Concurrent callers share one request. */
  function refreshAccessToken(): Promise<string> {
    activeRefresh ??= requestAccessToken();
    return activeRefresh;
  }

  async function getAccessToken(): Promise<string> {
    const isExpired = Date.now() >= credentials.accessTokenExpiresAt - EXPIRY_MARGIN_MS;
    return isExpired ? refreshAccessToken() : credentials.accessToken;
  }

  return { getAccessToken, refreshAccessToken };
}
