import { and, eq, gte, inArray } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import { accessLog } from "../../db/tables/accessLog.ts";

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
