import type { Executor } from "../../db/connection.ts";
import { accessLog } from "../../db/tables/accessLog.ts";

type AccessLogEntry = Omit<typeof accessLog.$inferSelect, "id">;

export async function insertAccessLogEntries(
  executor: Executor,
  entries: AccessLogEntry[],
): Promise<void> {
  await executor.insert(accessLog).values(entries);
}
