import type { AppContext } from "../../context.ts";
import { runTransaction, type Executor } from "../../db/connection.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { ApiError } from "../../http/errors.ts";
import { createPage, decodeCursor, type Page, type PageQuery } from "../../http/pagination.ts";
import { uuidSchema } from "../../http/schemas.ts";
import { recordStaffReads } from "../accessLog/recordingService.ts";
import { getReadableRequest, lockReadableRequest } from "./access.ts";
import { findMessages, findMessageSequence } from "./messageRepository.ts";
import { advanceReadMarker } from "./readMarkerRepository.ts";
import type { RequestMessage } from "./schemas.ts";

export function createMessageNotFoundError(): ApiError {
  return new ApiError("not_found", "No message with this id is available to the caller.");
}

async function getMessageSequence(
  executor: Executor,
  reader: UserRow,
  requestId: string,
  messageId: string,
): Promise<number> {
  const sequence = await findMessageSequence(executor, { requestId, reader }, messageId);
  if (sequence === undefined) throw createMessageNotFoundError();
  return sequence;
}

/** The cursor holds a message id, since gaps between sequence numbers would reveal internal notes. */
export async function listMessages(
  context: AppContext,
  reader: UserRow,
  requestId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<RequestMessage>> {
  const request = await getReadableRequest(context.database, reader, requestId);
  const cursorMessageId = decodeCursor(cursor, uuidSchema);
  const beforeSequence = cursorMessageId
    ? await getMessageSequence(context.database, reader, requestId, cursorMessageId)
    : undefined;
  const messages = await findMessages(
    context.database,
    { requestId, reader },
    { beforeSequence, rowCount: limit + 1 },
  );
  await recordStaffReads(context, reader, [request], ["request"]);
  return createPage(messages, limit, (message) => message.id);
}

export function markThreadRead(
  { database }: AppContext,
  reader: UserRow,
  requestId: string,
  messageId: string | undefined,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    // Alone, the insert's foreign keys lock the request before its owner, and deadlock with a message.
    await lockReadableRequest(transaction, reader, requestId);
    const lastReadSequence = messageId
      ? await getMessageSequence(transaction, reader, requestId, messageId)
      : 0;
    await advanceReadMarker(transaction, { requestId, userId: reader.id, lastReadSequence });
  });
}
