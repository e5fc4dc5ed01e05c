import type { AppContext } from "../context.ts";
import type { Role } from "../domain/enums.ts";

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getRoleRoom(role: Role): string {
  return `role:${role}`;
}

export function getRequestRoom(requestId: string): string {
  return `request:${requestId}`;
}

/** The room that receives a request's internal notes. */
export function getRequestStaffRoom(requestId: string): string {
  return `request:${requestId}:staff`;
}

// The Redis adapter applies these operations, even to this process's sockets, only when Redis
// echoes them. Each therefore runs with `local` first, which also works while Redis is down.

export function disconnectUserSockets({ socketServer }: AppContext, userId: string): void {
  const userSockets = socketServer.in(getUserRoom(userId));
  userSockets.local.disconnectSockets(true);
  userSockets.disconnectSockets(true);
}

export function removeUserFromRequestRooms(
  { socketServer }: AppContext,
  userId: string,
  requestId: string,
): void {
  const userSockets = socketServer.in(getUserRoom(userId));
  const rooms = [getRequestRoom(requestId), getRequestStaffRoom(requestId)];
  userSockets.local.socketsLeave(rooms);
  userSockets.socketsLeave(rooms);
}
