import { and, desc, eq, inArray, lt, max, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import { requestMessages, type RequestMessageRow } from "../../db/tables/requests.ts";
import { users, type UserRow } from "../../db/tables/users.ts";
import type { RequestMessage } from "./schemas.ts";

/** Newest first. */
function selectMessages(
  executor: Executor,
  condition: SQL | undefined,
  rowCount: number,
): Promise<RequestMessage[]> {
  return executor
    .select({
      id: requestMessages.id,
      requestId: requestMessages.requestId,
      authorId: requestMessages.authorId,
      authorName: users.staffName,
      body: requestMessages.body,
      internal: requestMessages.internal,
      createdAt: requestMessages.createdAt,
    })
    .from(requestMessages)
    .innerJoin(users, eq(users.id, requestMessages.authorId))
    .where(condition)
    .orderBy(desc(requestMessages.sequence))
    .limit(rowCount);
}

export function buildVisibilityCondition(reader: UserRow): SQL | undefined {
  return reader.role === "beneficiary" ? eq(requestMessages.internal, false) : undefined;
}

export async function findMessage(
  executor: Executor,
  messageId: string,
): Promise<RequestMessage | undefined> {
  const [message] = await selectMessages(executor, eq(requestMessages.id, messageId), 1);
  return message;
}

/** The messages of one request that `reader` may see. */
interface Thread {
  requestId: string;
  reader: UserRow;
}

function buildThreadCondition({ requestId, reader }: Thread): SQL | undefined {
  return and(eq(requestMessages.requestId, requestId), buildVisibilityCondition(reader));
}

export async function findMessageSequence(
  executor: Executor,
  thread: Thread,
  messageId: string,
): Promise<number | undefined> {
  const [message] = await executor
    .select({ sequence: requestMessages.sequence })
    .from(requestMessages)
    .where(and(buildThreadCondition(thread), eq(requestMessages.id, messageId)));
  return message?.sequence;
}

export function findMessages(
  executor: Executor,
  thread: Thread,
  { beforeSequence, rowCount }: { beforeSequence: number | undefined; rowCount: number },
): Promise<RequestMessage[]> {
  const isOlder =
    beforeSequence === undefined ? undefined : lt(requestMessages.sequence, beforeSequence);
  return selectMessages(executor, and(buildThreadCondition(thread), isOlder), rowCount);
}

/** Finds the newest message of each request, ignoring internal notes. */
export async function findLastMessages(
  executor: Executor,
  requestIds: string[],
): Promise<RequestMessage[]> {
  const rows = await executor
    .select({ sequence: max(requestMessages.sequence).mapWith(Number) })
    .from(requestMessages)
    .where(and(inArray(requestMessages.requestId, requestIds), eq(requestMessages.internal, false)))
    .groupBy(requestMessages.requestId);
  const sequences = rows.map((row) => row.sequence);
  return selectMessages(executor, inArray(requestMessages.sequence, sequences), requestIds.length);
}

/** Returns false when `message.id` already exists. */
export async function insertMessageIfAbsent(
  executor: Executor,
  message: RequestMessageRow,
): Promise<boolean> {
  const [result] = await executor.insert(requestMessages).ignore().values(message);
  return result.affectedRows === 1;
}
