import { Server, type DefaultEventsMap, type Socket } from "socket.io";
import type { AppContext, Dependencies } from "../context.ts";
import type { UserRow } from "../db/tables/users.ts";
import { ApiError, type ErrorCode } from "../http/errors.ts";
import { isForwardedOverTls } from "../http/tls.ts";
import { authenticateAccessToken } from "../modules/auth/sessionService.ts";
import { getReadableRequest } from "../modules/requests/access.ts";
import { getRoleRoom, getThreadRoom, getUserRoom } from "./rooms.ts";
import {
  requestRoomPayloadSchema,
  type ClientEvents,
  type JoinAcknowledgement,
  type ServerEvents,
} from "./schemas.ts";

interface SocketData {
  /** As read at the handshake; a deactivation or a role change disconnects the socket. */
  user: UserRow;
  expiresAt: Date;
}

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
type ClientSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;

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

/** Returns the code for the client, and logs an unexpected error. */
function reportError({ logger }: AppContext, error: unknown): ErrorCode {
  if (error instanceof ApiError) return error.code;
  logger.error({ err: error }, "Socket operation failed");
  return "service_unavailable";
}

async function authenticateHandshake(context: AppContext, socket: ClientSocket): Promise<void> {
  const accessToken: unknown = socket.handshake.auth.token;
  if (typeof accessToken !== "string")
    throw new ApiError("unauthenticated", "The handshake has no auth.token.");
  const { user, expiresAt } = await authenticateAccessToken(context, accessToken);
  socket.data = { user, expiresAt };
  await socket.join([getUserRoom(user.id), getRoleRoom(user.role)]);
}

async function joinThreadRoom(
  context: AppContext,
  socket: ClientSocket,
  payload: unknown,
): Promise<JoinAcknowledgement> {
  const requestId = requestRoomPayloadSchema.safeParse(payload).data?.requestId;
  if (!requestId) return { ok: false };
  try {
    await getReadableRequest(context.database, socket.data.user, requestId);
  } catch (error) {
    reportError(context, error);
    return { ok: false };
  }
  await socket.join(getThreadRoom(requestId, socket.data.user));
  return { ok: true };
}

async function leaveThreadRoom(socket: ClientSocket, payload: unknown): Promise<void> {
  const requestId = requestRoomPayloadSchema.safeParse(payload).data?.requestId;
  if (requestId) await socket.leave(getThreadRoom(requestId, socket.data.user));
}

function handleConnection(context: AppContext, socket: ClientSocket): void {
  const remainingMs = socket.data.expiresAt.getTime() - context.clock.now().getTime();
  const expiryTimer = setTimeout(() => socket.disconnect(true), remainingMs);
  socket.on("disconnect", () => clearTimeout(expiryTimer));

  // Sequential, so a leave never runs before its join and a socket uses one pool connection at a time.
  let lastOperation = Promise.resolve();
  socket.on("request:join", (payload, acknowledge) => {
    lastOperation = lastOperation.then(async () => {
      if (socket.disconnected) return;
      const acknowledgement = await joinThreadRoom(context, socket, payload);
      if (typeof acknowledge === "function") acknowledge(acknowledgement);
    });
  });
  socket.on("request:leave", (payload) => {
    lastOperation = lastOperation.then(() => leaveThreadRoom(socket, payload));
  });
}

export function registerSocketHandlers(context: AppContext): void {
  context.socketServer.use((socket, next) => {
    authenticateHandshake(context, socket).then(
      () => next(),
      // The client receives the error code as the message of `connect_error`.
      (error: unknown) => next(new Error(reportError(context, error))),
    );
  });
  context.socketServer.on("connection", (socket) => handleConnection(context, socket));
}
