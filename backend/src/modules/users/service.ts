import type { AppContext } from "../../context.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { ApiError } from "../../http/errors.ts";
import { updateUser } from "./repository.ts";
import { presentUser, type UpdateUserBody, type User } from "./schemas.ts";

export async function updateUserSettings(
  { database }: AppContext,
  user: UserRow,
  changes: UpdateUserBody,
): Promise<User> {
  if (user.deletionRequestedAt && changes.personalisationEnabled !== undefined) {
    throw new ApiError("account_read_only", "Only language can change while deletion is pending.");
  }
  if (Object.keys(changes).length > 0) await updateUser(database, user.id, changes);
  return presentUser({ ...user, ...changes });
}
