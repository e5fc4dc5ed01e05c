import type { SupportRequestRow } from "../../db/tables/requests.ts";
import type { UserRow } from "../../db/tables/users.ts";
import type { Role } from "../../domain/enums.ts";
import type { RequestAction } from "./schemas.ts";
import { ACTIVE_STATES, getNextRequestState, isOpenState } from "./stateMachine.ts";

const ACTIONS_BY_ROLE: Record<Role, RequestAction[]> = {
  beneficiary: ["reply", "edit_photos", "cancel", "close"],
  advisor: ["reply", "record_call", "add_note", "resolve"],
  coordinator: ["add_note", "assign"],
};

export function isActionAllowedForRole(action: RequestAction, role: Role): boolean {
  return ACTIONS_BY_ROLE[role].includes(action);
}

export function isActionAllowedOnRequest(
  action: RequestAction,
  { state, userId }: SupportRequestRow,
): boolean {
  // A resolved request stays active after its owner's erasure, and new text could identify them again.
  if (userId === null) return false;
  switch (action) {
    case "reply":
    case "add_note":
      return ACTIVE_STATES.includes(state);
    case "edit_photos":
    case "record_call":
      return isOpenState(state);
    default:
      return getNextRequestState(state, action) !== null;
  }
}

/** `user` must have read access to the request. */
export function getAllowedActions(user: UserRow, request: SupportRequestRow): RequestAction[] {
  if (user.deletionRequestedAt) return [];
  return ACTIONS_BY_ROLE[user.role].filter((action) => isActionAllowedOnRequest(action, request));
}
