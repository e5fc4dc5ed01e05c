import type { NotificationAdapter } from "../../src/device/notifications";

export const previewNotificationAdapter: NotificationAdapter = {
  cancelAllReminders: async () => undefined,
};
