import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { expoNotificationAdapter } from "../../src/device/expo/notifications";

// It has no push function, so a call to one fails the test.
jest.mock("expo-notifications", () => {
  const state = {};
  return {
    state,
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler(handler) {
      state.handler = handler;
    },
    getPermissionsAsync: async () => state.permission,
    setNotificationChannelAsync: async (id) => state.channelIds.push(id),
    async requestPermissionsAsync() {
      state.channelIdsAtPrompt = [...state.channelIds];
      return { status: "denied" };
    },
    scheduleNotificationAsync: async (request) => state.scheduled.push(request),
    cancelAllScheduledNotificationsAsync: async () => state.scheduled.splice(0),
    dismissAllNotificationsAsync: async () => state.delivered.splice(0),
    getLastNotificationResponse: () => state.lastResponse,
    clearLastNotificationResponse() {
      state.lastResponse = null;
    },
    addNotificationResponseReceivedListener(listener) {
      state.listeners.add(listener);
      return { remove: () => state.listeners.delete(listener) };
    },
  };
});

const { state } = Notifications;
const TEXT = { title: "Reminder", body: "Tomorrow", channelName: "Reminders" };
const REMINDER = { opportunityId: "first", triggerAt: 1_900_000_000_000 };
const RESPONSE = { notification: { request: { content: { data: { opportunityId: "first" } } } } };

beforeEach(() => {
  Object.assign(state, {
    channelIds: [],
    scheduled: [],
    delivered: [],
    lastResponse: null,
    listeners: new Set(),
  });
});

it("reports the permission as undetermined while Android can still prompt", async () => {
  state.permission = { status: "denied", canAskAgain: true };
  expect(await expoNotificationAdapter.getPermission()).toBe("undetermined");
});

it("reports the permission as denied once only the settings can grant it", async () => {
  state.permission = { status: "denied", canAskAgain: false };
  expect(await expoNotificationAdapter.getPermission()).toBe("denied");
});

it("gives a foreground reminder the sound that Android's banner needs", async () => {
  expect(await state.handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it("returns the user's answer to the permission prompt", async () => {
  expect(await expoNotificationAdapter.requestPermission("Reminders")).toBe("denied");
});

it("creates the channel before the prompt, on Android only", async () => {
  await expoNotificationAdapter.requestPermission("Reminders");
  expect(state.channelIdsAtPrompt).toEqual(Platform.OS === "android" ? ["reminders"] : []);
});

it("keeps only the last of two concurrent schedules", async () => {
  await Promise.all([
    expoNotificationAdapter.replaceReminders([{ ...REMINDER, opportunityId: "outdated" }], TEXT),
    expoNotificationAdapter.replaceReminders([REMINDER], TEXT),
  ]);
  expect(state.scheduled).toMatchObject([
    {
      content: { title: "Reminder", body: "Tomorrow", data: { opportunityId: "first" } },
      trigger: { type: "date", date: REMINDER.triggerAt, channelId: "reminders" },
    },
  ]);
});

it("cancels scheduled, delivered and tapped reminders, even during scheduling", async () => {
  Object.assign(state, { delivered: [RESPONSE.notification], lastResponse: RESPONSE });
  await Promise.all([
    expoNotificationAdapter.replaceReminders([REMINDER], TEXT),
    expoNotificationAdapter.cancelAllReminders(),
  ]);
  expect(state).toMatchObject({ scheduled: [], delivered: [], lastResponse: null });
});

it("reports the tap that started the app once", () => {
  state.lastResponse = RESPONSE;
  const listener = jest.fn();
  expoNotificationAdapter.subscribeToReminderTaps(listener);
  expoNotificationAdapter.subscribeToReminderTaps(listener);
  expect(listener.mock.calls).toEqual([["first"]]);
});

it("reports taps until unsubscribed", () => {
  const listener = jest.fn();
  const emitTap = () => state.listeners.forEach((nativeListener) => nativeListener(RESPONSE));
  const unsubscribe = expoNotificationAdapter.subscribeToReminderTaps(listener);
  emitTap();
  unsubscribe();
  emitTap();
  expect(listener.mock.calls).toEqual([["first"]]);
});
