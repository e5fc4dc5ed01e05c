import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { sendMessage } from "../requests/scenario";
import { addUser } from "../support/api/auth";
import { addMessage, addRequest, buildBeneficiary } from "../support/api/requests";
import {
  clearOverrides,
  dropResponses,
  getRequests,
  refuseRoute,
  setOnline,
} from "../support/api/server";
import { staffState } from "../support/api/staff";
import { waitForIdleQueries } from "../support/conditions";
import { emitRequestsChanged, getConnectedSockets, socketState } from "../support/fakeSocket";
import { pressControl, renderApp } from "../support/renderApp";

const MINUTE_MS = 60_000;

function addInboxRequest(fullName, overrides = {}) {
  return addRequest({
    state: "assigned",
    beneficiary: buildBeneficiary({ fullName }),
    ...overrides,
  });
}

async function openInbox(user = addUser({ role: "advisor" })) {
  await renderApp({ user });
  await waitFor(() => expect(getConnectedSockets()).toHaveLength(1));
}

describe("a request's card", () => {
  it.each([
    [0, "1 min"],
    [200, "3 hours"],
    [3000, "2 days"],
  ])("shows a wait of %i minutes as %s", async (minutes, expectedText) => {
    addInboxRequest("Blaise Tchoupo", {
      waitingSince: new Date(Date.now() - minutes * MINUTE_MS).toISOString(),
    });
    await openInbox();
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("marks the advisor's own last message", async () => {
    const advisor = addUser({ role: "advisor" });
    addMessage(
      addInboxRequest("Grace Fon", { advisorId: advisor.id, advisorName: "Paul Etoundi" }),
      { body: "See you on Monday." },
    );
    await openInbox(advisor);
    expect(await screen.findByText("You: See you on Monday.")).toBeOnTheScreen();
  });

  it("names the advisor for a coordinator", async () => {
    addInboxRequest("Grace Fon", { advisorName: "Paul Etoundi" });
    await openInbox(addUser({ role: "coordinator" }));
    expect(await screen.findByText("With Paul Etoundi")).toBeOnTheScreen();
  });

  it("shows a reply written offline as pending", async () => {
    addInboxRequest("Grace Fon");
    await openInbox();
    await pressControl(/^Grace Fon/);
    await screen.findByLabelText("Message");
    setOnline(false);
    await sendMessage("See you on Monday.");
    await pressControl("Back");
    expect(await screen.findByRole("button", { name: /^Grace Fon, Pending/ })).toBeOnTheScreen();
  });

  it("has no unread count while the read marker is unconfirmed", async () => {
    const request = addInboxRequest("Grace Fon", { unreadCount: 1 });
    dropResponses("PUT /requests/:id/read-marker");
    await openInbox();
    await pressControl(/^Grace Fon.*1 unread message/);
    await waitFor(() => expect(request.unreadCount).toBe(0));
    await pressControl("Back");
    const card = await screen.findByRole("button", { name: /^Grace Fon/ });
    expect(card).not.toHaveAccessibleName(/unread/);
  });

  it("has no name once the account is erased", async () => {
    addRequest({ beneficiary: null, description: "" });
    await openInbox();
    expect(await screen.findByText("Deleted account")).toBeOnTheScreen();
  });

  it("does not open a copy cached before the erasure", async () => {
    const request = addInboxRequest("Grace Fon");
    await openInbox();
    await pressControl(/^Grace Fon/);
    await screen.findByLabelText("Message");
    await pressControl("Back");
    Object.assign(request, { beneficiary: null, description: "" });
    emitRequestsChanged(request.id);
    await screen.findByText("Deleted account");
    setOnline(false);
    await pressControl(/^Deleted account/);
    await screen.findByRole("button", { name: "Back" });
    expect(screen.queryByText("Grace Fon")).not.toBeOnTheScreen();
  });
});

describe("filters", () => {
  it("narrow the list to a state", async () => {
    addInboxRequest("Blaise Tchoupo");
    addInboxRequest("Grace Fon", { state: "resolved" });
    await openInbox();
    await pressControl("Resolved", "radio");
    await screen.findByText("Grace Fon");
    expect(screen.queryByText("Blaise Tchoupo")).toBeNull();
  });

  it("narrow the list to a theme", async () => {
    addInboxRequest("Blaise Tchoupo", { theme: "wellbeing" });
    addInboxRequest("Grace Fon", { theme: "soft_skills" });
    await openInbox();
    await pressControl("Filter by theme");
    await pressControl("Soft skills", "radio");
    await screen.findByText("Remove the filter");
    await screen.findByText("Grace Fon");
    expect(screen.queryByText("Blaise Tchoupo")).toBeNull();
  });

  it("can be reset from an empty result", async () => {
    addInboxRequest("Blaise Tchoupo");
    await openInbox();
    await pressControl("Closed", "radio");
    await pressControl("See open requests");
    expect(await screen.findByText("Blaise Tchoupo")).toBeOnTheScreen();
  });
});

describe("counts", () => {
  it("appear in the state filters", async () => {
    staffState.counts.byState.in_progress = 2;
    await openInbox();
    expect(await screen.findByRole("radio", { name: "In progress 2" })).toBeOnTheScreen();
  });

  it("put the waiting requests on the tab", async () => {
    staffState.counts.waitingCount = 2;
    await openInbox();
    expect(await screen.findByRole("tab", { name: "Inbox, 2 waiting" })).toBeOnTheScreen();
  });

  it("keep the total of waiting requests in the header under a theme filter", async () => {
    staffState.counts.waitingCount = 2;
    await openInbox();
    await screen.findByText("2 requests are waiting for your reply");
    await waitForIdleQueries();
    staffState.counts.waitingCount = 0;
    await pressControl("Filter by theme");
    await pressControl("Soft skills", "radio");
    await screen.findByText("No requests here");
    await waitForIdleQueries();
    expect(screen.getByText("2 requests are waiting for your reply")).toBeOnTheScreen();
  });

  it("tell an advisor of unassigned requests in their themes", async () => {
    staffState.counts.unassignedCount = 4;
    await openInbox();
    expect(await screen.findByText(/^4 requests in your themes/)).toBeOnTheScreen();
  });
});

describe("the list", () => {
  it("shows a new request when the socket reports a change", async () => {
    await openInbox();
    await screen.findByText("No open requests");
    emitRequestsChanged(addInboxRequest("Blaise Tchoupo").id);
    expect(await screen.findByText("Blaise Tchoupo")).toBeOnTheScreen();
  });

  it("polls when the network blocks the socket", async () => {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
    });
    socketState.isReachable = false;
    await renderApp({ user: addUser({ role: "advisor" }) });
    await screen.findByText("No open requests");
    addInboxRequest("Blaise Tchoupo");
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await screen.findByText("Blaise Tchoupo")).toBeOnTheScreen();
  });

  it("fetches the next page at its end", async () => {
    const requests = Array.from({ length: 21 }, (_, index) => addInboxRequest(`Person ${index}`));
    await openInbox();
    fireEvent(await screen.findByText("Person 0"), "endReached");
    await waitFor(() =>
      expect(getRequests("GET /requests").at(-1).query.cursor).toBe(requests[19].id),
    );
  });

  it("loads on retry after a failure", async () => {
    addInboxRequest("Blaise Tchoupo");
    refuseRoute("GET /requests", 503, "service_unavailable");
    await openInbox();
    await screen.findByText("This did not load");
    clearOverrides();
    await pressControl("Try again");
    expect(await screen.findByText("Blaise Tchoupo")).toBeOnTheScreen();
  });

  it("keeps its rows and reports a failed refresh", async () => {
    addInboxRequest("Blaise Tchoupo");
    await openInbox();
    await screen.findByText("Blaise Tchoupo");
    refuseRoute("GET /requests", 503, "service_unavailable");
    emitRequestsChanged();
    await screen.findByText(/not available right now/);
    expect(screen.getByText("Blaise Tchoupo")).toBeOnTheScreen();
  });

  it("shows the time of its data offline", async () => {
    addInboxRequest("Blaise Tchoupo");
    await openInbox();
    await screen.findByText("Blaise Tchoupo");
    setOnline(false);
    expect(await screen.findByText(/You are offline. Last updated/)).toBeOnTheScreen();
  });
});
