import { io, type Socket } from "socket.io-client";
import { getApiUrl, type TokenProvider } from "./client";
import type { Schemas } from "./types";

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;
/** The server sends an error code as the message of a refused handshake. */
const TOKEN_ERROR_MESSAGES = ["unauthenticated", "account_erased"];

interface ServerEvents {
  "message:new": (message: Schemas["RequestMessage"]) => void;
  "request:state": (payload: Schemas["RequestStatePayload"]) => void;
  "requests:changed": (payload: Schemas["RequestsChangedPayload"]) => void;
}

interface ClientEvents {
  "request:join": (payload: Schemas["RequestRoomPayload"]) => void;
  "request:leave": (payload: Schemas["RequestRoomPayload"]) => void;
}

export type RealtimeSocket = Socket<ServerEvents, ClientEvents>;

/** The jitter spreads the handshakes of all phones after a server restart. */
function computeBackoffMs(failureCount: number): number {
  const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Connects, and reconnects with backoff until `closeSocket` is called. */
export function openSocket(tokenProvider: TokenProvider): {
  socket: RealtimeSocket;
  closeSocket: () => void;
} {
  const socket: RealtimeSocket = io(getApiUrl(), {
    transports: ["websocket"],
    forceNew: true,
    autoConnect: false,
    // Socket.IO's own reconnection skips a refused handshake and the server's disconnect at token expiry.
    reconnection: false,
  });
  let isClosed = false;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  async function connectSocket(isTokenRejected: boolean): Promise<void> {
    try {
      const token = isTokenRejected
        ? await tokenProvider.refreshAccessToken()
        : await tokenProvider.getAccessToken();
      socket.auth = { token };
      if (!isClosed) socket.connect();
    } catch {
      // The refresh failed. If the session ended with it, the owner closes the socket.
      scheduleReconnect(isTokenRejected);
    }
  }

  function scheduleReconnect(isTokenRejected: boolean): void {
    if (isClosed) return;
    const delayMs = computeBackoffMs(failureCount);
    failureCount += 1;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => void connectSocket(isTokenRejected), delayMs);
  }

  function closeSocket(): void {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket.disconnect();
  }

  socket.on("connect", () => {
    failureCount = 0;
  });
  socket.on("disconnect", () => scheduleReconnect(false));
  socket.on("connect_error", (error) =>
    scheduleReconnect(TOKEN_ERROR_MESSAGES.includes(error.message)),
  );
  void connectSocket(false);
  return { socket, closeSocket };
}
