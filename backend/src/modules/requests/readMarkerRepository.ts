import { and, count, eq, gt, inArray, ne, sql } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import { requestMessages, requestReadMarkers } from "../../db/tables/requests.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { buildVisibilityCondition } from "./messageRepository.ts";

/** A coordinator is not a party to the conversation, so only internal notes count for that role. */
export async function countUnreadMessages(
  executor: Executor,
  reader: UserRow,
  requestIds: string[],
): Promise<Map<string, number>> {
  const rows = await executor
    .select({ requestId: requestMessages.requestId, unreadCount: count() })
    .from(requestMessages)
    .leftJoin(
      requestReadMarkers,
      and(
        eq(requestReadMarkers.requestId, requestMessages.requestId),
        eq(requestReadMarkers.userId, reader.id),
      ),
    )
    .where(
      and(
        inArray(requestMessages.requestId, requestIds),
        ne(requestMessages.authorId, reader.id),
        gt(requestMessages.sequence, sql`coalesce(${requestReadMarkers.lastReadSequence}, 0)`),
        buildVisibilityCondition(reader),
        reader.role === "coordinator" ? eq(requestMessages.internal, true) : undefined,
      ),
    )
    .groupBy(requestMessages.requestId);
  return new Map(rows.map((row) => [row.requestId, row.unreadCount]));
}

/** Returns those of `requestIds` in which the user has a read marker. */
export async function findReadRequestIds(
  executor: Executor,
  userId: string,
  requestIds: string[],
): Promise<string[]> {
  const rows = await executor
    .select({ requestId: requestReadMarkers.requestId })
    .from(requestReadMarkers)
    .where(
      and(eq(requestReadMarkers.userId, userId), inArray(requestReadMarkers.requestId, requestIds)),
    );
  return rows.map((row) => row.requestId);
}

/** Never moves a marker backwards, so calls may arrive in any order. */
export async function advanceReadMarker(
  executor: Executor,
  marker: typeof requestReadMarkers.$inferInsert,
): Promise<void> {
  await executor
    .insert(requestReadMarkers)
    .values(marker)
    .onDuplicateKeyUpdate({
      set: {
        lastReadSequence: sql`greatest(${requestReadMarkers.lastReadSequence}, ${marker.lastReadSequence})`,
      },
    });
}
