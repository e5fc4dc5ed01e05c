import type { AppContext } from "../../context.ts";
import { runTransaction, type Transaction } from "../../db/connection.ts";
import type { UserRow } from "../../db/tables/users.ts";
import type { RequestState } from "../../domain/enums.ts";
import { ApiError } from "../../http/errors.ts";
import { publishRequestChange } from "../../realtime/publish.ts";
import { lockReadableRequest } from "./access.ts";
import { isActionAllowedForRole } from "./allowedActions.ts";
import { getRequestDetail } from "./detailService.ts";
import { findEvent } from "./eventRepository.ts";
import type { ChangeStateBody, RequestDetail } from "./schemas.ts";
import { applyTrigger } from "./transitions.ts";

/** The other states follow from an assignment or a message. */
const ACTION_BY_TARGET_STATE: Partial<Record<RequestState, "cancel" | "resolve" | "close">> = {
  cancelled: "cancel",
  resolved: "resolve",
  closed: "close",
};

/** Throws `not_found` when `eventId` belongs to another request. */
async function isEventStored(
  transaction: Transaction,
  requestId: string,
  eventId: string,
): Promise<boolean> {
  const event = await findEvent(transaction, eventId);
  if (event && event.requestId !== requestId)
    throw new ApiError("not_found", "No event with this id is available to the caller.");
  return event !== undefined;
}

/** Changes nothing when the request is already in `state`, or when the event `id` is already stored. */
export async function changeRequestState(
  context: AppContext,
  user: UserRow,
  requestId: string,
  { id: eventId, state }: ChangeStateBody,
): Promise<RequestDetail> {
  const change = await runTransaction(context.database, async (transaction) => {
    const request = await lockReadableRequest(transaction, user, requestId);
    const action = ACTION_BY_TARGET_STATE[state];
    if (!action || !isActionAllowedForRole(action, user.role)) {
      throw new ApiError("invalid_transition", `Role ${user.role} cannot set state ${state}.`);
    }
    if (request.state === state) return null;
    if (eventId && (await isEventStored(transaction, requestId, eventId))) return null;
    return applyTrigger(transaction, request, {
      trigger: action,
      actorId: user.id,
      at: context.clock.now(),
      eventId,
    });
  });
  if (change) publishRequestChange(context, change);
  return getRequestDetail(context, user, requestId);
}
