import { useQuery, type QueryClient } from "@tanstack/react-query";
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { openSocket, type RealtimeSocket } from "../../api/socket";
import { isRequestActive } from "../../domain/requestState";
import { cacheMessage, cacheStateChange, invalidateRequestQueries } from "../requests/cacheUpdates";
import { ownRequestsQuery } from "../requests/queries";
import { useIsOnline } from "../useIsOnline";
import { useSession } from "../useSession";
import { useIsAppActive } from "./useIsAppActive";

const POLLING_INTERVAL_MS = 30_000;

/** Null while no socket is connected. */
export const ConnectedSocketContext = createContext<RealtimeSocket | null>(null);

/** Heartbeats use prepaid data, so a socket is open only when an event can arrive and be seen. */
function useIsSocketNeeded(): boolean {
  const isStaff = useSession().role !== "beneficiary";
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const { data: list } = useQuery({ ...ownRequestsQuery, enabled: !isStaff });
  const hasActiveRequest = list?.items.some(isRequestActive) ?? false;
  return isOnline && isAppActive && (isStaff || hasActiveRequest);
}

function registerCacheListeners(socket: RealtimeSocket, queryClient: QueryClient): void {
  // The server does not replay the events emitted while the socket was disconnected.
  socket.on("connect", () => void invalidateRequestQueries(queryClient, null));
  socket.on("message:new", (message) => void cacheMessage(queryClient, message));
  socket.on("request:state", (payload) => cacheStateChange(queryClient, payload));
  socket.on(
    "requests:changed",
    ({ requestId }) => void invalidateRequestQueries(queryClient, requestId),
  );
}

/** Owns the session's only socket and applies its events to the query cache. Polls while it is disconnected. */
export function RealtimeProvider({ children }: { children: ReactNode }): ReactElement {
  const { tokenProvider, queryClient } = useSession();
  const isSocketNeeded = useIsSocketNeeded();
  const [connectedSocket, setConnectedSocket] = useState<RealtimeSocket | null>(null);

  useEffect(() => {
    if (!isSocketNeeded) return;
    const { socket, closeSocket } = openSocket(tokenProvider);
    socket.on("connect", () => setConnectedSocket(socket));
    socket.on("disconnect", () => setConnectedSocket(null));
    registerCacheListeners(socket, queryClient);
    return closeSocket;
  }, [isSocketNeeded, queryClient, tokenProvider]);

  // Some networks block WebSockets.
  useEffect(() => {
    if (!isSocketNeeded || connectedSocket) return;
    const timer = setInterval(
      () => void invalidateRequestQueries(queryClient, null),
      POLLING_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [connectedSocket, isSocketNeeded, queryClient]);

  return <ConnectedSocketContext value={connectedSocket}>{children}</ConnectedSocketContext>;
}
