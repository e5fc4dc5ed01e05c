import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { addUser } from "../support/api/auth";
import { addOpportunity } from "../support/api/opportunities";
import { refuseRoute } from "../support/api/server";
import { addApplication, trackerState } from "../support/api/tracker";
import { waitForEmptyQueue } from "../support/conditions";
import { pressControl, restartApp, typeText } from "../support/renderApp";
import {
  changeStatus,
  getRelativeDate,
  openTracker,
  pressCard,
  renderApplication,
  startClockAtNoon,
} from "./trackerSupport";

beforeEach(startClockAtNoon);

describe("detail", () => {
  it("adds a dated history entry for a new status", async () => {
    await renderApplication({ createdAt: getRelativeDate(-1) });
    await changeStatus("Withdrawn");
    await waitForEmptyQueue();
    const [newestEntry, oldestEntry] = screen.getAllByRole("listitem");
    expect(newestEntry).toHaveTextContent(/Withdrawn.*Today/);
    expect(oldestEntry).toHaveTextContent(/Applied.*Yesterday/);
  });

  it("celebrates an acceptance", async () => {
    await renderApplication();
    await changeStatus("Accepted");
    expect(await screen.findByText("Congratulations!")).toBeOnTheScreen();
  });

  it("recommends three opportunities without an application after a rejection", async () => {
    const user = addUser();
    const [appliedOpportunity] = [0, 1, 2, 3, 4].map((index) =>
      addOpportunity({ titleEn: `Job ${index}` }),
    );
    addApplication(user, appliedOpportunity);
    await renderApplication({}, { user });
    await changeStatus("Not selected");
    await screen.findByText("Not this time");
    expect(screen.getAllByText(/^Job \d$/).map(({ props }) => props.children)).toEqual([
      "Job 1",
      "Job 2",
      "Job 3",
    ]);
  });

  it("calls the organiser of a closed opportunity", async () => {
    Linking.openURL.mockResolvedValue(true);
    await renderApplication(
      {},
      { opportunityFields: { status: "closed", contactPhone: "+237670000009" } },
    );
    await pressControl(/\+237/);
    expect(Linking.openURL).toHaveBeenCalledWith("tel:+237670000009");
  });

  it("removes the application together with an unsaved note", async () => {
    await renderApplication();
    await typeText("My note", "Wrong job");
    await pressControl("Remove this application");
    await pressControl("Remove");
    await screen.findByText("No applications yet");
    await waitForEmptyQueue();
    expect(trackerState.applications).toEqual([]);
  });

  it("offers no change while the account's deletion is pending", async () => {
    await renderApplication(
      {},
      { user: addUser({ deletionRequestedAt: new Date().toISOString() }) },
    );
    expect(
      screen.queryByRole("button", { name: /Update status|Remove this/ }),
    ).not.toBeOnTheScreen();
  });
});

describe("note", () => {
  it("is saved when the screen is left", async () => {
    const { application } = await renderApplication();
    await typeText("My note", " Bring my licence ");
    await pressControl("Back");
    await waitFor(() => expect(application.note).toBe("Bring my licence"));
  });

  it("confirms that it is saved", async () => {
    await renderApplication();
    await typeText("My note", "Bring my licence");
    await pressControl("Save my note");
    expect(await screen.findByText("Note saved.")).toBeOnTheScreen();
  });

  it("takes the footer from the status while it has unsaved text", async () => {
    await renderApplication();
    await typeText("My note", "Bring my licence");
    expect(await screen.findByTestId("screen-footer")).toHaveTextContent(/Save my note$/);
  });

  it("survives the app being killed during typing", async () => {
    const { adapters } = await renderApplication();
    await typeText("My note", "Bring my lic");
    await restartApp(adapters);
    await openTracker();
    await pressCard("Welder");
    expect(await screen.findByDisplayValue("Bring my lic")).toBeOnTheScreen();
  });

  it("stays on the phone, with an error, while it exceeds 500 characters", async () => {
    const { application } = await renderApplication();
    await typeText("My note", "a".repeat(501));
    await pressControl("Back");
    await pressCard("Welder");
    expect(await screen.findByText(/Keep it to 500 characters/)).toBeOnTheScreen();
    expect(application.note).toBeNull();
  });

  it("can be corrected after a refusal", async () => {
    const { application } = await renderApplication();
    refuseRoute("PATCH /me/applications/:opportunityId", 422, "validation_failed", 1);
    await typeText("My note", "First text");
    await pressControl("Save my note");
    await screen.findByText("Draft");
    expect(screen.getByDisplayValue("First text")).toBeOnTheScreen();
    await typeText("My note", "Second text");
    await pressControl("Save my note");
    await waitForEmptyQueue();
    expect(application.note).toBe("Second text");
  });
});
