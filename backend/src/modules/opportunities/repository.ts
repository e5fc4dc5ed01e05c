import { and, desc, eq, gte, inArray, isNotNull, isNull, ne, or, sql, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import { applications, favourites } from "../../db/tables/applications.ts";
import {
  opportunities,
  opportunitySetVersion,
  type OpportunityRow,
} from "../../db/tables/opportunities.ts";

/** Every column that a card, the score or the search needs; excludes the long texts. */
export const summaryColumns = {
  id: opportunities.id,
  type: opportunities.type,
  titleFr: opportunities.titleFr,
  titleEn: opportunities.titleEn,
  organiser: opportunities.organiser,
  sectors: opportunities.sectors,
  skills: opportunities.skills,
  minEducation: opportunities.minEducation,
  region: opportunities.region,
  town: opportunities.town,
  lat: opportunities.lat,
  lng: opportunities.lng,
  deadline: opportunities.deadline,
  status: opportunities.status,
  version: opportunities.version,
  createdAt: opportunities.createdAt,
};
export type OpportunitySummaryRow = Pick<OpportunityRow, keyof typeof summaryColumns>;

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

/** Newest first. */
export function listOpenOpportunityVersions(
  executor: Executor,
  today: string,
): Promise<Pick<OpportunityRow, "id" | "version">[]> {
  return executor
    .select({ id: opportunities.id, version: opportunities.version })
    .from(opportunities)
    .where(buildOpenCondition(today))
    .orderBy(desc(opportunities.createdAt), desc(opportunities.id));
}

export function listSummariesByIds(
  executor: Executor,
  ids: string[],
): Promise<OpportunitySummaryRow[]> {
  return executor.select(summaryColumns).from(opportunities).where(inArray(opportunities.id, ids));
}

/** A beneficiary can read an open opportunity, and a closed one that they saved or applied to. */
export async function listReadableOpportunities(
  executor: Executor,
  userId: string,
  ids: string[],
  today: string,
): Promise<OpportunityRow[]> {
  const isSavedOrApplied = and(
    ne(opportunities.status, "draft"),
    or(isNotNull(favourites.userId), isNotNull(applications.userId)),
  );
  const rows = await executor
    .select({ opportunity: opportunities })
    .from(opportunities)
    .leftJoin(
      favourites,
      and(eq(favourites.userId, userId), eq(favourites.opportunityId, opportunities.id)),
    )
    .leftJoin(
      applications,
      and(eq(applications.userId, userId), eq(applications.opportunityId, opportunities.id)),
    )
    .where(and(inArray(opportunities.id, ids), or(buildOpenCondition(today), isSavedOrApplied)));
  return rows.map((row) => row.opportunity);
}

export async function getOpportunitySetVersion(executor: Executor): Promise<number> {
  const [row] = await executor
    .select({ version: opportunitySetVersion.version })
    .from(opportunitySetVersion);
  return row?.version ?? 0;
}

/** Call it in every transaction that writes to `opportunities`. */
export async function incrementOpportunitySetVersion(executor: Executor): Promise<void> {
  await executor
    .insert(opportunitySetVersion)
    .values({ id: 1, version: 1 })
    .onDuplicateKeyUpdate({ set: { version: sql`${opportunitySetVersion.version} + 1` } });
}
