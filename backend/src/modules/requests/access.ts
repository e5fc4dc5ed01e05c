import type { Executor, Transaction } from "../../db/connection.ts";
import type { SupportRequestRow } from "../../db/tables/requests.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { ApiError } from "../../http/errors.ts";
import { findRequest, lockRequest } from "./repository.ts";

function canReadRequest(user: UserRow, request: SupportRequestRow): boolean {
  switch (user.role) {
    case "beneficiary":
      return request.userId === user.id;
    case "advisor":
      return request.advisorId === user.id;
    case "coordinator":
      return true;
  }
}

export function createRequestNotFoundError(): ApiError {
  return new ApiError("not_found", "No request with this id is available to the caller.");
}

/** Throws the same `not_found` for a missing request and for one that `user` may not read. */
function requireReadAccess(
  user: UserRow,
  request: SupportRequestRow | undefined,
): SupportRequestRow {
  if (!request || !canReadRequest(user, request)) throw createRequestNotFoundError();
  return request;
}

export async function getReadableRequest(
  executor: Executor,
  user: UserRow,
  requestId: string,
): Promise<SupportRequestRow> {
  return requireReadAccess(user, await findRequest(executor, requestId));
}

/** Like `getReadableRequest`, and holds the locks of the request and its owner. */
export async function lockReadableRequest(
  transaction: Transaction,
  user: UserRow,
  requestId: string,
): Promise<SupportRequestRow> {
  return requireReadAccess(user, await lockRequest(transaction, requestId));
}
