import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/connection.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { addMilliseconds, DAY_MS } from "../../domain/calendar.ts";
import type { RequestState } from "../../domain/enums.ts";
import { ApiError, createValidationError } from "../../http/errors.ts";
import { publishRequestChange, publishWorkloadChange } from "../../realtime/publish.ts";
import { removeUserFromRequestRooms } from "../../realtime/rooms.ts";
import { notifyAdvisor } from "../notifications/service.ts";
import { isActiveAdvisor } from "../staff/isActiveAdvisor.ts";
import { findUserById } from "../users/repository.ts";
import { lockReadableRequest } from "./access.ts";
import { isActionAllowedForRole } from "./allowedActions.ts";
import { getRequestDetail } from "./detailService.ts";
import { findRequestIdsResolvedBy, lockRequest, updateRequest } from "./repository.ts";
import type { RequestDetail } from "./schemas.ts";
import { applyTrigger } from "./transitions.ts";

const AUTO_CLOSE_DELAY_MS = 14 * DAY_MS;

/** The other states follow from an assignment or a message. */
const ACTION_BY_TARGET_STATE: Partial<Record<RequestState, "cancel" | "resolve" | "close">> = {
  cancelled: "cancel",
  resolved: "resolve",
  closed: "close",
};

/** Succeeds without an event when the request is already in `state`, so a queued write can be replayed. */
export async function changeRequestState(
  context: AppContext,
  user: UserRow,
  requestId: string,
  state: RequestState,
): Promise<RequestDetail> {
  const change = await runTransaction(context.database, async (transaction) => {
    const request = await lockReadableRequest(transaction, user, requestId);
    const action = ACTION_BY_TARGET_STATE[state];
    if (!action || !isActionAllowedForRole(action, user.role)) {
      throw new ApiError("invalid_transition", `Role ${user.role} cannot set state ${state}.`);
    }
    if (request.state === state) return null;
    return applyTrigger(transaction, request, {
      trigger: action,
      actorId: user.id,
      at: context.clock.now(),
    });
  });
  if (change) publishRequestChange(context, change);
  return getRequestDetail(context, user, requestId);
}

export async function assignRequest(
  context: AppContext,
  coordinator: UserRow,
  requestId: string,
  advisorId: string,
): Promise<RequestDetail> {
  const assignment = await runTransaction(context.database, async (transaction) => {
    const request = await lockReadableRequest(transaction, coordinator, requestId);
    if (!isActiveAdvisor(await findUserById(transaction, advisorId))) {
      throw createValidationError({ advisorId: "must be the id of an active advisor" });
    }
    if (request.advisorId === advisorId) return null;

    await updateRequest(transaction, requestId, { advisorId });
    const change = await applyTrigger(
      transaction,
      { ...request, advisorId },
      { trigger: "assign", actorId: coordinator.id, at: context.clock.now() },
    );
    return { change, previousAdvisorId: request.advisorId };
  });

  if (assignment) {
    const { change, previousAdvisorId } = assignment;
    if (previousAdvisorId) {
      removeUserFromRequestRooms(context, previousAdvisorId, requestId);
      publishWorkloadChange(context);
    }
    publishRequestChange(context, change);
    notifyAdvisor(context, change.request);
  }
  return getRequestDetail(context, coordinator, requestId);
}

export async function closeExpiredRequests(context: AppContext): Promise<void> {
  const now = context.clock.now();
  const cutoff = addMilliseconds(now, -AUTO_CLOSE_DELAY_MS);
  for (const requestId of await findRequestIdsResolvedBy(context.database, cutoff)) {
    const change = await runTransaction(context.database, async (transaction) => {
      // Checked again under the lock: another process or the beneficiary may have acted first.
      const request = await lockRequest(transaction, requestId);
      if (request?.state !== "resolved" || !request.resolvedAt || request.resolvedAt > cutoff)
        return null;
      return applyTrigger(transaction, request, { trigger: "close", actorId: null, at: now });
    });
    if (change) publishRequestChange(context, change);
  }
}
