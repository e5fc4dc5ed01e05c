import { act, screen, waitFor } from "@testing-library/react-native";
import { createFakeAdapters } from "../support/adapters";
import { selectDate } from "../support/adapters/DatePicker";
import { addUser } from "../support/api/auth";
import { addOpportunity } from "../support/api/opportunities";
import { addApplication } from "../support/api/tracker";
import { waitForEmptyQueue } from "../support/conditions";
import { pressControl, renderApp, typeText } from "../support/renderApp";
import {
  advanceCalendarDays,
  backgroundAndResumeApp,
  changeStatus,
  getRelativeDate,
  openTracker,
  renderApplication,
  startClockAtNoon,
} from "./trackerSupport";

beforeEach(startClockAtNoon);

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

  it("schedules no reminder whose time passed before the permission was granted", async () => {
    const { notifications } = await planInterview("denied");
    await screen.findByText(/Notifications are off/);
    await waitForEmptyQueue();
    const replaceReminders = jest.spyOn(notifications, "replaceReminders");
    advanceCalendarDays(4);
    notifications.permission = "granted";
    backgroundAndResumeApp();
    await waitFor(() => expect(replaceReminders).toHaveBeenCalled());
    expect(replaceReminders).toHaveBeenNthCalledWith(1, [], expect.anything());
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

  it("opens the form for a second interview when its status is chosen again", async () => {
    await renderApplication({ status: "interview", interviewAt: getRelativeDate(-2) });
    await changeStatus("Interview");
    expect(await screen.findByLabelText("Place")).toBeOnTheScreen();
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
