import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { createSerialExecutor } from "../../offline/serialExecutor";
import type { NotificationAdapter, Reminder, ReminderText } from "../notifications";
import { runSystemActivity } from "../systemActivity";

const CHANNEL_ID = "reminders";

// Without a handler, a reminder that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Interleaved changes could schedule a reminder after sign-out has cancelled them all. */
const changeScheduleInOrder = createSerialExecutor();

async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleReminder(
  { opportunityId, triggerAt }: Reminder,
  { title, body }: ReminderText,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { opportunityId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

export const expoNotificationAdapter: NotificationAdapter = {
  async getPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 reports `denied` before the first prompt.
    return status === "denied" && canAskAgain ? "undetermined" : status;
  },

  async requestPermission(channelName) {
    // Android 13 shows no prompt until a channel exists.
    await createChannel(channelName);
    return (await runSystemActivity(() => Notifications.requestPermissionsAsync())).status;
  },

  openSettings: () => Linking.openSettings(),

  replaceReminders: (reminders, text) =>
    changeScheduleInOrder(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      if (reminders.length > 0) await createChannel(text.channelName);
      for (const reminder of reminders) await scheduleReminder(reminder, text);
    }),

  cancelAllReminders: () =>
    changeScheduleInOrder(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    }),

  subscribeToReminderTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const opportunityId = response?.notification.request.content.data?.opportunityId;
      if (typeof opportunityId !== "string") return;
      Notifications.clearLastNotificationResponse();
      listener(opportunityId);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
