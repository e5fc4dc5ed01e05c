/** Africa/Douala is UTC+1 all year. */
const DOUALA_OFFSET_MS = 3_600_000;

/** Returns the calendar date of `instant` in Africa/Douala, as YYYY-MM-DD. */
export function getDoualaDate(instant: Date): string {
  return new Date(instant.getTime() + DOUALA_OFFSET_MS).toISOString().slice(0, 10);
}
