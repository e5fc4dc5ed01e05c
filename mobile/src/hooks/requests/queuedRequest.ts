import type { Schemas } from "../../api/types";
import type { QueuedWrite } from "../../offline/queuedWrite";

/** The request as the user sees it until the server confirms `write`. */
export function buildQueuedRequest({
  payload,
  createdAt,
}: QueuedWrite<Schemas["CreateRequestBody"]>): Schemas["RequestDetail"] {
  return {
    ...payload,
    contactPhone: payload.contactPhone ?? null,
    notifyOnReply: payload.notifyOnReply ?? false,
    state: "submitted",
    advisorId: null,
    advisorName: null,
    beneficiary: null,
    questionnaireResults: null,
    lastMessage: null,
    unreadCount: 0,
    waitingSince: null,
    // The queue holds these writes back until the request exists.
    allowedActions: ["reply", "edit_photos"],
    events: [],
    photos: [],
    createdAt,
    updatedAt: createdAt,
  };
}

/** Shows an unconfirmed state change. No action is offered until the server lists those of the new state. */
export function applyStateWrites<Request extends Schemas["RequestSummary"]>(
  request: Request,
  writes: QueuedWrite<{ requestId: string; state: Schemas["RequestState"] }>[],
): Request {
  const write = writes.find(
    ({ payload, status }) => payload.requestId === request.id && status !== "refused",
  );
  return write ? { ...request, state: write.payload.state, allowedActions: [] } : request;
}

/** Clears the unread count when an unconfirmed read marker covers the last message. */
export function applyReadMarkers(
  request: Schemas["RequestSummary"],
  writes: QueuedWrite<{ requestId: string; messageId?: string }>[],
): Schemas["RequestSummary"] {
  const isRead = writes.some(
    ({ payload }) =>
      payload.requestId === request.id && payload.messageId === request.lastMessage?.id,
  );
  return isRead ? { ...request, unreadCount: 0 } : request;
}
