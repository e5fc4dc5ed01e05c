import { addMilliseconds, DAY_MS, getDoualaDate } from "../../domain/calendar.ts";
import { LIMITS } from "../../domain/limits.ts";

/** `today` and `deadline` are dates in Africa/Douala, as YYYY-MM-DD. */
export function computeDeadline(
  requestedAt: Date,
  today: string,
): { deadline: string; remainingDayCount: number } {
  const deadline = getDoualaDate(
    addMilliseconds(requestedAt, LIMITS.deletionDeadlineDays * DAY_MS),
  );
  return { deadline, remainingDayCount: (Date.parse(deadline) - Date.parse(today)) / DAY_MS };
}
