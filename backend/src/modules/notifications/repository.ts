import { and, eq, isNull, lte, or } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import { users } from "../../db/tables/users.ts";
import { addMilliseconds, HOUR_MS } from "../../domain/calendar.ts";

const MIN_NOTIFICATION_INTERVAL_MS = HOUR_MS;

/** One conditional UPDATE, so exactly one of several concurrent callers gets true in each interval. */
export async function claimNotification(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<boolean> {
  const cutoff = addMilliseconds(now, -MIN_NOTIFICATION_INTERVAL_MS);
  const [result] = await executor
    .update(users)
    .set({ lastNotifiedAt: now })
    .where(
      and(
        eq(users.id, userId),
        or(isNull(users.lastNotifiedAt), lte(users.lastNotifiedAt, cutoff)),
      ),
    );
  return result.affectedRows === 1;
}
