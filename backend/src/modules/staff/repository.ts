import { and, asc, count, desc, eq, inArray } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/connection.ts";
import { profiles } from "../../db/tables/profiles.ts";
import { questionnaireResults } from "../../db/tables/questionnaires.ts";
import { supportRequests } from "../../db/tables/requests.ts";
import { users, type UserRow } from "../../db/tables/users.ts";
import { OPEN_STATES } from "../requests/stateMachine.ts";
import { STAFF_ROLES } from "./schemas.ts";

const IS_ACTIVE_COORDINATOR = and(eq(users.role, "coordinator"), eq(users.isActive, true));

/** Active members first, then by name. */
export function findStaff(executor: Executor): Promise<UserRow[]> {
  return executor
    .select()
    .from(users)
    .where(inArray(users.role, STAFF_ROLES))
    .orderBy(desc(users.isActive), asc(users.staffName), asc(users.id));
}

export function findActiveCoordinators(executor: Executor): Promise<UserRow[]> {
  return executor.select().from(users).where(IS_ACTIVE_COORDINATOR);
}

export function lockActiveCoordinators(transaction: Transaction): Promise<UserRow[]> {
  return transaction
    .select()
    .from(users)
    .where(IS_ACTIVE_COORDINATOR)
    .orderBy(asc(users.id))
    .for("update");
}

export async function hasProfileOrSupportRecords(
  executor: Executor,
  userId: string,
): Promise<boolean> {
  for (const table of [profiles, questionnaireResults, supportRequests]) {
    if ((await executor.$count(table, eq(table.userId, userId))) > 0) return true;
  }
  return false;
}

export async function countOpenRequestsByAdvisor(
  executor: Executor,
  advisorIds: string[],
): Promise<Map<string | null, number>> {
  const rows = await executor
    .select({ advisorId: supportRequests.advisorId, requestCount: count() })
    .from(supportRequests)
    .where(
      and(
        inArray(supportRequests.advisorId, advisorIds),
        inArray(supportRequests.state, OPEN_STATES),
      ),
    )
    .groupBy(supportRequests.advisorId);
  return new Map(rows.map((row) => [row.advisorId, row.requestCount]));
}
