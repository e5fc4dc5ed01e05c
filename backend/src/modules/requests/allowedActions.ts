import type { UserRow } from "../../db/tables/users.ts";
import type { RequestState, Role } from "../../domain/enums.ts";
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

export function isActionAllowedInState(action: RequestAction, state: RequestState): boolean {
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
export function getAllowedActions(user: UserRow, state: RequestState): RequestAction[] {
  if (user.deletionRequestedAt) return [];
  return ACTIONS_BY_ROLE[user.role].filter((action) => isActionAllowedInState(action, state));
}
