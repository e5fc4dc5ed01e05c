import { and, eq, inArray, lte } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/connection.ts";
import { supportRequests, type SupportRequestRow } from "../../db/tables/requests.ts";
import { lockUser } from "../users/repository.ts";
import { OPEN_STATES } from "./stateMachine.ts";

export async function findRequest(
  executor: Executor,
  requestId: string,
): Promise<SupportRequestRow | undefined> {
  const [request] = await executor
    .select()
    .from(supportRequests)
    .where(eq(supportRequests.id, requestId));
  return request;
}

/**
 * Locks the owner's `users` row, then the request. Every writer uses that order: an update of
 * `state` takes a shared lock on the owner for its foreign key, so the reverse order deadlocks.
 */
export async function lockRequest(
  transaction: Transaction,
  requestId: string,
): Promise<SupportRequestRow | undefined> {
  const ownerId = (await findRequest(transaction, requestId))?.userId;
  if (ownerId) await lockUser(transaction, ownerId);
  const [request] = await transaction
    .select()
    .from(supportRequests)
    .where(eq(supportRequests.id, requestId))
    .for("update");
  return request;
}

/** Returns false when `request.id` already exists. */
export async function insertRequestIfAbsent(
  executor: Executor,
  request: SupportRequestRow,
): Promise<boolean> {
  const [result] = await executor.insert(supportRequests).ignore().values(request);
  return result.affectedRows === 1;
}

export async function updateRequest(
  executor: Executor,
  requestId: string,
  changes: Partial<SupportRequestRow>,
): Promise<void> {
  await executor.update(supportRequests).set(changes).where(eq(supportRequests.id, requestId));
}

export function findOpenRequests(executor: Executor, userId: string): Promise<SupportRequestRow[]> {
  return executor
    .select()
    .from(supportRequests)
    .where(and(eq(supportRequests.userId, userId), inArray(supportRequests.state, OPEN_STATES)));
}

export async function findRequestIdsResolvedBy(
  executor: Executor,
  cutoff: Date,
): Promise<string[]> {
  const rows = await executor
    .select({ id: supportRequests.id })
    .from(supportRequests)
    .where(and(eq(supportRequests.state, "resolved"), lte(supportRequests.resolvedAt, cutoff)));
  return rows.map((row) => row.id);
}
