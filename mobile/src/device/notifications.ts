export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface Reminder {
  /** Identifies the application to open. Never displayed. */
  opportunityId: string;
  /** Epoch milliseconds. */
  triggerAt: number;
}

export interface ReminderText {
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
}

/** Local notifications only: no push token is ever requested. */
export interface NotificationAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Makes `reminders` the only scheduled ones. */
  replaceReminders(reminders: Reminder[], text: ReminderText): Promise<void>;
  /** Also dismisses delivered reminders. */
  cancelAllReminders(): Promise<void>;
  /** Also reports, once, a tap that started the app. Returns the function that unsubscribes. */
  subscribeToReminderTaps(listener: (opportunityId: string) => void): () => void;
}
