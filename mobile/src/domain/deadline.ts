import type { Schemas } from "../api/types";
import { getDoualaDate } from "./doualaDate";

const DAY_MS = 86_400_000;

/** Returns today's date in Africa/Douala as YYYY-MM-DD, wherever the phone is. */
export function getToday(): string {
  return getDoualaDate(new Date(Date.now()));
}

/** `calendarDate` is YYYY-MM-DD. Returns 0 for today and a negative count for a past date. */
export function countDaysUntil(calendarDate: string, today: string = getToday()): number {
  return (Date.parse(calendarDate) - Date.parse(today)) / DAY_MS;
}

/** Returns the midnight in Africa/Douala that ends the day of `deadline`. */
export function getClosingTime(deadline: string): Date {
  return new Date(Date.parse(`${deadline}T00:00:00+01:00`) + DAY_MS);
}

/** Also checks the deadline, which may have passed since a cached opportunity was fetched. */
export function isOpportunityClosed({
  status,
  deadline,
}: Pick<Schemas["OpportunityCard"], "status" | "deadline">): boolean {
  return status === "closed" || (deadline !== null && countDaysUntil(deadline) < 0);
}
