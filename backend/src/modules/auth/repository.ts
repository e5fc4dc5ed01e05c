import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/connection.ts";
import {
  rateLimits,
  sessions,
  signInCodes,
  type SessionRow,
  type SignInCodeRow,
} from "../../db/tables/auth.ts";

export async function upsertCode(executor: Executor, code: SignInCodeRow): Promise<void> {
  await executor.insert(signInCodes).values(code).onDuplicateKeyUpdate({ set: code });
}

export async function lockCode(
  transaction: Transaction,
  identifier: string,
): Promise<SignInCodeRow | undefined> {
  const [code] = await transaction
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.identifier, identifier))
    .for("update");
  return code;
}

export async function incrementFailedAttemptCount(
  executor: Executor,
  identifier: string,
): Promise<void> {
  await executor
    .update(signInCodes)
    .set({ failedAttemptCount: sql`${signInCodes.failedAttemptCount} + 1` })
    .where(eq(signInCodes.identifier, identifier));
}

export async function deleteCode(executor: Executor, identifier: string): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.identifier, identifier));
}

export async function insertSession(executor: Executor, session: SessionRow): Promise<void> {
  await executor.insert(sessions).values(session);
}

/** Returns false when the session is revoked, or expired at `now`. */
export async function extendSession(
  executor: Executor,
  sessionId: string,
  now: Date,
  expiresAt: Date,
): Promise<boolean> {
  const [result] = await executor
    .update(sessions)
    .set({ expiresAt })
    .where(and(eq(sessions.id, sessionId), gt(sessions.expiresAt, now)));
  return result.affectedRows === 1;
}

/** Shortens each session of the user that would expire after `maxExpiresAt`. */
export async function capUserSessions(
  executor: Executor,
  userId: string,
  maxExpiresAt: Date,
): Promise<void> {
  await executor
    .update(sessions)
    .set({ expiresAt: maxExpiresAt })
    .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, maxExpiresAt)));
}

export async function deleteSession(executor: Executor, sessionId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteUserSessions(executor: Executor, userId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.userId, userId));
}

export async function deleteExpiredCredentials(executor: Executor, now: Date): Promise<void> {
  await executor.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await executor.delete(sessions).where(lt(sessions.expiresAt, now));
  await executor.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
