export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Africa/Douala is UTC+1 all year. */
const DOUALA_OFFSET_MS = HOUR_MS;

export function addMilliseconds(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

/** Returns the calendar date of `instant` in Africa/Douala, as YYYY-MM-DD. */
export function getDoualaDate(instant: Date): string {
  return addMilliseconds(instant, DOUALA_OFFSET_MS).toISOString().slice(0, 10);
}

export function getToday(clock: Clock): string {
  return getDoualaDate(clock.now());
}

/** Returns the latest midnight in Africa/Douala. */
export function getStartOfToday(clock: Clock): Date {
  return addMilliseconds(new Date(getToday(clock)), -DOUALA_OFFSET_MS);
}
