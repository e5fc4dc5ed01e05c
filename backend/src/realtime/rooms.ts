import type { AppContext } from "../context.ts";
import type { SupportRequestRow } from "../db/tables/requests.ts";
import type { UserRow } from "../db/tables/users.ts";
import type { Role } from "../domain/enums.ts";

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getRoleRoom(role: Role): string {
  return `role:${role}`;
}

function getOwnerRoom(requestId: string): string {
  return `request:${requestId}`;
}

function getAdvisorRoom(requestId: string, advisorId: string): string {
  return `request:${requestId}:advisor:${advisorId}`;
}

function getCoordinatorRoom(requestId: string): string {
  return `request:${requestId}:coordinators`;
}

/** The room in which `reader` receives the events of a request's thread. */
export function getThreadRoom(requestId: string, reader: Pick<UserRow, "id" | "role">): string {
  switch (reader.role) {
    case "beneficiary":
      return getOwnerRoom(requestId);
    case "advisor":
      return getAdvisorRoom(requestId, reader.id);
    case "coordinator":
      return getCoordinatorRoom(requestId);
  }
}

/** Follows the current `advisorId`, so a reassignment ends delivery on every process, even without Redis. */
export function getStaffThreadRooms({ id, advisorId }: SupportRequestRow): string[] {
  return [getCoordinatorRoom(id), ...(advisorId ? [getAdvisorRoom(id, advisorId)] : [])];
}

export function getAllThreadRooms(request: SupportRequestRow): string[] {
  return [getOwnerRoom(request.id), ...getStaffThreadRooms(request)];
}

export function disconnectUserSockets({ socketServer }: AppContext, userId: string): void {
  const userSockets = socketServer.in(getUserRoom(userId));
  // Without `local`, the Redis adapter acts on this process's sockets only when Redis echoes the call.
  userSockets.local.disconnectSockets(true);
  userSockets.disconnectSockets(true);
}
