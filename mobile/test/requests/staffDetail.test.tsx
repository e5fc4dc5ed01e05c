import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { addUser } from "../support/api/auth";
import { addMessage, buildBeneficiary, requestsState } from "../support/api/requests";
import { getRequests, refuseRoute, setOnline } from "../support/api/server";
import { addStaffMember } from "../support/api/staff";
import { waitForEmptyQueue, waitForIdleQueries } from "../support/conditions";
import { emitRequestsChanged, emitToRequestRoom } from "../support/fakeSocket";
import { pressControl, renderApp, typeText } from "../support/renderApp";
import { addAssignedRequest, selectMenuItem, sendMessage, waitForRoomJoin } from "./scenario";

const ALLOWED_ACTIONS = {
  advisor: ["reply", "record_call", "add_note", "resolve"],
  coordinator: ["add_note", "assign"],
};

async function renderDetail(role, overrides = {}) {
  const request = addAssignedRequest({
    state: "in_progress",
    beneficiary: buildBeneficiary(),
    allowedActions: ALLOWED_ACTIONS[role],
    ...overrides,
  });
  await renderApp({ user: addUser({ role, staffName: "Paul Etoundi" }) });
  await pressControl(/In progress/);
  await waitForRoomJoin(request);
  await waitForIdleQueries();
  return request;
}

describe("advisor", () => {
  it("sees the profile summary, language and contact channel", async () => {
    await renderDetail("advisor");
    for (const fact of ["Returning migrant", "Douala, Littoral", "Reads French", "Prefers the app"])
      expect(screen.getByText(fact)).toBeOnTheScreen();
  });

  it("opens the beneficiary's background", async () => {
    await renderDetail("advisor", { beneficiary: buildBeneficiary({ skills: ["welding"] }) });
    await selectMenuItem("Profile and history");
    expect(await screen.findByText("Welding")).toBeOnTheScreen();
  });

  it("finds the contact number in the profile", async () => {
    await renderDetail("advisor", { contactChannel: "sms", contactPhone: "+237670000001" });
    await selectMenuItem("Profile and history");
    expect(await screen.findByText("+237 6 70 00 00 01")).toBeOnTheScreen();
  });

  it("sees the latest questionnaire results", async () => {
    const result = {
      kind: "wellbeing",
      score: 25,
      band: "low",
      takenAt: "2025-12-06T12:00:00.000Z",
    };
    await renderDetail("advisor", { questionnaireResults: [result] });
    expect(screen.getByLabelText("Well-being, Score: 25 out of 100")).toBeOnTheScreen();
    expect(screen.getByLabelText("Stability, Not taken")).toBeOnTheScreen();
  });

  it("calls the contact number with one tap", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderDetail("advisor", { contactChannel: "phone", contactPhone: "+237670000001" });
    await pressControl("Call");
    expect(openUrl).toHaveBeenLastCalledWith("tel:+237670000001");
  });

  it("sees the number on a device without a dialler", async () => {
    jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No activity handles tel: URLs."));
    await renderDetail("advisor", { contactChannel: "phone", contactPhone: "+237670000001" });
    await pressControl("Call");
    expect(await screen.findByText(/Dial \+237 6 70 00 00 01/)).toBeOnTheScreen();
  });

  it("records a call as a reply", async () => {
    await renderDetail("advisor");
    await selectMenuItem("I called");
    await pressControl("Record the call");
    expect(await screen.findByText(/^We talked about your request/)).toBeOnTheScreen();
  });

  it("does not offer to record a call while one is pending", async () => {
    await renderDetail("advisor", { contactChannel: "phone", contactPhone: "+237670000001" });
    setOnline(false);
    await pressControl("I called");
    await pressControl("Record the call");
    await screen.findByText(/^Pending: your call/);
    expect(screen.queryByRole("button", { name: "I called" })).not.toBeOnTheScreen();
  });

  it("sends a reply by default", async () => {
    await renderDetail("advisor");
    await sendMessage("Hello Aïcha.");
    await waitForEmptyQueue();
    expect(requestsState.messages).toMatchObject([{ body: "Hello Aïcha.", internal: false }]);
  });

  it("adds a labelled internal note", async () => {
    await renderDetail("advisor");
    await pressControl("Internal note", "radio");
    await typeText("Note for staff", "Ask the partner.");
    await pressControl("Add the note");
    await waitForEmptyQueue();
    expect(requestsState.messages).toMatchObject([{ body: "Ask the partner.", internal: true }]);
    expect(screen.getByText("Internal note · staff only")).toBeOnTheScreen();
  });

  it("has separate drafts for a note and a reply", async () => {
    await renderDetail("advisor");
    await pressControl("Internal note", "radio");
    await typeText("Note for staff", "Ask the partner.");
    await pressControl("Reply", "radio");
    expect(await screen.findByLabelText("Message")).toHaveDisplayValue("");
  });

  it("resolves after a confirmation", async () => {
    const request = await renderDetail("advisor");
    await pressControl("Mark as resolved");
    await pressControl("Yes, it is resolved");
    await waitForEmptyQueue();
    expect(request.state).toBe("resolved");
  });

  it("is not prompted to resolve while the beneficiary awaits a reply", async () => {
    await renderDetail("advisor", { waitingSince: "2025-12-08T12:00:00.000Z" });
    expect(screen.queryByRole("button", { name: "Mark as resolved" })).not.toBeOnTheScreen();
  });

  it("loses access to the thread when the request is reassigned", async () => {
    await renderDetail("advisor");
    requestsState.requests = [];
    emitRequestsChanged();
    expect(await screen.findByText("This request is not available")).toBeOnTheScreen();
    expect(screen.queryByText("Aïcha Ngono")).not.toBeOnTheScreen();
  });

  it("does not see a reassigned request again when a later refetch fails", async () => {
    const request = await renderDetail("advisor");
    requestsState.requests = [];
    emitRequestsChanged();
    await screen.findByText("This request is not available");
    refuseRoute("GET /requests/:id", 503, "service_unavailable");
    emitRequestsChanged();
    await waitFor(() => expect(getRequests(`GET /requests/${request.id}`).at(-1).status).toBe(503));
    await waitForIdleQueries();
    expect(screen.getByText("This request is not available")).toBeOnTheScreen();
  });

  it("regains access when the request is assigned back", async () => {
    const request = await renderDetail("advisor");
    requestsState.requests = [];
    emitRequestsChanged();
    await screen.findByText("This request is not available");
    requestsState.requests = [request];
    emitRequestsChanged();
    expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
  });

  it("stores nothing of the thread on the phone", async () => {
    const request = await renderDetail("advisor");
    await typeText("Message", "A draft");
    emitToRequestRoom("message:new", addMessage(request, { body: "Thank you." }));
    await screen.findByText("Thank you.");
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => !key.startsWith("preferences:"))).toEqual([]);
  });

  it("sees no name for an erased beneficiary", async () => {
    await renderDetail("advisor", { beneficiary: null, description: "" });
    expect(screen.getByRole("heading", { name: "Deleted account" })).toBeOnTheScreen();
  });
});

describe("coordinator", () => {
  it("can write notes only", async () => {
    await renderDetail("coordinator");
    expect(screen.getByLabelText("Note for staff")).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: "Reply" })).not.toBeOnTheScreen();
  });

  it("opens the list of advisors to reassign", async () => {
    addStaffMember({ fullName: "Clarisse Mballa" });
    await renderDetail("coordinator");
    await pressControl("Change advisor");
    expect(await screen.findByRole("radio", { name: /^Clarisse Mballa/ })).toBeOnTheScreen();
  });

  it("does not read the open request again when another one changes", async () => {
    const request = await renderDetail("coordinator");
    const readCount = getRequests(`GET /requests/${request.id}`).length;
    const listCount = getRequests("GET /requests").length;
    emitRequestsChanged("another-request-id");
    await waitFor(() => expect(getRequests("GET /requests")).toHaveLength(listCount + 1));
    await waitForIdleQueries();
    expect(getRequests(`GET /requests/${request.id}`)).toHaveLength(readCount);
  });
});
