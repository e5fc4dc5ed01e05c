import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { TFunction } from "i18next";
import type { Tone } from "../../design-system";

const LONG_WAIT_MINUTES = 48 * 60;

/** The time from `since` to `now` in its largest whole unit, such as "3 hours". */
export function formatWaitingTime(t: TFunction, since: string, now: number): string {
  const minutes = differenceInMinutes(now, since);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days > 0) return t("staff.duration.days", { count: days });
  if (hours > 0) return t("staff.duration.hours", { count: hours });
  return t("staff.duration.minutes", { minutes: Math.max(1, minutes) });
}

export function getWaitingTone(since: string, now: number): Tone {
  return differenceInMinutes(now, since) >= LONG_WAIT_MINUTES ? "warning" : "secondary";
}
