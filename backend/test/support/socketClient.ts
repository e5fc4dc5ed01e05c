import { io } from "socket.io-client";
import { expect, onTestFinished } from "vitest";
import { signAccessToken } from "../../src/modules/auth/tokens.ts";

/** The socket is closed when the test ends. */
export function openSocket(server, token) {
  const socket = io(server.url, {
    transports: ["websocket"],
    auth: { token },
    reconnection: false,
    forceNew: true,
    ca: server.certificate,
    extraHeaders: server.headers,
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

export async function connectToRequest(server, user, request) {
  const socket = await connectSocket(server, user);
  expect(await joinRequest(socket, request.id)).toEqual({ ok: true });
  return socket;
}

/** Returns the array that collects the bodies of the request's new messages. */
export async function subscribeToMessages(server, user, request) {
  const socket = await connectToRequest(server, user, request);
  const messageBodies = [];
  socket.on("message:new", (message) => messageBodies.push(message.body));
  return messageBodies;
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
