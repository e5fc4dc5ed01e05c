import type { NotificationAdapter } from "../notifications";

export const expoNotificationAdapter: NotificationAdapter = {
  cancelAllReminders: async () => undefined,
};
