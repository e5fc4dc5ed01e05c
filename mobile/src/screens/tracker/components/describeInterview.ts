import type { TFunction } from "i18next";
import { countDaysToInterview } from "../../../hooks/applications/applicationSchedule";

export function describeInterview(interviewAt: string, t: TFunction): string {
  const dayCount = countDaysToInterview(interviewAt);
  if (dayCount < 0) return t("tracker.interview.past");
  if (dayCount === 0) return t("tracker.interview.today");
  if (dayCount === 1) return t("tracker.interview.tomorrow");
  return t("tracker.interview.inDays", { dayCount });
}
