import { asc, eq } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import { requestEvents, type RequestEventRow } from "../../db/tables/requests.ts";

export async function findEvent(
  executor: Executor,
  eventId: string,
): Promise<RequestEventRow | undefined> {
  const [event] = await executor.select().from(requestEvents).where(eq(requestEvents.id, eventId));
  return event;
}

export async function insertEvent(executor: Executor, event: RequestEventRow): Promise<void> {
  await executor.insert(requestEvents).values(event);
}

export async function findEvents(
  executor: Executor,
  requestId: string,
): Promise<RequestEventRow[]> {
  const rows = await executor
    .select()
    .from(requestEvents)
    .where(eq(requestEvents.requestId, requestId))
    .orderBy(asc(requestEvents.sequence));
  return rows.map(({ sequence, ...event }) => event);
}
