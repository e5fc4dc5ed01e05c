import { act, screen, waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";
import { AppState } from "react-native";
import { createFakeAdapters } from "../support/adapters";
import { addUser } from "../support/api/auth";
import { addOpportunity } from "../support/api/opportunities";
import { addApplication } from "../support/api/tracker";
import { getSession, pressControl, renderApp } from "../support/renderApp";

const appStateListeners = new Set();

beforeEach(() => {
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === "change") appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Replaces `Date` only: timers stay real, which the mock API needs. */
function startClockAt(date) {
  jest.useFakeTimers({
    now: date,
    advanceTimers: true,
    doNotFake: [
      "cancelAnimationFrame",
      "cancelIdleCallback",
      "clearImmediate",
      "clearInterval",
      "clearTimeout",
      "hrtime",
      "nextTick",
      "performance",
      "queueMicrotask",
      "requestAnimationFrame",
      "requestIdleCallback",
      "setImmediate",
      "setInterval",
      "setTimeout",
    ],
  });
}

/** Keeps the test away from midnight and from the hour of the reminders. */
export function startClockAtNoon() {
  startClockAt(new Date(2027, 2, 10, 12));
}

export function advanceCalendarDays(dayCount) {
  startClockAt(addDays(new Date(), dayCount));
}

export function backgroundAndResumeApp() {
  for (const state of ["background", "active"]) {
    act(() => [...appStateListeners].forEach((listener) => listener(state)));
  }
}

/** Returns a local time, `dayOffset` days from today. */
export function getRelativeDate(dayOffset, hours = 9, minutes = 30) {
  return set(addDays(new Date(), dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** Waits until no request is in flight and every storage change has finished. */
export async function waitUntilPersisted() {
  const { queryClient, storage } = getSession();
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
  await storage.listEntryNames("");
}

export async function waitUntilTextIsAbsent(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export function pressCard(title) {
  return pressControl(new RegExp(`^${title},`));
}

export function openTracker() {
  return pressControl("Tracker", "tab");
}

export async function openFavourites() {
  await openTracker();
  await pressControl("Favourites", "radio");
}

/** Starts on Home and ends on the opportunity's detail. */
export async function markAsApplied(title) {
  await pressCard(title);
  await pressControl("Mark as applied");
  await screen.findByText("See my application");
}

export async function changeStatus(label) {
  await pressControl("Update status");
  await pressControl(new RegExp(`^${label},`), "radio");
}

/** Starts the app on the detail of an application to "Welder". */
export async function renderApplication(
  applicationFields = {},
  { opportunityFields = {}, user = addUser(), adapters = createFakeAdapters() } = {},
) {
  const application = addApplication(
    user,
    addOpportunity({ titleEn: "Welder", ...opportunityFields }),
    applicationFields,
  );
  await renderApp({ user, adapters });
  await openTracker();
  await pressCard("Welder");
  await screen.findByText("History");
  return { application, adapters };
}
