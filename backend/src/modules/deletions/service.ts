import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/connection.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { getToday } from "../../domain/calendar.ts";
import { ApiError } from "../../http/errors.ts";
import { createPage, decodeCursor, type PageQuery } from "../../http/pagination.ts";
import { publishRequestChange, publishWorkloadChange } from "../../realtime/publish.ts";
import { disconnectUserSockets } from "../../realtime/rooms.ts";
import { deleteCode } from "../auth/repository.ts";
import { deletePhotoFiles } from "../photos/photoFiles.ts";
import { deleteOwnerPhotos } from "../photos/repository.ts";
import { closeOpenRequests } from "../requests/transitions.ts";
import { lockUser, updateUser } from "../users/repository.ts";
import { presentUser, type User } from "../users/schemas.ts";
import { computeDeadline } from "./deadline.ts";
import { lockExistingUser } from "../users/lockExistingUser.ts";
import {
  countPendingDeletions,
  deleteUser,
  eraseRequestContent,
  findPendingDeletions,
} from "./repository.ts";
import { sortKeySchema, type PendingDeletionPage } from "./schemas.ts";

function setDeletionRequestedAt(
  { database }: AppContext,
  userId: string,
  deletionRequestedAt: Date | null,
): Promise<User> {
  return runTransaction(database, async (transaction) => {
    // Without the lock, a withdrawal could report success for an account that is being erased.
    const user = await lockExistingUser(transaction, userId);
    await updateUser(transaction, userId, { deletionRequestedAt });
    return presentUser({ ...user, deletionRequestedAt });
  });
}

export function requestDeletion(context: AppContext, user: UserRow): Promise<User> {
  return setDeletionRequestedAt(context, user.id, context.clock.now());
}

export function withdrawDeletion(context: AppContext, user: UserRow): Promise<User> {
  return setDeletionRequestedAt(context, user.id, null);
}

export async function listPendingDeletions(
  { database, clock }: AppContext,
  { cursor, limit }: PageQuery,
): Promise<PendingDeletionPage> {
  const rows = await findPendingDeletions(database, {
    after: decodeCursor(cursor, sortKeySchema),
    limit: limit + 1,
  });
  const today = getToday(clock);
  const deletions = rows.map((row) => ({ ...row, ...computeDeadline(row.requestedAt, today) }));
  return {
    ...createPage(deletions, limit, ({ requestedAt, userId }) => ({ requestedAt, userId })),
    totalCount: await countPendingDeletions(database),
  };
}

/** Throws `not_found` unless the account has a pending deletion request. */
export async function eraseAccount(context: AppContext, userId: string): Promise<void> {
  const { requestChanges, storageKeys } = await runTransaction(
    context.database,
    async (transaction) => {
      const user = await lockUser(transaction, userId);
      if (!user?.deletionRequestedAt)
        throw new ApiError("not_found", "No pending deletion has this userId.");
      const requestChanges = await closeOpenRequests(transaction, userId, context.clock.now());
      const storageKeys = await deleteOwnerPhotos(transaction, userId);
      await eraseRequestContent(transaction, userId);
      await deleteCode(transaction, user.authId);
      await deleteUser(transaction, userId);
      return { requestChanges, storageKeys };
    },
  );

  // After a restore from backup, this line identifies the accounts to erase again.
  context.logger.info({ userId }, "Account erased");
  disconnectUserSockets(context, userId);
  for (const change of requestChanges) publishRequestChange(context, change);
  // Staff lists also show the name on the requests whose state did not change.
  publishWorkloadChange(context);
  await deletePhotoFiles(context, storageKeys);
}
