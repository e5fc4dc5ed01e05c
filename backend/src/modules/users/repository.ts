import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/connection.ts";
import { users, type UserRow } from "../../db/tables/users.ts";
import type { Language } from "../../domain/enums.ts";

export async function findUserById(
  executor: Executor,
  userId: string,
): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.id, userId));
  return user;
}

export async function findUserByIdentifier(
  executor: Executor,
  identifier: string,
): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.authId, identifier));
  return user;
}

/** Serialises the transactions of one user. Call it before checking a per-user limit. */
export async function lockUser(
  transaction: Transaction,
  userId: string,
): Promise<UserRow | undefined> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for("update");
  return user;
}

/** Locks in ascending id order, so that two callers cannot deadlock. Returns the ids that exist. */
export async function lockUsers(transaction: Transaction, userIds: string[]): Promise<string[]> {
  const lockedIds: string[] = [];
  for (const userId of [...new Set(userIds)].sort()) {
    if (await lockUser(transaction, userId)) lockedIds.push(userId);
  }
  return lockedIds;
}

export async function updateUser(
  executor: Executor,
  userId: string,
  changes: Partial<UserRow>,
): Promise<void> {
  await executor.update(users).set(changes).where(eq(users.id, userId));
}

interface SignInFields {
  language: Language;
  consentAt: Date;
  consentVersion: string;
}

/** Creates a beneficiary for a new `identifier`; otherwise updates the existing account with `fields`. */
export async function upsertSignedInUser(
  executor: Executor,
  identifier: string,
  fields: SignInFields,
): Promise<UserRow> {
  await executor
    .insert(users)
    .values({
      ...fields,
      id: randomUUID(),
      authId: identifier,
      role: "beneficiary",
      staffThemes: [],
      createdAt: fields.consentAt,
    })
    .onDuplicateKeyUpdate({ set: fields });
  const user = await findUserByIdentifier(executor, identifier);
  if (!user) throw new Error("The users row is missing after its upsert.");
  return user;
}
