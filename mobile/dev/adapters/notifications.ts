import type { NotificationAdapter } from "../../src/device/notifications";

/** A browser cannot schedule a notification, so the preview logs each reminder to the console. */
export const previewNotificationAdapter: NotificationAdapter = {
  // Only an explicit entry denies it, because headless browsers deny the real permission.
  getPermission: async () =>
    localStorage.getItem("preview:notificationPermission") === "denied" ? "denied" : "granted",
  requestPermission: () => previewNotificationAdapter.getPermission(),
  openSettings: async () => console.info("The phone would open the app's settings."),
  async replaceReminders(reminders, { body }) {
    for (const { triggerAt } of reminders)
      console.info(`Reminder at ${new Date(triggerAt).toISOString()}: ${body}`);
  },
  cancelAllReminders: async () => console.info("All reminders are cancelled."),
  subscribeToReminderTaps: () => () => undefined,
};
