import { z } from "zod";
import { addMilliseconds, DAY_MS, type Clock } from "../domain/calendar.ts";

export const uuidSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: uuidSchema });

/** A Date in a response; JSON serialisation writes it as ISO 8601. */
export const timestampSchema = z.date();

/** When the user made a write that the app queued. Pass it to `resolveWriteTime`. */
export const occurredAtSchema = z.iso.datetime({ offset: true }).optional();

/** An older `occurredAt` comes from a phone whose clock was reset. */
const MAX_WRITE_AGE_MS = 365 * DAY_MS;

/** Returns `occurredAt`, or the server's time when it is absent, in the future or implausibly old. */
export function resolveWriteTime(clock: Clock, occurredAt: string | undefined): Date {
  const now = clock.now();
  if (occurredAt === undefined) return now;
  const writeTime = new Date(occurredAt);
  return writeTime > now || writeTime < addMilliseconds(now, -MAX_WRITE_AGE_MS) ? now : writeTime;
}
