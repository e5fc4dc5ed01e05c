import { screen, waitFor } from "@testing-library/react-native";
import { addUser } from "../support/api/auth";
import { addRequest, setRequestState } from "../support/api/requests";
import { waitForIdleQueries } from "../support/conditions";
import { emitToRequestRoom, getConnectedSockets } from "../support/fakeSocket";
import { pressControl, renderApp, typeText } from "../support/renderApp";

export function addAssignedRequest(overrides = {}) {
  return addRequest({
    state: "assigned",
    advisorId: "advisor-id",
    advisorName: "Paul Etoundi",
    ...overrides,
  });
}

export function openSupportTab() {
  return pressControl(/^Support/, "tab");
}

export async function openThread() {
  await openSupportTab();
  await pressControl(/^Stability, (Pending|Submitted|Assigned|In progress|Resolved|Closed)/);
  await screen.findByLabelText("Messages");
}

export async function renderSupportTab(userOverrides = {}) {
  const adapters = await renderApp({ user: addUser(userOverrides) });
  await openSupportTab();
  return adapters;
}

export async function renderThread(userOverrides = {}) {
  const adapters = await renderApp({ user: addUser(userOverrides) });
  await openThread();
  return adapters;
}

export async function sendMessage(text) {
  await typeText("Message", text);
  await pressControl("Send");
}

export async function selectMenuItem(label) {
  await pressControl("Request options");
  await pressControl(label);
}

export function waitForRoomJoin(request) {
  return waitFor(() => expect(getConnectedSockets()[0]?.joinedRequestIds).toContain(request.id));
}

export async function renderLiveThread() {
  const request = addAssignedRequest();
  await renderThread();
  await waitForRoomJoin(request);
  await waitForIdleQueries();
  return request;
}

export function emitStateChange(request, state) {
  const event = setRequestState(request, state);
  emitToRequestRoom("request:state", { requestId: request.id, state, event });
}
