import { io } from "socket.io-client";
import { onTestFinished } from "vitest";
import { signAccessToken } from "../../src/modules/auth/tokens.ts";

/** The socket is closed when the test ends. */
export function openSocket(server, token) {
  const socket = io(server.url, {
    transports: ["websocket"],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return socket;
}

export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

export async function connectSocket(server, user) {
  const socket = openSocket(server, await signAccessToken(server.context, user));
  await waitForEvent(socket, "connect");
  return socket;
}

export function joinRequest(socket, requestId) {
  return socket.emitWithAck("request:join", { requestId });
}

/** Returns the `[eventName, payload]` pairs that the socket's own server process emitted during `runAction`. */
export async function collectEvents(socket, runAction) {
  const events = [];
  socket.onAny((...event) => events.push(event));
  await runAction();
  // Packets arrive in order, so an acknowledgement follows every earlier event.
  await socket.emitWithAck("request:join", {});
  return events;
}
