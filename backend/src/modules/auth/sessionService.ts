import { randomUUID } from "node:crypto";
import type { AppContext } from "../../context.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { addMilliseconds, DAY_MS } from "../../domain/calendar.ts";
import { ApiError } from "../../http/errors.ts";
import { findUserById, upsertUser } from "../users/repository.ts";
import { presentUser } from "../users/schemas.ts";
import { consumeCode } from "./codeService.ts";
import { deleteSession, extendSession, insertSession } from "./repository.ts";
import type { Session, VerifyCodeBody } from "./schemas.ts";
import {
  signAccessToken,
  signRefreshToken,
  verifyAccessToken,
  verifyRefreshToken,
} from "./tokens.ts";

/** Stored with each consent. Increment it when the app's privacy notice changes in substance. */
const PRIVACY_NOTICE_VERSION = "1";
const BENEFICIARY_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const STAFF_IDLE_TIMEOUT_MS = 7 * DAY_MS;

export function computeSessionExpiry(user: Pick<UserRow, "role">, now: Date): Date {
  return addMilliseconds(
    now,
    user.role === "beneficiary" ? BENEFICIARY_IDLE_TIMEOUT_MS : STAFF_IDLE_TIMEOUT_MS,
  );
}

async function getActiveUser({ database }: AppContext, userId: string): Promise<UserRow> {
  const user = await findUserById(database, userId);
  if (!user) throw new ApiError("account_erased", "The token's account no longer exists.");
  if (!user.isActive) throw new ApiError("unauthenticated", "The token's account is deactivated.");
  return user;
}

export async function createSession(context: AppContext, user: UserRow): Promise<Session> {
  const sessionId = randomUUID();
  await insertSession(context.database, {
    id: sessionId,
    userId: user.id,
    expiresAt: computeSessionExpiry(user, context.clock.now()),
  });
  return {
    accessToken: await signAccessToken(context, user),
    refreshToken: await signRefreshToken(context, user.id, sessionId),
    user: presentUser(user),
  };
}

export async function signInWithCode(context: AppContext, body: VerifyCodeBody): Promise<Session> {
  if (!body.privacyConsent) throw new ApiError("consent_required", "privacyConsent must be true.");
  await consumeCode(context, body.identifier, body.code);
  const now = context.clock.now();
  const user = await upsertUser(context.database, body.identifier, now, {
    language: body.language,
    consentAt: now,
    consentVersion: PRIVACY_NOTICE_VERSION,
  });
  if (!user.isActive) throw new ApiError("forbidden", "The account is deactivated.");
  return createSession(context, user);
}

/** The refresh token is not rotated, so a response lost on a weak network cannot end the session. */
export async function refreshSession(context: AppContext, refreshToken: string): Promise<Session> {
  const { userId, sessionId } = await verifyRefreshToken(context, refreshToken);
  const user = await getActiveUser(context, userId);
  const now = context.clock.now();
  const isExtended = await extendSession(
    context.database,
    sessionId,
    now,
    computeSessionExpiry(user, now),
  );
  if (!isExtended)
    throw new ApiError("unauthenticated", "The refresh token is revoked or expired.");
  return {
    accessToken: await signAccessToken(context, user),
    refreshToken,
    user: presentUser(user),
  };
}

export async function revokeSession(context: AppContext, refreshToken: string): Promise<void> {
  const { sessionId } = await verifyRefreshToken(context, refreshToken);
  await deleteSession(context.database, sessionId);
}

/** Reads the user from the database, so a role change or deactivation applies at once. */
export async function authenticateAccessToken(
  context: AppContext,
  accessToken: string,
): Promise<{ user: UserRow; expiresAt: Date }> {
  const { userId, expiresAt } = await verifyAccessToken(context, accessToken);
  return { user: await getActiveUser(context, userId), expiresAt };
}
