export function createFakeNotificationAdapter() {
  return { cancelAllReminders: async () => undefined };
}
