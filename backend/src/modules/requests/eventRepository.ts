import { eq } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import { requestEvents, type RequestEventRow } from "../../db/tables/requests.ts";

export async function findEvent(
  executor: Executor,
  eventId: string,
): Promise<RequestEventRow | undefined> {
  const [event] = await executor.select().from(requestEvents).where(eq(requestEvents.id, eventId));
  return event;
}
