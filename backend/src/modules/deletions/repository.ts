import { and, eq, gt, inArray, isNotNull, or, sql, type SQL } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/connection.ts";
import { profiles } from "../../db/tables/profiles.ts";
import { requestMessages, supportRequests } from "../../db/tables/requests.ts";
import { users } from "../../db/tables/users.ts";
import { OPEN_STATES } from "../requests/stateMachine.ts";
import type { PendingDeletion, SortKey } from "./schemas.ts";

const IS_PENDING = isNotNull(users.deletionRequestedAt);

function buildKeysetCondition({ requestedAt, userId }: SortKey): SQL | undefined {
  return or(
    gt(users.deletionRequestedAt, requestedAt),
    and(eq(users.deletionRequestedAt, requestedAt), gt(users.id, userId)),
  );
}

/** Oldest first, which puts overdue requests at the top. */
export function findPendingDeletions(
  executor: Executor,
  { after, limit }: { after: SortKey | undefined; limit: number },
): Promise<Omit<PendingDeletion, "deadline" | "remainingDayCount">[]> {
  return executor
    .select({
      userId: users.id,
      fullName: profiles.fullName,
      identifier: users.authId,
      // As an expression, because the column's type is nullable and `IS_PENDING` excludes null.
      requestedAt: sql`${users.deletionRequestedAt}`.mapWith(users.deletionRequestedAt),
      openRequestCount: executor.$count(
        supportRequests,
        and(eq(supportRequests.userId, users.id), inArray(supportRequests.state, OPEN_STATES)),
      ),
    })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(and(IS_PENDING, after && buildKeysetCondition(after)))
    .orderBy(users.deletionRequestedAt, users.id)
    .limit(limit);
}

export async function countPendingDeletions(executor: Executor): Promise<number> {
  return executor.$count(users, IS_PENDING);
}

/** Deletes staff messages and internal notes too, because they can name the user. */
export async function eraseRequestContent(transaction: Transaction, userId: string): Promise<void> {
  const isOwnedByUser = eq(supportRequests.userId, userId);
  // Selected first: MariaDB runs a DELETE with an IN subquery as a full table scan.
  const requests = await transaction
    .select({ id: supportRequests.id })
    .from(supportRequests)
    .where(isOwnedByUser);
  const requestIds = requests.map(({ id }) => id);
  await transaction.delete(requestMessages).where(inArray(requestMessages.requestId, requestIds));
  await transaction
    .update(supportRequests)
    .set({ description: "", contactChannel: "in_app", contactPhone: null, notifyOnReply: false })
    .where(isOwnedByUser);
}

/** Foreign keys delete the user's other rows, and set the references in requests and events to null. */
export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.delete(users).where(eq(users.id, userId));
}
