import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import type { TrackedApplication } from "./trackedApplication";

const FOLLOW_UP_DAY_COUNT = 14;
/** In the phone's time zone. */
const REMINDER_HOUR = 18;
const STATUS_SORT_RANKS = { applied: 1, interview: 1, accepted: 2, rejected: 3, withdrawn: 3 };

export function getStatusChangedAt({ history, createdAt }: TrackedApplication): string {
  return history.at(-1)?.at ?? createdAt;
}

/** Returns the days spent at `applied`, or null while no follow-up is due. */
export function getFollowUpDayCount(application: TrackedApplication): number | null {
  const dayCount = differenceInCalendarDays(Date.now(), getStatusChangedAt(application));
  return application.status === "applied" && dayCount >= FOLLOW_UP_DAY_COUNT ? dayCount : null;
}

/** Returns 0 for today and a negative count for a past interview. */
export function countDaysToInterview(interviewAt: string): number {
  return differenceInCalendarDays(interviewAt, Date.now());
}

/** Returns null unless the status is `interview` and its date is today or later. */
export function getUpcomingInterviewAt({ status, interviewAt }: TrackedApplication): string | null {
  return status === "interview" && interviewAt && countDaysToInterview(interviewAt) >= 0
    ? interviewAt
    : null;
}

/** Returns epoch milliseconds on the evening before `interviewAt`, or null when that has passed. */
export function getReminderTime(interviewAt: Date | string | null): number | null {
  if (!interviewAt) return null;
  const reminderTime = setHours(startOfDay(subDays(interviewAt, 1)), REMINDER_HOUR).getTime();
  return reminderTime > Date.now() ? reminderTime : null;
}

function getSortRank(application: TrackedApplication): number {
  return getUpcomingInterviewAt(application) ? 0 : STATUS_SORT_RANKS[application.status];
}

function getSortTime(application: TrackedApplication): number {
  const interviewAt = getUpcomingInterviewAt(application);
  return interviewAt ? Date.parse(interviewAt) : -Date.parse(getStatusChangedAt(application));
}

/** Upcoming interviews, soonest first; then undecided, accepted and ended applications, latest change first. */
export function sortApplications(applications: TrackedApplication[]): TrackedApplication[] {
  return [...applications].sort(
    (first, second) =>
      getSortRank(first) - getSortRank(second) || getSortTime(first) - getSortTime(second),
  );
}
