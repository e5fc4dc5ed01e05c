import { useQueryClient } from "@tanstack/react-query";
import { use, useEffect } from "react";
import { invalidateRequestQueries } from "../requests/cacheUpdates";
import { useIsOnline } from "../useIsOnline";
import { ConnectedSocketContext } from "./RealtimeProvider";
import { useIsAppActive } from "./useIsAppActive";

const POLLING_INTERVAL_MS = 30_000;

/** Joins the request's room after each connection. Polls while there is none, since some networks block WebSockets. */
export function useRequestUpdates(requestId: string, isEnabled: boolean): void {
  const queryClient = useQueryClient();
  const socket = use(ConnectedSocketContext);
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const isPolling = isEnabled && !socket && isOnline && isAppActive;

  useEffect(() => {
    if (!isEnabled || !socket) return;
    socket.emit("request:join", { requestId });
    return () => {
      // A disconnected socket is in no room, and would buffer the event until it reconnects.
      if (socket.connected) socket.emit("request:leave", { requestId });
    };
  }, [isEnabled, requestId, socket]);

  useEffect(() => {
    if (!isPolling) return;
    const timer = setInterval(
      () => void invalidateRequestQueries(queryClient, requestId),
      POLLING_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isPolling, queryClient, requestId]);
}
