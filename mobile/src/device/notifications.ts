export interface NotificationAdapter {
  cancelAllReminders(): Promise<void>;
}
