import { and, desc, eq, like, lt, or, sql, type SQL } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/connection.ts";
import { applications, favourites } from "../../db/tables/applications.ts";
import { opportunities, type OpportunityRow } from "../../db/tables/opportunities.ts";
import type { OpportunityStatus } from "../../domain/enums.ts";
import { buildOpenCondition } from "../opportunities/repository.ts";
import type { ManagedOpportunitySummary, SortKey } from "./schemas.ts";

interface SummaryFilter {
  status: OpportunityStatus | undefined;
  /** From `splitWords`, so they contain no LIKE wildcard. */
  searchWords: string[];
  after: SortKey | undefined;
  today: string;
}

/** The collation ignores case and accents, but LIKE neither expands the œ ligature nor skips a hyphen. */
const searchableText = sql`replace(replace(lower(concat_ws(' ', ${opportunities.titleFr}, ${opportunities.titleEn}, ${opportunities.organiser}, ${opportunities.town})), 'œ', 'oe'), '-', '')`;

function buildStatusCondition(status: OpportunityStatus, today: string): SQL | undefined {
  if (status === "open") return buildOpenCondition(today);
  if (status === "draft") return eq(opportunities.status, "draft");
  return or(
    eq(opportunities.status, "closed"),
    and(eq(opportunities.status, "open"), lt(opportunities.deadline, today)),
  );
}

export function listOpportunitySummaries(
  executor: Executor,
  { status, searchWords, after, today }: SummaryFilter,
  rowLimit: number,
): Promise<ManagedOpportunitySummary[]> {
  const { id, type, titleFr, titleEn, organiser, region, town, deadline, createdAt } =
    opportunities;
  return executor
    .select({
      id,
      type,
      titleFr,
      titleEn,
      organiser,
      region,
      town,
      deadline,
      createdAt,
      status: opportunities.status,
      favouriteCount: executor.$count(favourites, eq(favourites.opportunityId, id)),
      applicationCount: executor.$count(applications, eq(applications.opportunityId, id)),
    })
    .from(opportunities)
    .where(
      and(
        status && buildStatusCondition(status, today),
        after &&
          or(lt(createdAt, after.createdAt), and(eq(createdAt, after.createdAt), lt(id, after.id))),
        ...searchWords.map((word) => like(searchableText, `%${word}%`)),
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(rowLimit);
}

/** Returns false when `opportunity.id` already exists. */
export async function insertOpportunityIfAbsent(
  executor: Executor,
  opportunity: typeof opportunities.$inferInsert,
): Promise<boolean> {
  const [result] = await executor.insert(opportunities).ignore().values(opportunity);
  return result.affectedRows === 1;
}

export async function lockOpportunity(
  transaction: Transaction,
  id: string,
): Promise<OpportunityRow | undefined> {
  const [opportunity] = await transaction
    .select()
    .from(opportunities)
    .where(eq(opportunities.id, id))
    .for("update");
  return opportunity;
}

export async function updateOpportunity(
  executor: Executor,
  opportunity: OpportunityRow,
): Promise<void> {
  const { id, ...columns } = opportunity;
  await executor.update(opportunities).set(columns).where(eq(opportunities.id, id));
}

export async function deleteOpportunity(executor: Executor, id: string): Promise<void> {
  await executor.delete(opportunities).where(eq(opportunities.id, id));
}
