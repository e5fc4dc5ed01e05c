import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../design-system";
import type { Reminder } from "../../device/notifications";
import { useDevice } from "../useDevice";
import { getReminderTime, getUpcomingInterviewAt } from "./applicationSchedule";
import { isCreationRefused, type TrackedApplication } from "./trackedApplication";
import { useNotificationPermission } from "./useNotificationPermission";

function listReminders(applications: TrackedApplication[]): Reminder[] {
  return applications
    .filter((application) => application.reminderEnabled && !isCreationRefused(application))
    .flatMap((application) => {
      const triggerAt = getReminderTime(getUpcomingInterviewAt(application));
      return triggerAt === null ? [] : [{ opportunityId: application.opportunity.id, triggerAt }];
    });
}

/** Derives the scheduled reminders from `applications`, so that they follow edits made offline or on another phone. */
export function useReminderSync(applications: TrackedApplication[]): void {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const { permission } = useNotificationPermission();

  useEffect(() => {
    if (permission !== "granted") return;
    const text = {
      title: t("tracker.reminder.title"),
      body: t("tracker.reminder.body"),
      channelName: t("tracker.reminder.channelName"),
    };
    notifications
      .replaceReminders(listReminders(applications), text)
      .catch(() => showToast({ kind: "error", message: t("tracker.reminder.failed") }));
  }, [applications, notifications, permission, t]);
}
