import { eq, inArray } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import { profiles } from "../../db/tables/profiles.ts";
import { users } from "../../db/tables/users.ts";
import type { RequestSummary } from "./schemas.ts";

export async function findStaffNames(
  executor: Executor,
  userIds: string[],
): Promise<Map<string, string | null>> {
  const rows = await executor
    .select({ id: users.id, staffName: users.staffName })
    .from(users)
    .where(inArray(users.id, userIds));
  return new Map(rows.map((row) => [row.id, row.staffName]));
}

export function findBeneficiarySummaries(
  executor: Executor,
  userIds: string[],
): Promise<NonNullable<RequestSummary["beneficiary"]>[]> {
  return executor
    .select({
      id: users.id,
      language: users.language,
      fullName: profiles.fullName,
      region: profiles.region,
      town: profiles.town,
    })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(inArray(users.id, userIds));
}
