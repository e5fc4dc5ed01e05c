import { randomUUID } from "node:crypto";
import { eq, inArray } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/connection.ts";
import { users, type UserRow } from "../../db/tables/users.ts";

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
  const rows = await transaction
    .select({ id: users.id })
    // On a small table, the optimiser could scan another index and lock other rows.
    .from(users, { forceIndex: "PRIMARY" })
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for("update");
  return rows.map(({ id }) => id);
}

export async function updateUser(
  executor: Executor,
  userId: string,
  changes: Partial<UserRow>,
): Promise<void> {
  await executor.update(users).set(changes).where(eq(users.id, userId));
}

/**
 * Applies `changes` to the account of `identifier`; a missing one is created as a beneficiary.
 * In a transaction, the row stays locked.
 */
export async function upsertUser(
  executor: Executor,
  identifier: string,
  now: Date,
  changes: Partial<Pick<UserRow, "language" | "consentAt" | "consentVersion">> = {},
): Promise<UserRow> {
  await executor
    .insert(users)
    .values({
      id: randomUUID(),
      authId: identifier,
      role: "beneficiary",
      language: "fr",
      staffThemes: [],
      createdAt: now,
      ...changes,
    })
    .onDuplicateKeyUpdate({ set: { authId: identifier, ...changes } });
  const user = await findUserByIdentifier(executor, identifier);
  if (!user) throw new Error("The users row is missing after its upsert.");
  return user;
}
