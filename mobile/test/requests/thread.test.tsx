import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { addMessage, requestsState } from "../support/api/requests";
import { getRequests, refuseRoute, setOnline } from "../support/api/server";
import { waitForEmptyQueue, waitForIdleQueries } from "../support/conditions";
import {
  disconnectSockets,
  emitToRequestRoom,
  getConnectedSockets,
  socketState,
} from "../support/fakeSocket";
import { pressControl, restartApp, typeText } from "../support/renderApp";
import {
  addAssignedRequest,
  emitStateChange,
  openThread,
  renderLiveThread,
  renderThread,
  sendMessage,
} from "./scenario";

describe("reading", () => {
  it("shows one separator for each day", async () => {
    const request = addAssignedRequest();
    addMessage(request, { body: "First", createdAt: "2025-12-10T12:00:00.000Z" });
    addMessage(request, { body: "Second", createdAt: "2025-12-10T12:05:00.000Z" });
    await renderThread();
    await screen.findByText("First");
    expect(screen.getAllByRole("heading", { name: /December 2025/ })).toHaveLength(2);
  });

  it("requests the older page at the top of the thread", async () => {
    const request = addAssignedRequest();
    const messages = Array.from({ length: 25 }, () => addMessage(request));
    await renderThread();
    await screen.findAllByText(messages[0].body);
    fireEvent(screen.getByLabelText("Messages"), "endReached");
    await waitFor(() =>
      expect(getRequests(`GET /requests/${request.id}/messages`)).toContainEqual(
        expect.objectContaining({ query: { cursor: messages[5].id } }),
      ),
    );
  });

  it("marks the newest message as read", async () => {
    const request = addAssignedRequest({ unreadCount: 1 });
    const message = addMessage(request);
    await renderThread();
    await waitFor(() =>
      expect(getRequests(`PUT /requests/${request.id}/read-marker`)).toMatchObject([
        { body: { messageId: message.id } },
      ]),
    );
  });

  it("sends no read marker for a read-only account", async () => {
    const request = addAssignedRequest({ unreadCount: 1 });
    addMessage(request);
    await renderThread({ deletionRequestedAt: "2027-01-05T09:00:00.000Z" });
    await waitForIdleQueries();
    await waitForEmptyQueue();
    expect(getRequests(`PUT /requests/${request.id}/read-marker`)).toEqual([]);
  });

  it("says when the messages did not load", async () => {
    addMessage(addAssignedRequest());
    refuseRoute("GET /requests/:id/messages", 503, "service_unavailable");
    await renderThread();
    expect(await screen.findByText("Some messages did not load.")).toBeOnTheScreen();
  });

  it.each([
    [{ notifyOnReply: false }, /Come back here/],
    [{ notifyOnReply: true }, /We will tell you/],
    [{ contactChannel: "sms" }, /We will tell you/],
  ])("explains how the first reply is announced for %j", async (overrides, expectedText) => {
    addAssignedRequest(overrides);
    await renderThread();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("names a previous advisor above their message", async () => {
    addMessage(addAssignedRequest(), { authorId: "previous-id", authorName: "Clarisse Mballa" });
    await renderThread();
    expect(await screen.findByText("Clarisse Mballa")).toBeOnTheScreen();
  });
});

describe("live updates", () => {
  it("shows a message from the socket", async () => {
    const request = await renderLiveThread();
    emitToRequestRoom("message:new", addMessage(request, { body: "I found a room." }));
    expect(await screen.findByText("I found a room.")).toBeOnTheScreen();
  });

  it("moves the timeline on a state event", async () => {
    const request = await renderLiveThread();
    emitStateChange(request, "in_progress");
    expect(await screen.findByLabelText(/^State: In progress/)).toBeOnTheScreen();
  });

  it("drops the transitions of the previous state on a state event", async () => {
    const request = await renderLiveThread();
    emitStateChange(request, "in_progress");
    await screen.findByLabelText(/^State: In progress/);
    expect(screen.queryByRole("button", { name: "Request options" })).not.toBeOnTheScreen();
  });

  it("removes the composer on an event that ends the request", async () => {
    emitStateChange(await renderLiveThread(), "cancelled");
    await screen.findByText("This request was cancelled.");
    expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
  });

  it("fetches a missed message after reconnecting", async () => {
    const request = await renderLiveThread();
    disconnectSockets();
    addMessage(request, { body: "Sent during the outage." });
    expect(await screen.findByText("Sent during the outage.")).toBeOnTheScreen();
  });

  it("polls when the network blocks the socket", async () => {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
    });
    socketState.isReachable = false;
    const request = addAssignedRequest();
    await renderThread();
    await waitForIdleQueries();
    addMessage(request, { body: "Fetched by polling." });
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await screen.findByText("Fetched by polling.")).toBeOnTheScreen();
  });

  it("leaves the room when the thread is closed", async () => {
    await renderLiveThread();
    await pressControl("Back");
    await waitFor(() => expect(getConnectedSockets()[0].joinedRequestIds.size).toBe(0));
  });
});

describe("writing", () => {
  it("sends the trimmed text", async () => {
    await renderLiveThread();
    await sendMessage("  After 9 is good. ");
    await waitForEmptyQueue();
    expect(requestsState.messages).toMatchObject([{ body: "After 9 is good.", internal: false }]);
  });

  it("empties the composer after sending", async () => {
    await renderLiveThread();
    await sendMessage("After 9 is good.");
    await waitForEmptyQueue();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  });

  it("keeps an offline message pending through a restart, then sends it", async () => {
    addAssignedRequest();
    const adapters = await renderThread();
    setOnline(false);
    await sendMessage("After 9 is good.");
    await restartApp(adapters);
    await openThread();
    expect(await screen.findByText("Pending")).toBeOnTheScreen();
    setOnline(true);
    await waitForEmptyQueue();
    expect(requestsState.messages).toHaveLength(1);
  });

  it("keeps unsent text through a restart", async () => {
    addAssignedRequest();
    const adapters = await renderThread();
    await typeText("Message", "Half a sentence");
    await restartApp(adapters);
    await openThread();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a sentence");
  });

  it("blocks a message over 2,000 characters", async () => {
    await renderLiveThread();
    await typeText("Message", "😀".repeat(2001));
    expect(await screen.findByText("Too long: 2001 characters out of 2000.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("has no composer on a closed request", async () => {
    addAssignedRequest({ state: "closed", allowedActions: [] });
    await renderThread();
    expect(screen.getByText("This request is closed.")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
  });

  it("has no composer for a read-only account", async () => {
    addAssignedRequest();
    await renderThread({ deletionRequestedAt: "2027-01-05T09:00:00.000Z" });
    expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
  });
});

describe("with the keyboard open", () => {
  const closedKeyboardImplementation = useKeyboardState.getMockImplementation();
  beforeEach(() => {
    useKeyboardState.mockImplementation((selector) => selector({ isVisible: true, height: 300 }));
  });
  afterEach(() => useKeyboardState.mockImplementation(closedKeyboardImplementation));

  it("hides the timeline to leave room for the composer", async () => {
    await renderLiveThread();
    expect(screen.getByLabelText("Message")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^State: /)).not.toBeOnTheScreen();
  });

  it("hides the header's subtitle", async () => {
    await renderLiveThread();
    expect(screen.queryByText("Advisor · Stability")).not.toBeOnTheScreen();
  });
});

describe("refused message", () => {
  async function sendRefusedMessage() {
    refuseRoute("POST /requests/:id/messages", 409, "request_limit", 1);
    await renderLiveThread();
    await sendMessage("I need help again.");
    await screen.findByText("Not sent");
  }

  it("refetches the request, whose state has changed", async () => {
    refuseRoute("POST /requests/:id/messages", 409, "invalid_transition");
    const request = await renderLiveThread();
    Object.assign(request, { state: "closed", allowedActions: [] });
    await sendMessage("I need help again.");
    expect(await screen.findByText("This request is closed.")).toBeOnTheScreen();
  });

  it("can be sent again", async () => {
    await sendRefusedMessage();
    await pressControl("Try again");
    await waitForEmptyQueue();
    expect(requestsState.messages).toMatchObject([{ body: "I need help again." }]);
  });

  it("can be discarded after a confirmation", async () => {
    await sendRefusedMessage();
    await pressControl("Discard");
    await pressControl("Yes, discard");
    await waitForEmptyQueue();
    expect(screen.queryByText("I need help again.")).not.toBeOnTheScreen();
  });
});
