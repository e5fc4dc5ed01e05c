import type { Schemas } from "../api/types";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Returns today's date in Africa/Douala (UTC+1 all year) as YYYY-MM-DD, wherever the phone is. */
export function getToday(): string {
  return new Date(Date.now() + HOUR_MS).toISOString().slice(0, 10);
}

/** `calendarDate` is YYYY-MM-DD. Returns 0 for today and a negative count for a past date. */
export function countDaysUntil(calendarDate: string): number {
  return (Date.parse(calendarDate) - Date.parse(getToday())) / DAY_MS;
}

/** Also checks the deadline, which may have passed since a cached opportunity was fetched. */
export function isOpportunityClosed({
  status,
  deadline,
}: Pick<Schemas["OpportunityCard"], "status" | "deadline">): boolean {
  return status === "closed" || (deadline !== null && countDaysUntil(deadline) < 0);
}
