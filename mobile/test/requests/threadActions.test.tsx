import { screen } from "@testing-library/react-native";
import { setRequestState } from "../support/api/requests";
import { getRequests, refuseRoute, setOnline } from "../support/api/server";
import { waitForEmptyQueue } from "../support/conditions";
import { emitRequestsChanged } from "../support/fakeSocket";
import { pressControl } from "../support/renderApp";
import {
  addAssignedRequest,
  emitStateChange,
  renderLiveThread,
  renderThread,
  selectMenuItem,
  sendMessage,
} from "./scenario";

describe("a beneficiary's actions", () => {
  it("cancels after a confirmation", async () => {
    const request = await renderLiveThread();
    await selectMenuItem("Cancel this request");
    await pressControl("Yes, cancel it");
    await waitForEmptyQueue();
    expect(request.state).toBe("cancelled");
  });

  it("sends a state change with an id, which makes a replay idempotent", async () => {
    const request = await renderLiveThread();
    await selectMenuItem("Cancel this request");
    await pressControl("Yes, cancel it");
    await waitForEmptyQueue();
    expect(getRequests(`POST /requests/${request.id}/state`)).toMatchObject([
      { body: { id: expect.any(String) } },
    ]);
  });

  it("shows an offline cancellation as pending", async () => {
    await renderLiveThread();
    setOnline(false);
    await selectMenuItem("Cancel this request");
    await pressControl("Yes, cancel it");
    expect(await screen.findByText(/^Pending: this change/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^State: Cancelled/)).toBeOnTheScreen();
  });

  it("shows the server's state after a refused cancellation", async () => {
    refuseRoute("POST /requests/:id/state", 409, "invalid_transition");
    const request = await renderLiveThread();
    setRequestState(request, "in_progress");
    await selectMenuItem("Cancel this request");
    await pressControl("Yes, cancel it");
    expect(await screen.findByLabelText(/^State: In progress/)).toBeOnTheScreen();
  });

  it("closes a resolved request when the user confirms", async () => {
    const request = addAssignedRequest({ state: "resolved", allowedActions: ["reply", "close"] });
    await renderThread();
    await pressControl("Yes, it is solved");
    await pressControl("Close the request");
    await waitForEmptyQueue();
    expect(request.state).toBe("closed");
  });

  it("does not offer to close while a reopening message is pending", async () => {
    addAssignedRequest({ state: "resolved", allowedActions: ["reply", "close"] });
    await renderThread();
    setOnline(false);
    await sendMessage("The room is no longer free.");
    await screen.findByText("Pending");
    expect(screen.queryByRole("button", { name: "Yes, it is solved" })).not.toBeOnTheScreen();
  });

  it("does not reopen a menu that a state change closed", async () => {
    const request = await renderLiveThread();
    await pressControl("Request options");
    emitStateChange(request, "in_progress");
    await screen.findByLabelText(/^State: In progress/);
    request.allowedActions = ["reply", "close"];
    emitRequestsChanged(request.id);
    await screen.findByRole("button", { name: "Request options" });
    expect(screen.queryByText("Close this request")).not.toBeOnTheScreen();
  });

  it("offers no action that the server omits", async () => {
    addAssignedRequest({ allowedActions: ["reply"] });
    await renderThread();
    expect(screen.queryByRole("button", { name: "Request options" })).not.toBeOnTheScreen();
  });
});
