export function createFakeNotificationAdapter() {
  let tapListener = null;
  let unhandledOpportunityId = null;

  const adapter = {
    permission: "undetermined",
    /** What the user answers to the system prompt. */
    promptResult: "granted",
    scheduledReminders: [],
    getPermission: async () => adapter.permission,
    requestPermission: jest.fn(async () => {
      adapter.permission = adapter.promptResult;
      return adapter.permission;
    }),
    openSettings: jest.fn(async () => undefined),
    async replaceReminders(reminders, { title, body }) {
      adapter.scheduledReminders = reminders.map((reminder) => ({ ...reminder, title, body }));
    },
    async cancelAllReminders() {
      adapter.scheduledReminders = [];
    },
    subscribeToReminderTaps(listener) {
      tapListener = listener;
      if (unhandledOpportunityId) listener(unhandledOpportunityId);
      unhandledOpportunityId = null;
      return () => {
        tapListener = null;
      };
    },
    /** Called before `renderApp`, it is the tap that starts the app. */
    tapReminder(opportunityId) {
      if (tapListener) tapListener(opportunityId);
      else unhandledOpportunityId = opportunityId;
    },
  };
  return adapter;
}
