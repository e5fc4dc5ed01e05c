import type { AppContext } from "../context.ts";
import type { SupportRequestRow } from "../db/tables/requests.ts";
import type { RequestMessage } from "../modules/requests/schemas.ts";
import type { RequestChange } from "../modules/requests/transitions.ts";
import { getAllThreadRooms, getRoleRoom, getStaffThreadRooms, getUserRoom } from "./rooms.ts";

// Call these after the transaction commits. A broadcast waits for no answer from Redis, unlike
// `fetchSockets`, so an outage cannot delay the write.

/** The rooms of the staff whose lists hold the request. */
function getStaffListRooms({ advisorId }: SupportRequestRow): string[] {
  return [getRoleRoom("coordinator"), ...(advisorId ? [getUserRoom(advisorId)] : [])];
}

/** Tells all staff that assignments or unassigned counts changed, without naming a request. */
export function publishWorkloadChange({ socketServer }: AppContext): void {
  socketServer
    .to([getRoleRoom("advisor"), getRoleRoom("coordinator")])
    .emit("requests:changed", { requestId: null });
}

export function publishRequestChange(
  { socketServer }: AppContext,
  { request, event }: RequestChange,
): void {
  const requestId = request.id;
  if (event) {
    socketServer
      .to(getAllThreadRooms(request))
      .emit("request:state", { requestId, state: event.toState, event });
  }
  const listRooms = [
    ...getStaffListRooms(request),
    ...(request.userId ? [getUserRoom(request.userId)] : []),
  ];
  socketServer.to(listRooms).emit("requests:changed", { requestId });

  const hasUnassignedCountChanged =
    event?.fromState === "submitted" || event?.toState === "submitted";
  if (hasUnassignedCountChanged) {
    socketServer
      .to(getRoleRoom("advisor"))
      .except(listRooms)
      .emit("requests:changed", { requestId: null });
  }
}

export function publishMessage(
  context: AppContext,
  message: RequestMessage,
  change: RequestChange,
): void {
  context.socketServer.to(getAllThreadRooms(change.request)).emit("message:new", message);
  publishRequestChange(context, change);
}

export function publishInternalNote(
  { socketServer }: AppContext,
  note: RequestMessage,
  request: SupportRequestRow,
): void {
  socketServer.to(getStaffThreadRooms(request)).emit("message:new", note);
  socketServer.to(getStaffListRooms(request)).emit("requests:changed", { requestId: request.id });
}
