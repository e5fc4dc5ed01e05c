import { EventEmitter } from "node:events";
import { authState } from "./api/auth";
import { createTestState } from "./api/http";

// The part of socket.io-client that the app uses. Jest substitutes this module for it.

export const socketState = createTestState(() => ({
  sockets: [],
  /** The token of each handshake, refused ones included. */
  handshakeTokens: [],
  isReachable: true,
}));

class FakeSocket {
  auth = {};
  connected = false;
  joinedRequestIds = new Set();
  incomingEvents = new EventEmitter();

  constructor(options) {
    this.options = options;
  }

  on(event, listener) {
    this.incomingEvents.on(event, listener);
  }

  emit(event, { requestId }) {
    if (event === "request:join") this.joinedRequestIds.add(requestId);
    if (event === "request:leave") this.joinedRequestIds.delete(requestId);
  }

  connect() {
    socketState.handshakeTokens.push(this.auth.token);
    if (!socketState.isReachable) {
      this.incomingEvents.emit("connect_error", new Error("websocket error"));
    } else if (!authState.usersByAccessToken.has(this.auth.token)) {
      this.incomingEvents.emit("connect_error", new Error("unauthenticated"));
    } else {
      this.connected = true;
      this.incomingEvents.emit("connect");
    }
  }

  disconnect(reason = "io client disconnect") {
    if (!this.connected) return;
    this.connected = false;
    this.joinedRequestIds.clear();
    this.incomingEvents.emit("disconnect", reason);
  }
}

export function io(_url, options) {
  const socket = new FakeSocket(options);
  socketState.sockets.push(socket);
  return socket;
}

export function getConnectedSockets() {
  return socketState.sockets.filter((socket) => socket.connected);
}

/** Emits the user-room event, which needs no join. */
export function emitRequestsChanged(requestId = null) {
  for (const socket of getConnectedSockets())
    socket.incomingEvents.emit("requests:changed", { requestId });
}

/** Emits `message:new` or `request:state` to the sockets that joined the room of `payload.requestId`. */
export function emitToRequestRoom(event, payload) {
  for (const socket of getConnectedSockets()) {
    if (socket.joinedRequestIds.has(payload.requestId)) socket.incomingEvents.emit(event, payload);
  }
}

/** Disconnects from the server's side, as at token expiry. */
export function disconnectSockets() {
  for (const socket of getConnectedSockets()) socket.disconnect("io server disconnect");
}
