import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createFakeAdapters } from "../support/adapters";
import { selectDate } from "../support/adapters/DatePicker";
import { addUser } from "../support/api/auth";
import { addOpportunity } from "../support/api/opportunities";
import { refuseRoute } from "../support/api/server";
import { addApplication, trackerState } from "../support/api/tracker";
import { waitForEmptyQueue } from "../support/conditions";
import { pressControl, renderApp, restartApp, typeText } from "../support/renderApp";
import {
  backgroundAndResumeApp,
  changeStatus,
  getRelativeDate,
  openTracker,
  pressCard,
  renderApplication,
} from "./trackerSupport";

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

describe("interview", () => {
  async function planInterview(promptResult = "granted") {
    const { application, adapters } = await renderApplication();
    adapters.notifications.promptResult = promptResult;
    await changeStatus("Interview");
    await pressControl(/^Date,/);
    selectDate(getRelativeDate(4));
    await pressControl(/^Time,/);
    selectDate(getRelativeDate(0, 14, 15));
    await typeText("Place", "Bonabéri");
    await pressControl("Save");
    await screen.findByText("Interview in 4 days");
    return { application, notifications: adapters.notifications };
  }

  async function renderScheduledReminder() {
    const adapters = createFakeAdapters();
    adapters.notifications.permission = "granted";
    await renderApplication({ status: "interview", interviewAt: getRelativeDate(4) }, { adapters });
    await expectReminderTimes(adapters.notifications, [getRelativeDate(3, 18, 0)]);
    return adapters.notifications;
  }

  function expectReminderTimes(notifications, expectedTimes) {
    return waitFor(() =>
      expect(notifications.scheduledReminders.map(({ triggerAt }) => new Date(triggerAt))).toEqual(
        expectedTimes,
      ),
    );
  }

  it("saves the date, time and location", async () => {
    const { application } = await planInterview();
    await waitForEmptyQueue();
    expect(application).toMatchObject({
      status: "interview",
      interviewAt: getRelativeDate(4, 14, 15).toISOString(),
      interviewLocation: "Bonabéri",
    });
  });

  it("schedules a neutral reminder for the evening before", async () => {
    const { notifications } = await planInterview();
    await expectReminderTimes(notifications, [getRelativeDate(3, 18, 0)]);
    expect(notifications.scheduledReminders).toMatchObject([
      { title: "Reminder", body: "You have something planned tomorrow." },
    ]);
  });

  it("requests no permission until it has a date", async () => {
    const { adapters } = await renderApplication();
    await changeStatus("Interview");
    await pressControl("Save");
    await screen.findByText("No date yet");
    expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it("explains a refused permission and links to the settings", async () => {
    const { notifications } = await planInterview("denied");
    await pressControl(/Notifications are off.*Open Settings/);
    expect(notifications.openSettings).toHaveBeenCalled();
  });

  it("schedules the reminder once the permission is granted in the settings", async () => {
    const { notifications } = await planInterview("denied");
    await screen.findByText(/Notifications are off/);
    notifications.permission = "granted";
    backgroundAndResumeApp();
    await expectReminderTimes(notifications, [getRelativeDate(3, 18, 0)]);
  });

  it("moves the reminder with the date", async () => {
    const notifications = await renderScheduledReminder();
    await pressControl("Edit the interview");
    await pressControl(/^Date,/);
    selectDate(getRelativeDate(8));
    await pressControl("Save");
    await expectReminderTimes(notifications, [getRelativeDate(7, 18, 0)]);
  });

  it("cancels the reminder when it is switched off", async () => {
    const notifications = await renderScheduledReminder();
    await pressControl("Remind me the day before", "switch");
    await expectReminderTimes(notifications, []);
  });

  it("cancels the reminder when the status changes", async () => {
    const notifications = await renderScheduledReminder();
    await changeStatus("Withdrawn");
    await expectReminderTimes(notifications, []);
  });

  it("asks before discarding an edit", async () => {
    await renderScheduledReminder();
    await pressControl("Edit the interview");
    await typeText("Place", "Akwa");
    await pressControl("Close");
    expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
  });
});

describe("tapped reminder", () => {
  function addApplicationWithNote() {
    const user = addUser();
    const { opportunity } = addApplication(user, addOpportunity(), { note: "Bring my licence" });
    return { user, opportunityId: opportunity.id };
  }

  it("opens the application while the app runs", async () => {
    const { user, opportunityId } = addApplicationWithNote();
    const { notifications } = await renderApp({ user });
    await openTracker();
    act(() => notifications.tapReminder(opportunityId));
    expect(await screen.findByDisplayValue("Bring my licence")).toBeOnTheScreen();
  });

  it("opens the application on a cold start", async () => {
    const { user, opportunityId } = addApplicationWithNote();
    const adapters = createFakeAdapters();
    adapters.notifications.tapReminder(opportunityId);
    await renderApp({ user, adapters });
    expect(await screen.findByDisplayValue("Bring my licence")).toBeOnTheScreen();
  });

  it("shows nothing of another account's application", async () => {
    const { opportunityId } = addApplicationWithNote();
    const adapters = createFakeAdapters();
    adapters.notifications.tapReminder(opportunityId);
    await renderApp({ user: addUser(), adapters });
    expect(await screen.findByText("Application not found")).toBeOnTheScreen();
  });
});
