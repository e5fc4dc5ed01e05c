import { eq } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import { profiles, type ProfileRow } from "../../db/tables/profiles.ts";

export async function findProfile(
  executor: Executor,
  userId: string,
): Promise<ProfileRow | undefined> {
  const [profile] = await executor.select().from(profiles).where(eq(profiles.userId, userId));
  return profile;
}

export async function upsertProfile(executor: Executor, profile: ProfileRow): Promise<void> {
  await executor.insert(profiles).values(profile).onDuplicateKeyUpdate({ set: profile });
}
