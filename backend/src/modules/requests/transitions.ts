import { randomUUID } from "node:crypto";
import type { Transaction } from "../../db/connection.ts";
import type { RequestEventRow, SupportRequestRow } from "../../db/tables/requests.ts";
import type { RequestState } from "../../domain/enums.ts";
import { LIMITS } from "../../domain/limits.ts";
import { ApiError } from "../../http/errors.ts";
import { insertEvent } from "./eventRepository.ts";
import { findOpenRequests, updateRequest } from "./repository.ts";
import { getNextRequestState, isOpenState, type RequestTrigger } from "./stateMachine.ts";

/** Pass it to `publishRequestChange` after the transaction commits. */
export interface RequestChange {
  request: SupportRequestRow;
  /** Null when the state did not change. */
  event: RequestEventRow | null;
}

interface TriggerOccurrence {
  trigger: RequestTrigger;
  actorId: string | null;
  at: Date;
  /** Generated when absent. */
  eventId?: string;
}

/** The caller must hold the lock on the user's row. */
export async function assertBelowOpenRequestLimit(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const openRequests = await findOpenRequests(transaction, userId);
  if (openRequests.length >= LIMITS.maxOpenRequests) {
    throw new ApiError(
      "request_limit",
      `A beneficiary may have at most ${LIMITS.maxOpenRequests} open requests.`,
    );
  }
}

function computeWaitingSince(
  request: SupportRequestRow,
  nextState: RequestState,
  { trigger, at }: TriggerOccurrence,
): Date | null {
  if (trigger === "advisor_reply" || !isOpenState(nextState)) return null;
  if (trigger === "beneficiary_message") return request.waitingSince ?? at;
  return request.waitingSince;
}

/** Updates the locked `request` and records the event of a state change. Throws `invalid_transition`. */
export async function applyTrigger(
  transaction: Transaction,
  request: SupportRequestRow,
  occurrence: TriggerOccurrence,
): Promise<RequestChange> {
  const { trigger, actorId, at, eventId = randomUUID() } = occurrence;
  const fromState = request.state;
  const toState = getNextRequestState(fromState, trigger);
  if (!toState)
    throw new ApiError(
      "invalid_transition",
      `State ${fromState} does not accept trigger ${trigger}.`,
    );

  const isReopened = !isOpenState(fromState) && isOpenState(toState);
  if (isReopened && request.userId) await assertBelowOpenRequestLimit(transaction, request.userId);

  const changes = {
    state: toState,
    updatedAt: at,
    waitingSince: computeWaitingSince(request, toState, occurrence),
    resolvedAt: trigger === "resolve" ? at : request.resolvedAt,
  };
  await updateRequest(transaction, request.id, changes);

  const event =
    toState === fromState
      ? null
      : { id: eventId, requestId: request.id, fromState, toState, actorId, at };
  if (event) await insertEvent(transaction, event);
  return { request: { ...request, ...changes }, event };
}

/** For the erasure of an account. The caller must hold the lock on the user's row. */
export async function closeOpenRequests(
  transaction: Transaction,
  userId: string,
  at: Date,
): Promise<RequestChange[]> {
  const changes: RequestChange[] = [];
  for (const request of await findOpenRequests(transaction, userId)) {
    changes.push(
      await applyTrigger(transaction, request, { trigger: "erase_account", actorId: null, at }),
    );
  }
  return changes;
}
