import { and, count, desc, eq, gte, inArray, lt, sql } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import { accessLog } from "../../db/tables/accessLog.ts";
import { supportRequests } from "../../db/tables/requests.ts";
import { users } from "../../db/tables/users.ts";
import type { AccessLogEntry } from "./schemas.ts";

export async function insertAccessLogEntries(
  executor: Executor,
  entries: Omit<typeof accessLog.$inferSelect, "id">[],
): Promise<void> {
  await executor.insert(accessLog).values(entries);
}

/** Returns those of `requestIds` that have a logged read by the staff member at or after `since`. */
export async function findLoggedRequestIds(
  executor: Executor,
  staffId: string,
  requestIds: string[],
  since: Date,
): Promise<(string | null)[]> {
  const rows = await executor
    .selectDistinct({ requestId: accessLog.requestId })
    .from(accessLog)
    .where(
      and(
        inArray(accessLog.requestId, requestIds),
        eq(accessLog.staffId, staffId),
        gte(accessLog.at, since),
        eq(accessLog.resource, "request"),
      ),
    );
  return rows.map(({ requestId }) => requestId);
}

/** Merges the reads of one resource by one staff member on one day in Africa/Douala. Newest first. */
export function findDailyAccessEntries(
  executor: Executor,
  beneficiaryId: string,
  { beforeId, limit }: { beforeId: number | undefined; limit: number },
): Promise<AccessLogEntry[]> {
  const lastId = sql`max(${accessLog.id})`.mapWith(Number);
  const doualaDate = sql`date(convert_tz(${accessLog.at}, '+00:00', '+01:00'))`;
  return executor
    .select({
      id: lastId,
      staff: { id: users.id, name: users.staffName, role: users.role },
      resource: accessLog.resource,
      theme: supportRequests.theme,
      readCount: count(),
      lastReadAt: sql`max(${accessLog.at})`.mapWith(accessLog.at),
    })
    .from(accessLog)
    .innerJoin(users, eq(users.id, accessLog.staffId))
    .leftJoin(
      supportRequests,
      and(eq(supportRequests.id, accessLog.requestId), eq(accessLog.resource, "request")),
    )
    .where(eq(accessLog.beneficiaryId, beneficiaryId))
    .groupBy(
      doualaDate,
      users.id,
      users.staffName,
      users.role,
      accessLog.resource,
      supportRequests.theme,
    )
    .having(beforeId === undefined ? undefined : lt(lastId, beforeId))
    .orderBy(desc(lastId))
    .limit(limit);
}
