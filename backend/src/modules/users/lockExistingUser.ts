import type { Transaction } from "../../db/connection.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { ApiError } from "../../http/errors.ts";
import { lockUser } from "./repository.ts";

/** Locks the caller's row. Throws `account_erased` when an erasure committed since authentication. */
export async function lockExistingUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const user = await lockUser(transaction, userId);
  if (!user) throw new ApiError("account_erased", "The account was erased during the request.");
  return user;
}
