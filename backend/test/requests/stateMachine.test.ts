import { expect, it } from "vitest";
import { buildUser } from "../../dev/factories.ts";
import { buildRequest } from "../../dev/requestFactories.ts";
import { REQUEST_STATES } from "../../src/domain/enums.ts";
import { getAllowedActions } from "../../src/modules/requests/allowedActions.ts";
import { getNextRequestState } from "../../src/modules/requests/stateMachine.ts";

function listActions(userOverrides, requestOverrides) {
  const user = buildUser(new Date(), userOverrides);
  return getAllowedActions(user, buildRequest(new Date(), user.id, requestOverrides));
}

// Columns: submitted, assigned, in_progress, resolved, closed, cancelled.
it.each([
  ["assign", ["assigned", "assigned", "in_progress", "resolved", null, null]],
  ["cancel", ["cancelled", "cancelled", null, null, null, null]],
  ["advisor_reply", [null, "in_progress", "in_progress", "resolved", null, null]],
  ["beneficiary_message", ["submitted", "assigned", "in_progress", "in_progress", null, null]],
  ["resolve", [null, null, "resolved", null, null, null]],
  ["close", [null, null, null, "closed", null, null]],
  ["erase_account", ["closed", "closed", "closed", null, null, null]],
])("maps each state to its successor for trigger %s", (trigger, expectedStates) => {
  expect(REQUEST_STATES.map((state) => getNextRequestState(state, trigger))).toEqual(
    expectedStates,
  );
});

it.each([
  ["beneficiary", "assigned", ["reply", "edit_photos", "cancel"]],
  ["beneficiary", "in_progress", ["reply", "edit_photos"]],
  ["beneficiary", "resolved", ["reply", "close"]],
  ["beneficiary", "cancelled", []],
  ["advisor", "assigned", ["reply", "record_call", "add_note"]],
  ["advisor", "in_progress", ["reply", "record_call", "add_note", "resolve"]],
  ["advisor", "closed", []],
  ["coordinator", "submitted", ["add_note", "assign"]],
  ["coordinator", "closed", []],
])("allows role %s in state %s the actions %j", (role, state, expectedActions) => {
  expect(listActions({ role }, { state })).toEqual(expectedActions);
});

it("allows a read-only account no action", () => {
  expect(listActions({ deletionRequestedAt: new Date() }, { state: "assigned" })).toEqual([]);
});

it("allows no action on the resolved request of an erased account", () => {
  expect(listActions({ role: "advisor" }, { state: "resolved", userId: null })).toEqual([]);
});
