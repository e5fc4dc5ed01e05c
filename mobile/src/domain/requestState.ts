import type { Schemas } from "../api/types";

/** An open request counts towards `LIMITS.maxOpenRequests`. */
export function isRequestOpen({ state }: { state: Schemas["RequestState"] }): boolean {
  return state === "submitted" || state === "assigned" || state === "in_progress";
}

/** An active request can still receive a message or change state. */
export function isRequestActive({ state }: { state: Schemas["RequestState"] }): boolean {
  return state !== "closed" && state !== "cancelled";
}
