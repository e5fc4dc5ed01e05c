import type { RequestState } from "../../domain/enums.ts";

/** The states that count towards `LIMITS.maxOpenRequests`. */
export const OPEN_STATES: RequestState[] = ["submitted", "assigned", "in_progress"];

/** The non-terminal states. */
export const ACTIVE_STATES: RequestState[] = [...OPEN_STATES, "resolved"];

export type RequestTrigger =
  | "assign"
  | "cancel"
  | "advisor_reply"
  | "beneficiary_message"
  | "resolve"
  | "close"
  | "erase_account";

/** A state that maps to itself accepts the trigger without changing. */
const TRANSITIONS: Record<RequestTrigger, Partial<Record<RequestState, RequestState>>> = {
  assign: {
    submitted: "assigned",
    assigned: "assigned",
    in_progress: "in_progress",
    resolved: "resolved",
  },
  cancel: { submitted: "cancelled", assigned: "cancelled" },
  advisor_reply: { assigned: "in_progress", in_progress: "in_progress", resolved: "resolved" },
  beneficiary_message: {
    submitted: "submitted",
    assigned: "assigned",
    in_progress: "in_progress",
    resolved: "in_progress",
  },
  resolve: { in_progress: "resolved" },
  close: { resolved: "closed" },
  erase_account: { submitted: "closed", assigned: "closed", in_progress: "closed" },
};

/** Returns null when `state` does not accept `trigger`. */
export function getNextRequestState(
  state: RequestState,
  trigger: RequestTrigger,
): RequestState | null {
  return TRANSITIONS[trigger][state] ?? null;
}

export function isOpenState(state: RequestState): boolean {
  return OPEN_STATES.includes(state);
}
