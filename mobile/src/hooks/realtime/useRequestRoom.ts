import { use, useEffect } from "react";
import { ConnectedSocketContext } from "./RealtimeProvider";

/** Joins the request's room after each connection. */
export function useRequestRoom(requestId: string, isEnabled: boolean): void {
  const socket = use(ConnectedSocketContext);

  useEffect(() => {
    if (!isEnabled || !socket) return;
    socket.emit("request:join", { requestId });
    return () => {
      // A disconnected socket is in no room, and would buffer the event until it reconnects.
      if (socket.connected) socket.emit("request:leave", { requestId });
    };
  }, [isEnabled, requestId, socket]);
}
