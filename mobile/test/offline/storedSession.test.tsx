import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { signIn, signOut } from "../../src/session/sessionLifecycle";
import { createFakeAdapters } from "../support/adapters";
import { addUser, authState, createSession } from "../support/api/auth";
import { waitForEmptyQueue } from "../support/conditions";
import { addOpportunity } from "../support/api/opportunities";
import { getRequests, refuseRoute, serverState, setOnline } from "../support/api/server";
import { addApplication, addFavourite, trackerState } from "../support/api/tracker";
import { pressControl, renderApp, restartApp } from "../support/renderApp";
import {
  advanceCalendarDays,
  getRelativeDate,
  markAsApplied,
  openFavourites,
  openTracker,
  pressCard,
  waitUntilPersisted,
} from "../tracker/trackerSupport";
import storageVersion1 from "./fixtures/storageVersion1.json";

/** "Mason" and "Tailor" are closed, so only the user's own lists hold them. The user stays on Home. */
async function renderEstablishedUser() {
  const user = addUser();
  const adapters = createFakeAdapters();
  adapters.notifications.permission = "granted";
  addOpportunity({ titleEn: "Welder" });
  addApplication(
    user,
    addOpportunity({ titleEn: "Mason", status: "closed", contactEmail: "jobs@mason.example" }),
    { status: "interview", interviewAt: getRelativeDate(20) },
  );
  addFavourite(
    user,
    addOpportunity({ titleEn: "Tailor", status: "closed", descriptionEn: "Sew school uniforms." }),
  );
  await renderApp({ user, adapters });
  await screen.findByText("Welder");
  await waitFor(() => expect(getRequests("GET /opportunities/details").length).toBeGreaterThan(1));
  await waitUntilPersisted();
  return { user, adapters };
}

describe("a cold start with no network, a week later", () => {
  beforeEach(async () => {
    const { adapters } = await renderEstablishedUser();
    setOnline(false);
    advanceCalendarDays(7);
    await restartApp(adapters);
  });

  it("shows the recommendations and their details", async () => {
    await pressCard("Welder");
    expect(await screen.findByText("Make gates, then deliver them.")).toBeOnTheScreen();
  });

  it("shows the favourites and their details", async () => {
    await openFavourites();
    await pressCard("Tailor");
    expect(await screen.findByText("Sew school uniforms.")).toBeOnTheScreen();
  });

  it("shows the applications and their organisers' contacts", async () => {
    await openTracker();
    await pressCard("Mason");
    expect(await screen.findByText("jobs@mason.example")).toBeOnTheScreen();
  });

  it("shows the profile with the catalog's labels", async () => {
    await pressControl("Profile", "tab");
    await pressControl(/^Skills and preferences/);
    expect(await screen.findByText("Welding")).toBeOnTheScreen();
  });
});

it("revalidates unchanged lists with 304 after a restart", async () => {
  const { adapters } = await renderEstablishedUser();
  await restartApp(adapters);
  for (const route of ["GET /me/applications", "GET /me/favourites", "GET /me/recommendations"]) {
    await waitFor(() => expect(getRequests(route).map(({ status }) => status)).toEqual([200, 304]));
  }
});

describe("with an unsent write", () => {
  async function renderWithUnsentWrite() {
    const result = await renderEstablishedUser();
    setOnline(false);
    await markAsApplied("Welder");
    await waitUntilPersisted();
    return result;
  }

  async function expireSession() {
    authState.usersByAccessToken.clear();
    authState.usersByRefreshToken.clear();
    setOnline(true);
    await waitFor(() => expect(getRequests("POST /auth/sign-out")).toHaveLength(1));
  }

  async function signInSecondUser(adapters) {
    serverState.requests = [];
    setOnline(true);
    await signIn(adapters, createSession(addUser()));
    await openTracker();
    await screen.findByText("No applications yet");
  }

  it("leaves nothing readable in AsyncStorage", async () => {
    await renderWithUnsentWrite();
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(entries.length).toBeGreaterThan(5);
    expect(JSON.stringify(entries)).not.toMatch(/Welder|Aïcha|application|favourite/);
  });

  it("stores nothing of the first user after sign-out", async () => {
    const { user, adapters } = await renderWithUnsentWrite();
    await signOut(adapters);
    await signInSecondUser(adapters);
    expect(
      JSON.stringify([await AsyncStorage.getAllKeys(), [...adapters.secureStorage.items]]),
    ).not.toContain(user.id);
    expect(adapters.notifications.scheduledReminders).toEqual([]);
  });

  it.each([
    ["signed out", signOut],
    ["lost their session", expireSession],
  ])("shows and sends nothing of a user who %s to the next user", async (_name, endSession) => {
    const { user, adapters } = await renderWithUnsentWrite();
    await endSession(adapters);
    await signInSecondUser(adapters);
    await openFavourites();
    expect(await screen.findByText("No favourites yet")).toBeOnTheScreen();
    expect(getRequests("POST /me/applications")).toEqual([]);
    expect(serverState.requests.filter(({ userId }) => userId === user.id)).toEqual([]);
  });

  it("sends the write when the same user signs in again after the session expired", async () => {
    const { user, adapters } = await renderWithUnsentWrite();
    await expireSession();
    await signIn(adapters, createSession(user));
    await waitForEmptyQueue();
    expect(trackerState.applications.map(({ opportunity }) => opportunity.titleEn)).toEqual([
      "Mason",
      "Welder",
    ]);
  });
});

// The fixture stands for installed phones: never regenerate it. It holds cached applications to
// "Welder" and "Mason", a note draft for "Welder", and one queued write of each tracker type.
describe("storage format version 1", () => {
  async function renderFromFixture() {
    const user = addUser({ id: storageVersion1.userId });
    const { welder, driver, mason } = storageVersion1.opportunityIds;
    addApplication(user, addOpportunity({ id: welder, titleEn: "Welder" }));
    addApplication(user, addOpportunity({ id: mason, titleEn: "Mason" }));
    addOpportunity({ id: driver, titleEn: "Driver" });
    const adapters = createFakeAdapters();
    for (const [key, value] of Object.entries(storageVersion1.secureStorage))
      await adapters.secureStorage.setItem(key, value);
    await AsyncStorage.multiSet(Object.entries(storageVersion1.asyncStorage));
    await renderApp({ user, adapters });
  }

  it("opens its cache and drafts", async () => {
    refuseRoute("GET /me/applications", 503, "service_unavailable");
    await renderFromFixture();
    await openTracker();
    await pressCard("Welder");
    expect(await screen.findByDisplayValue("Bring my licence")).toBeOnTheScreen();
  });

  it("sends its queued writes", async () => {
    await renderFromFixture();
    await waitForEmptyQueue();
    expect(trackerState).toMatchObject({
      applications: [
        { opportunity: { titleEn: "Welder" } },
        { opportunity: { titleEn: "Driver" }, note: "Call on Monday" },
      ],
      favourites: [{ opportunity: { titleEn: "Welder" } }],
    });
  });
});
