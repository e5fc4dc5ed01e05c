import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";
import { addUser, authState } from "../support/api/auth";
import { waitForEmptyQueue } from "../support/conditions";
import { addOpportunity } from "../support/api/opportunities";
import { getRequests, overrideRoute, refuseRoute, setOnline } from "../support/api/server";
import { trackerState } from "../support/api/tracker";
import { getSession, pressControl, renderApp, restartApp, typeText } from "../support/renderApp";
import {
  changeStatus,
  markAsApplied,
  openTracker,
  pressCard,
  waitUntilPersisted,
  waitUntilTextIsAbsent,
} from "../tracker/trackerSupport";
import { buildWrite } from "./queueSupport";

const CREATE_ROUTE = "POST /me/applications";

async function renderHome() {
  addOpportunity({ titleEn: "Welder" });
  const adapters = await renderApp({ user: addUser() });
  await screen.findByText("Welder");
  await waitUntilPersisted();
  return adapters;
}

async function applyOffline() {
  const adapters = await renderHome();
  setOnline(false);
  await markAsApplied("Welder");
  await waitUntilPersisted();
  return adapters;
}

async function applyWithoutResponse() {
  const adapters = await renderHome();
  overrideRoute(CREATE_ROUTE, () => new Promise(() => undefined), 1);
  await markAsApplied("Welder");
  await waitFor(() => expect(getRequests(CREATE_ROUTE)).toHaveLength(1));
  return adapters;
}

async function expectOneConfirmedApplication() {
  await waitForEmptyQueue();
  expect(trackerState.applications).toMatchObject([
    { opportunity: { titleEn: "Welder" }, history: [{ status: "applied" }] },
  ]);
}

it("resends a write that was in flight when the app was killed", async () => {
  const adapters = await applyWithoutResponse();
  await restartApp(adapters);
  await expectOneConfirmedApplication();
});

it("keeps a pending write visible through a refetch", async () => {
  await applyWithoutResponse();
  await getSession().queryClient.refetchQueries({ type: "active" });
  await waitUntilPersisted();
  expect(screen.getByText("Pending")).toBeOnTheScreen();
});

it("creates one record when the server commits but the response is lost", async () => {
  await renderHome();
  async function loseResponse(runHandler) {
    await runHandler();
    return HttpResponse.error();
  }
  overrideRoute(CREATE_ROUTE, loseResponse, 1);
  await markAsApplied("Welder");
  await expectOneConfirmedApplication();
  expect(getRequests(CREATE_ROUTE)).toHaveLength(2);
});

it("sends a failed write once when retry is tapped three times", async () => {
  await renderHome();
  refuseRoute(CREATE_ROUTE, 500, "internal_error", 5);
  await markAsApplied("Welder");
  await waitFor(() => {
    // Skips the backoff delays.
    getSession().queue.resumeSending();
    expect(screen.getByText("Not sent")).toBeOnTheScreen();
  });
  await pressControl(/^See my application/);
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  // One batch, so that the button is still mounted for the second and third taps.
  act(() => {
    for (let tapCount = 0; tapCount < 3; tapCount += 1) fireEvent.press(retryButton);
  });
  await expectOneConfirmedApplication();
  expect(getRequests(CREATE_ROUTE).map(({ status }) => status)).toEqual([
    500, 500, 500, 500, 500, 201,
  ]);
});

it("replays an application, a status and a note made offline before a restart", async () => {
  const adapters = await applyOffline();
  await pressControl(/^See my application/);
  await changeStatus("Accepted");
  await typeText("My note", "I start on Monday");
  await pressControl("Save my note");
  await waitUntilPersisted();
  await restartApp(adapters);
  await openTracker();
  await screen.findByRole("button", { name: /^Welder,.*Accepted, Pending/ });
  setOnline(true);
  await waitUntilTextIsAbsent("Pending");
  expect(trackerState.applications).toMatchObject([
    { note: "I start on Monday", history: [{ status: "applied" }, { status: "accepted" }] },
  ]);
});

it("sends the time at which an offline write was made", async () => {
  await applyOffline();
  const reconnectionTime = Date.now();
  setOnline(true);
  await waitForEmptyQueue();
  expect(Date.parse(getRequests(CREATE_ROUTE)[0].body.occurredAt)).toBeLessThan(reconnectionTime);
});

it("refreshes a token that expired while offline, then sends the write", async () => {
  await applyOffline();
  authState.usersByAccessToken.clear();
  setOnline(true);
  await expectOneConfirmedApplication();
});

it("lists an advisor's refused message with its text", async () => {
  await renderApp({ user: addUser({ role: "advisor" }) });
  await getSession().queue.enqueueWrite(
    buildWrite("reply", {
      type: "request.sendMessage",
      payload: { body: "Come on Monday." },
      status: "refused",
      errorCode: "not_found",
    }),
  );
  await pressControl(/See why/);
  expect(await screen.findByText("A message")).toBeOnTheScreen();
  expect(screen.getByText("Come on Monday.")).toBeOnTheScreen();
});

describe("a queued application whose opportunity has closed", () => {
  async function reconnectAfterClosure() {
    refuseRoute(CREATE_ROUTE, 409, "opportunity_closed");
    setOnline(true);
    await screen.findByText("1 change was not sent.");
  }

  it("is refused visibly while the next write goes through", async () => {
    await applyOffline();
    await pressControl("Add to favourites");
    await reconnectAfterClosure();
    expect(await screen.findByText(/This opportunity has closed, so/)).toBeOnTheScreen();
    await waitFor(() => expect(trackerState.favourites).toHaveLength(1));
    expect(trackerState.applications).toEqual([]);
  });

  it("keeps its note as a draft after a restart", async () => {
    const adapters = await applyOffline();
    await pressControl(/^See my application/);
    await typeText("My note", "Ask for Mr Eboa");
    await pressControl("Save my note");
    await reconnectAfterClosure();
    await restartApp(adapters);
    await openTracker();
    await pressCard("Welder");
    expect(await screen.findByDisplayValue("Ask for Mr Eboa")).toBeOnTheScreen();
  });

  it("can be discarded from the list of unsent changes", async () => {
    await applyOffline();
    await reconnectAfterClosure();
    await pressControl(/See why/);
    await screen.findByText("An application");
    await pressControl("Discard");
    await pressControl("Yes, discard");
    await waitUntilTextIsAbsent("1 change was not sent.");
    expect(getSession().queue.getWrites()).toEqual([]);
  });
});
