import { Server } from "socket.io";
import type { AppContext, Dependencies } from "../context.ts";
import { isForwardedOverTls } from "../http/tls.ts";
import { authenticateAccessToken } from "../modules/auth/sessionService.ts";

export type SocketServer = Server;

export function createSocketServer({ settings }: Dependencies): SocketServer {
  return new Server({
    serveClient: false,
    // Without HTTP long-polling, several processes need no sticky sessions.
    transports: ["websocket"],
    maxHttpBufferSize: 4096,
    allowRequest: (request, callback) =>
      callback(
        "tls_required",
        !settings.requiresTls || isForwardedOverTls(request, settings.isTrustedProxy),
      ),
  });
}

export function registerSocketHandlers(context: AppContext): void {
  context.socketServer.use((socket, next) => {
    authenticateAccessToken(context, String(socket.handshake.auth.token))
      .then(({ user }) => socket.join(`user:${user.id}`))
      .then(() => next(), next);
  });
}
