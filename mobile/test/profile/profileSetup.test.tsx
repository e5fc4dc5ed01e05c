import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { selectDate } from "../support/adapters/DatePicker";
import { addUser } from "../support/api/auth";
import { opportunitiesState } from "../support/api/opportunities";
import { getProfile, removeProfile } from "../support/api/profile";
import { getRequests, overrideRoute, refuseRoute, setOnline } from "../support/api/server";
import { waitForIdleQueries } from "../support/conditions";
import { pressControl, renderApp, restartApp, typeText } from "../support/renderApp";

const MINOR_BIRTH_YEAR = new Date().getFullYear() - 17;

async function openSetup() {
  const user = addUser();
  removeProfile(user);
  const adapters = await renderApp({ user });
  await screen.findByText("About you");
  await waitForIdleQueries();
  return { user, adapters };
}

async function fillIdentity(birthYear = 1996) {
  await typeText("Full name", " Brice Tchoumi ");
  await pressControl("Returning migrant", "radio");
  await pressControl(/^Region where you live/);
  await pressControl("Littoral", "radio");
  await pressControl(/^Year of birth/);
  await screen.findByTestId("date-picker");
  selectDate(new Date(birthYear, 6, 1));
}

async function openStep2() {
  const setup = await openSetup();
  await fillIdentity();
  await pressControl("Continue");
  await screen.findByText("Your background");
  return setup;
}

async function openStep3() {
  const setup = await openStep2();
  await pressControl("Continue");
  await screen.findByText("What can you do?");
  return setup;
}

function findHomeTab() {
  return screen.findByRole("tab", { name: "Home", selected: true });
}

describe("start-up", () => {
  it("goes back from step 1 to Home", async () => {
    await openSetup();
    await pressControl("Back");
    expect(await findHomeTab()).toBeOnTheScreen();
  });

  it("opens Home when the profile fails to load", async () => {
    refuseRoute("GET /me/profile", 500, "internal_error");
    await renderApp({ user: addUser() });
    expect(await findHomeTab()).toBeOnTheScreen();
  });

  it("opens Home when the first profile request stalls", async () => {
    overrideRoute("GET /me/profile", () => new Promise(() => undefined));
    await renderApp({ user: addUser() });
    expect(await findHomeTab()).toBeOnTheScreen();
  });

  it("opens Home offline with nothing cached", async () => {
    setOnline(false);
    await renderApp({ user: addUser() });
    expect(await findHomeTab()).toBeOnTheScreen();
  });

  it("loads the catalog when the network returns after an offline start", async () => {
    setOnline(false);
    await renderApp({ user: addUser() });
    await findHomeTab();
    await waitForIdleQueries();
    setOnline(true);
    await waitFor(() => expect(getRequests("GET /catalog")).toHaveLength(1));
  });

  it("opens the setup from the cache while the server does not answer", async () => {
    const { adapters } = await openSetup();
    await pressControl("Back");
    await findHomeTab();
    overrideRoute("GET /me/profile", () => new Promise(() => undefined));
    await restartApp(adapters);
    expect(screen.getByText("About you")).toBeOnTheScreen();
  });

  it("opens Home for a read-only account without a profile", async () => {
    const user = addUser({ deletionRequestedAt: "2027-01-05T09:00:00.000Z" });
    removeProfile(user);
    await renderApp({ user });
    expect(await findHomeTab()).toBeOnTheScreen();
  });
});

describe("step 1", () => {
  it("shows an error beside each missing field", async () => {
    await openSetup();
    await pressControl("Continue");
    expect(await screen.findByText("Enter your name (2 to 80 characters).")).toBeOnTheScreen();
    expect(screen.getByText("Choose your situation.")).toBeOnTheScreen();
    expect(screen.getByText("Choose a region.")).toBeOnTheScreen();
    expect(screen.getByText("Choose your year of birth.")).toBeOnTheScreen();
  });

  it("scrolls to the first invalid field", async () => {
    await openSetup();
    await typeText("Full name", "Brice");
    fireEvent(screen.getByText("Full name"), "layout", { nativeEvent: { layout: { y: 100 } } });
    fireEvent(screen.getByText("Your situation"), "layout", {
      nativeEvent: { layout: { y: 200 } },
    });
    fireEvent(screen.getByText("Year of birth"), "layout", { nativeEvent: { layout: { y: 500 } } });
    await pressControl("Continue");
    await waitFor(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 200, animated: false }),
    );
  });

  it("removes an error once its field is filled", async () => {
    await openSetup();
    await pressControl("Continue");
    await screen.findByText("Choose your situation.");
    await pressControl("Expatriate", "radio");
    await waitFor(() => expect(screen.queryByText("Choose your situation.")).not.toBeOnTheScreen());
  });

  it("asks a diaspora member where they plan to settle", async () => {
    await openSetup();
    await pressControl("Diaspora member", "radio");
    expect(await screen.findByText("Region where you plan to settle or work")).toBeOnTheScreen();
  });

  it("requires the guardian confirmation from a minor", async () => {
    await openSetup();
    await fillIdentity(MINOR_BIRTH_YEAR);
    await pressControl("Continue");
    expect(await screen.findByText("Tick this box to continue.")).toBeOnTheScreen();
  });

  it("sends the guardian confirmation", async () => {
    const { user } = await openSetup();
    await fillIdentity(MINOR_BIRTH_YEAR);
    await pressControl(/my parent or guardian agrees/, "checkbox");
    await pressControl("Continue");
    await waitFor(() => expect(getProfile(user)?.guardianConsent).toBe(true));
  });

  it("saves step 1 alone and opens Home", async () => {
    const { user } = await openSetup();
    await fillIdentity();
    await pressControl("Save and finish later");
    await findHomeTab();
    await waitFor(() =>
      expect(getProfile(user)).toMatchObject({
        fullName: "Brice Tchoumi",
        category: "returnee",
        region: "littoral",
        birthYear: 1996,
      }),
    );
  });

  it("saves a correction of an existing profile when the user goes back to Home", async () => {
    const { user } = await openStep2();
    await pressControl("Back");
    await typeText("Full name", "Brice Tchoumi Junior");
    await pressControl("Back");
    await waitFor(() => expect(getProfile(user)?.fullName).toBe("Brice Tchoumi Junior"));
  });

  it("reports no unsent work at sign-out after the typed name was erased", async () => {
    await openSetup();
    await typeText("Full name", "B");
    await typeText("Full name", "");
    await pressControl("Back");
    await pressControl("Profile", "tab");
    await pressControl("Sign out");
    expect(await screen.findByText("Sign out of this phone?")).toBeOnTheScreen();
  });

  it("returns to step 1 with the input when the server refuses the first save", async () => {
    const { user } = await openSetup();
    setOnline(false);
    await fillIdentity();
    await pressControl("Continue");
    await screen.findByText("Your background");
    refuseRoute("PATCH /me/profile", 422, "validation_failed", 1);
    setOnline(true);
    await screen.findByDisplayValue("Brice Tchoumi");
    await pressControl("Continue");
    await waitFor(() => expect(getProfile(user)?.fullName).toBe("Brice Tchoumi"));
  });
});

describe("steps 2 and 3", () => {
  it("saves the fields of step 2", async () => {
    const { user } = await openStep2();
    await pressControl(/^Vocational, HND, CAP/, "radio");
    await pressControl(/^Years of experience/);
    await pressControl("3 years", "radio");
    await pressControl("Transport", "checkbox");
    await pressControl("Continue");
    await waitFor(() =>
      expect(getProfile(user)).toMatchObject({
        educationLevel: "vocational",
        experienceYears: 3,
        sectors: ["transport"],
      }),
    );
  });

  it("saves the fields of step 3", async () => {
    const { user } = await openStep3();
    await pressControl("Welding", "checkbox");
    await pressControl("A job", "checkbox");
    await pressControl("West", "checkbox");
    await pressControl("See my matches");
    await waitFor(() =>
      expect(getProfile(user)).toMatchObject({
        skills: ["welding"],
        preferredTypes: ["job"],
        preferredRegions: ["west"],
      }),
    );
  });

  it("offers only other regions than the user's own", async () => {
    await openStep3();
    expect(screen.queryByRole("checkbox", { name: "Littoral" })).not.toBeOnTheScreen();
  });

  it("keeps the choices of a step after going back and forward", async () => {
    await openStep2();
    await pressControl("Transport", "checkbox");
    await pressControl("Back");
    await screen.findByDisplayValue("Brice Tchoumi");
    await pressControl("Continue");
    expect(await screen.findByRole("checkbox", { name: "Transport" })).toBeChecked();
  });

  it("counts strong matches with the unsaved choices", async () => {
    await openStep3();
    await screen.findByText("Also choose what you are looking for");
    opportunitiesState.strongMatchCount = 6;
    await pressControl("A job", "checkbox");
    expect(await screen.findByText("6 strong matches so far")).toBeOnTheScreen();
    expect(getRequests("GET /me/strong-match-count").at(-1).query).toEqual({
      region: "littoral",
      preferredTypes: "job",
    });
  });

  it("sends a setup completed offline after reconnecting", async () => {
    const { user } = await openSetup();
    setOnline(false);
    await fillIdentity();
    await pressControl("Continue");
    await pressControl("Transport", "checkbox");
    await pressControl("Continue");
    await pressControl("Driving", "checkbox");
    await pressControl("See my matches");
    await screen.findByText(/^Saved on this phone/);
    setOnline(true);
    await waitFor(() =>
      expect(getProfile(user)).toMatchObject({
        fullName: "Brice Tchoumi",
        sectors: ["transport"],
        skills: ["driving"],
      }),
    );
  });
});

describe("restart", () => {
  it("keeps an unsaved name", async () => {
    const { adapters } = await openSetup();
    await typeText("Full name", "Brice Tch");
    await restartApp(adapters);
    expect(await screen.findByDisplayValue("Brice Tch")).toBeOnTheScreen();
  });

  it("resumes on the same step with its unsaved choices", async () => {
    const { adapters } = await openStep3();
    await pressControl("A job", "checkbox");
    await restartApp(adapters);
    expect(await screen.findByRole("checkbox", { name: "A job" })).toBeChecked();
  });

  it("opens Home once the user has chosen to finish later", async () => {
    const { adapters } = await openStep2();
    await pressControl("Save and finish later");
    await findHomeTab();
    await restartApp(adapters);
    expect(await findHomeTab()).toBeOnTheScreen();
  });
});
