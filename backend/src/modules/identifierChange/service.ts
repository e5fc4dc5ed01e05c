import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/connection.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { isEmailIdentifier } from "../../domain/identifier.ts";
import { ApiError } from "../../http/errors.ts";
import { consumeRateLimit, type RateLimit } from "../../http/rateLimit.ts";
import { consumeCode, sendCode } from "../auth/codeService.ts";
import { deleteCode } from "../auth/repository.ts";
import { presentUser, type User } from "../users/schemas.ts";
import { replaceContactPhone, updateIdentifier } from "./repository.ts";
import type { ChangeIdentifierBody } from "./schemas.ts";

/** The limit per identifier does not bound an account that sends codes to many numbers. */
const CODES_PER_ACCOUNT: RateLimit = {
  name: "identifier-codes-per-account",
  maxCount: 10,
  windowSeconds: 3600,
};

/** Does not look `identifier` up, so the response never tells whether another account has it. */
export async function sendIdentifierCode(
  context: AppContext,
  user: UserRow,
  identifier: string,
  ipAddress: string | undefined,
): Promise<void> {
  if (identifier === user.authId)
    throw new ApiError("identifier_in_use", "identifier is already the caller's own.");
  await consumeRateLimit(context, CODES_PER_ACCOUNT, user.id);
  await sendCode(context, { identifier, language: user.language, ipAddress });
}

export async function changeIdentifier(
  context: AppContext,
  user: UserRow,
  { identifier, code }: ChangeIdentifierBody,
): Promise<User> {
  // A replay after a lost response; the first call consumed the code.
  if (identifier === user.authId) return presentUser(user);

  await consumeCode(context, identifier, code);
  await runTransaction(context.database, async (transaction) => {
    const isUpdated = await updateIdentifier(transaction, user.id, identifier);
    if (!isUpdated) throw new ApiError("identifier_in_use", "Another account has this identifier.");
    await deleteCode(transaction, user.authId);
    // The previous number may be reassigned, so calls and SMS about requests follow the new one.
    if (!isEmailIdentifier(identifier))
      await replaceContactPhone(transaction, user.id, user.authId, identifier);
  });
  return presentUser({ ...user, authId: identifier });
}
