import { Server, type DefaultEventsMap, type Socket } from "socket.io";
import type { AppContext, Dependencies } from "../context.ts";
import type { UserRow } from "../db/tables/users.ts";
import { ApiError, type ErrorCode } from "../http/errors.ts";
import { isForwardedOverTls } from "../http/tls.ts";
import { authenticateAccessToken } from "../modules/auth/sessionService.ts";
import { getReadableRequest } from "../modules/requests/access.ts";
import { getRequestRoom, getRequestStaffRoom, getRoleRoom, getUserRoom } from "./rooms.ts";
import {
  requestRoomPayloadSchema,
  type ClientEvents,
  type JoinAcknowledgement,
  type ServerEvents,
} from "./schemas.ts";

interface SocketData {
  accessToken: string;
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
  socket.data = { accessToken, expiresAt };
  await socket.join([getUserRoom(user.id), getRoleRoom(user.role)]);
}

async function authoriseReader(
  context: AppContext,
  socket: ClientSocket,
  requestId: string,
): Promise<UserRow> {
  const { user } = await authenticateAccessToken(context, socket.data.accessToken);
  await getReadableRequest(context.database, user, requestId);
  return user;
}

async function leaveRequestRooms(socket: ClientSocket, payload: unknown): Promise<void> {
  const requestId = requestRoomPayloadSchema.safeParse(payload).data?.requestId;
  if (!requestId) return;
  await socket.leave(getRequestRoom(requestId));
  await socket.leave(getRequestStaffRoom(requestId));
}

async function joinRequestRooms(
  context: AppContext,
  socket: ClientSocket,
  payload: unknown,
): Promise<JoinAcknowledgement> {
  const requestId = requestRoomPayloadSchema.safeParse(payload).data?.requestId;
  if (!requestId) return { ok: false };
  try {
    const reader = await authoriseReader(context, socket, requestId);
    await socket.join(getRequestRoom(requestId));
    if (reader.role !== "beneficiary") await socket.join(getRequestStaffRoom(requestId));
    // A reassignment between the first check and the join found no room membership to remove.
    if (reader.role === "advisor") await authoriseReader(context, socket, requestId);
    return { ok: true };
  } catch (error) {
    reportError(context, error);
    await leaveRequestRooms(socket, payload);
    return { ok: false };
  }
}

function handleConnection(context: AppContext, socket: ClientSocket): void {
  const remainingMs = socket.data.expiresAt.getTime() - context.clock.now().getTime();
  const expiryTimer = setTimeout(() => socket.disconnect(true), remainingMs);
  socket.on("disconnect", () => clearTimeout(expiryTimer));

  // Sequential, so a leave cannot overtake its join and a socket uses one pool connection at a time.
  let lastOperation = Promise.resolve();
  socket.on("request:join", (payload, acknowledge) => {
    lastOperation = lastOperation.then(async () => {
      if (socket.disconnected) return;
      const acknowledgement = await joinRequestRooms(context, socket, payload);
      if (typeof acknowledge === "function") acknowledge(acknowledgement);
    });
  });
  socket.on("request:leave", (payload) => {
    lastOperation = lastOperation.then(() => leaveRequestRooms(socket, payload));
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
