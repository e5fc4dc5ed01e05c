import { and, eq, gte, isNull, or, sql, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import {
  opportunities,
  opportunitySetVersion,
  type OpportunityRow,
} from "../../db/tables/opportunities.ts";

export function buildOpenCondition(today: string): SQL | undefined {
  return and(
    eq(opportunities.status, "open"),
    or(isNull(opportunities.deadline), gte(opportunities.deadline, today)),
  );
}

export async function findOpportunity(
  executor: Executor,
  id: string,
): Promise<OpportunityRow | undefined> {
  const [opportunity] = await executor.select().from(opportunities).where(eq(opportunities.id, id));
  return opportunity;
}

export function listOpenOpportunities(
  executor: Executor,
  today: string,
): Promise<OpportunityRow[]> {
  return executor.select().from(opportunities).where(buildOpenCondition(today));
}

/** Call it in every transaction that writes to `opportunities`. */
export async function incrementOpportunitySetVersion(executor: Executor): Promise<void> {
  await executor
    .insert(opportunitySetVersion)
    .values({ id: 1, version: 1 })
    .onDuplicateKeyUpdate({ set: { version: sql`${opportunitySetVersion.version} + 1` } });
}
