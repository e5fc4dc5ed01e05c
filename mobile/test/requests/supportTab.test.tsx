import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createRequestWrite } from "../../src/hooks/requests/writes";
import { createQueuedWrite } from "../../src/offline/writeDefinition";
import { addUser } from "../support/api/auth";
import { addMessage, addRequest, requestsState } from "../support/api/requests";
import { clearOverrides, getRequests, refuseRoute, setOnline } from "../support/api/server";
import { waitForEmptyQueue, waitForIdleQueries } from "../support/conditions";
import { emitRequestsChanged, getConnectedSockets, socketState } from "../support/fakeSocket";
import { getSession, pressControl, renderApp, restartApp, typeText } from "../support/renderApp";
import {
  addAssignedRequest,
  openSupportTab,
  openThread,
  renderSupportTab,
  selectMenuItem,
  sendMessage,
} from "./scenario";

const DESCRIPTION = "My landlord has asked us to leave.";

function enqueueRequest() {
  const payload = {
    id: "queued-id",
    theme: "stability",
    description: DESCRIPTION,
    contactChannel: "in_app",
  };
  return getSession().queue.enqueueWrite(createQueuedWrite(createRequestWrite, payload));
}

function waitForSocketCount(expectedCount) {
  return waitFor(() => expect(getConnectedSockets()).toHaveLength(expectedCount));
}

describe("request list", () => {
  it("shows the state, unread count and last message", async () => {
    addMessage(addAssignedRequest({ state: "in_progress", unreadCount: 2 }), { body: "Hello" });
    await renderSupportTab();
    const name = /^Stability, In progress, 2 unread messages, .+, Paul: Hello$/;
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  it("counts only open requests towards the limit", async () => {
    for (const state of ["submitted", "in_progress", "resolved", "closed"]) addRequest({ state });
    await renderSupportTab();
    expect(await screen.findByText("2 of 3 open")).toBeOnTheScreen();
  });

  it("reveals ended requests of every page on demand", async () => {
    for (let index = 0; index < 22; index += 1)
      addRequest({ state: "closed", description: `Request ${index}` });
    await renderSupportTab();
    await pressControl("Show earlier requests (19)");
    expect(await screen.findByText("Request 21")).toBeOnTheScreen();
  });

  it("loads on retry after a server error", async () => {
    refuseRoute("GET /requests", 503, "service_unavailable");
    await renderSupportTab();
    await screen.findByText("This did not load");
    await waitForIdleQueries();
    clearOverrides();
    await pressControl("Try again");
    expect(await screen.findByText("No requests yet")).toBeOnTheScreen();
  });

  it("reports a failed refresh above the cached requests", async () => {
    addAssignedRequest();
    await renderSupportTab();
    await waitForSocketCount(1);
    await waitForIdleQueries();
    refuseRoute("GET /requests", 503, "service_unavailable");
    emitRequestsChanged();
    expect(await screen.findByText(/not available right now/)).toBeOnTheScreen();
  });

  it("links to an unsent draft", async () => {
    await renderSupportTab();
    await pressControl("New request");
    await typeText("Tell us what is happening", DESCRIPTION);
    await pressControl("Close");
    await pressControl(/Continue my draft/);
    expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
  });

  it("disables New request for a read-only account", async () => {
    await renderSupportTab({ deletionRequestedAt: "2027-01-05T09:00:00.000Z" });
    expect(await screen.findByRole("button", { name: "New request" })).toBeDisabled();
  });
});

describe("emergency numbers", () => {
  it("closes the sheet, which would hide the toast of a device that cannot call", async () => {
    jest.spyOn(Linking, "openURL").mockRejectedValueOnce(new Error("No dialler."));
    await renderSupportTab();
    await pressControl(/See emergency numbers/);
    await pressControl("Police, 117");
    await screen.findByText(/cannot .*call.+117/);
    expect(screen.queryByRole("button", { name: "Police, 117" })).not.toBeOnTheScreen();
  });
});

describe("queued request", () => {
  async function queueRequestOffline() {
    await renderSupportTab();
    await screen.findByText("No requests yet");
    setOnline(false);
    await enqueueRequest();
    await screen.findByRole("button", { name: /^Stability, Pending/ });
  }

  it("turns from pending to submitted on reconnect", async () => {
    await queueRequestOffline();
    setOnline(true);
    expect(await screen.findByRole("button", { name: /^Stability, Submitted/ })).toBeOnTheScreen();
  });

  it("is sent before a message written in it", async () => {
    await queueRequestOffline();
    await openThread();
    await sendMessage("It is urgent.");
    setOnline(true);
    await waitForEmptyQueue();
    expect(requestsState.requests).toMatchObject([{ lastMessage: { body: "It is urgent." } }]);
  });

  it("can be deleted before it is sent", async () => {
    await queueRequestOffline();
    await openThread();
    await selectMenuItem("Delete this request");
    await pressControl("Delete");
    expect(await screen.findByText("No requests yet")).toBeOnTheScreen();
    expect(getSession().queue.getWrites()).toEqual([]);
  });

  it("opens in the form once refused", async () => {
    refuseRoute("POST /requests", 409, "request_limit");
    await renderSupportTab();
    await enqueueRequest();
    await pressControl(/^Stability, Draft/);
    expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
  });
});

describe("offline, before Support was ever opened", () => {
  async function restartOfflineAfter(route) {
    const adapters = await renderApp({ user: addUser() });
    await waitFor(() => expect(getRequests(route)).not.toEqual([]));
    await waitForIdleQueries();
    setOnline(false);
    await restartApp(adapters);
  }

  it("dials an emergency number", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await restartOfflineAfter("GET /config");
    await openSupportTab();
    await pressControl(/See emergency numbers/);
    await pressControl("Police, 117");
    expect(openUrl).toHaveBeenLastCalledWith("tel:117");
  });

  it("shows the messages of a thread", async () => {
    const request = addAssignedRequest();
    addMessage(request, { body: "Come on Monday." });
    await restartOfflineAfter(`GET /requests/${request.id}/messages`);
    await openThread();
    expect(await screen.findByText("Come on Monday.")).toBeOnTheScreen();
  });

  it("clears the tab badge once the thread is read", async () => {
    const request = addAssignedRequest({ unreadCount: 1 });
    addMessage(request);
    await restartOfflineAfter(`GET /requests/${request.id}/messages`);
    await screen.findByRole("tab", { name: "Support, 1 waiting" });
    await openThread();
    await pressControl("Back");
    expect(await screen.findByLabelText("Support")).toBeOnTheScreen();
  });
});

describe("socket", () => {
  afterEach(() => focusManager.setFocused(undefined));

  it("updates the tab badge on a user-room event", async () => {
    const request = addAssignedRequest();
    await renderApp({ user: addUser() });
    await waitForSocketCount(1);
    await waitForIdleQueries();
    request.unreadCount = 1;
    emitRequestsChanged(request.id);
    expect(await screen.findByRole("tab", { name: "Support, 1 waiting" })).toBeOnTheScreen();
  });

  it("is not opened for a beneficiary without an active request", async () => {
    addRequest({ state: "closed" });
    await renderSupportTab();
    await screen.findByText("Closed");
    await waitForIdleQueries();
    expect(socketState.sockets).toEqual([]);
  });

  it("is opened once the first request is sent", async () => {
    await renderSupportTab();
    await enqueueRequest();
    await waitForSocketCount(1);
    expect(socketState.sockets).toHaveLength(1);
  });

  async function connectAndSuspend() {
    addRequest();
    await renderApp({ user: addUser() });
    await waitForSocketCount(1);
    act(() => focusManager.setFocused(false));
  }

  it("is closed in the background", async () => {
    await connectAndSuspend();
    expect(getConnectedSockets()).toEqual([]);
  });

  it("is reopened in the foreground", async () => {
    await connectAndSuspend();
    act(() => focusManager.setFocused(true));
    await waitFor(() => expect(getConnectedSockets()).toHaveLength(1));
  });
});
