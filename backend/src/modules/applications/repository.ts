import { and, desc, eq, getTableColumns, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import {
  applicationHistory,
  applications,
  type ApplicationHistoryRow,
  type ApplicationRow,
} from "../../db/tables/applications.ts";
import { opportunities } from "../../db/tables/opportunities.ts";
import { summaryColumns, type OpportunitySummaryRow } from "../opportunities/repository.ts";

type ApplicationKey = Pick<ApplicationRow, "userId" | "opportunityId">;

function buildKeyCondition({ userId, opportunityId }: ApplicationKey): SQL | undefined {
  return and(eq(applications.userId, userId), eq(applications.opportunityId, opportunityId));
}

export function listApplicationRows(
  executor: Executor,
  userId: string,
): Promise<{ application: ApplicationRow; opportunity: OpportunitySummaryRow }[]> {
  return executor
    .select({ application: applications, opportunity: summaryColumns })
    .from(applications)
    .innerJoin(opportunities, eq(opportunities.id, applications.opportunityId))
    .where(eq(applications.userId, userId))
    .orderBy(desc(applications.createdAt), applications.id);
}

export async function findApplication(
  executor: Executor,
  key: ApplicationKey,
): Promise<ApplicationRow | undefined> {
  const [application] = await executor.select().from(applications).where(buildKeyCondition(key));
  return application;
}

export async function insertApplication(
  executor: Executor,
  application: ApplicationRow,
): Promise<void> {
  await executor.insert(applications).values(application);
}

export async function updateApplicationRow(
  executor: Executor,
  id: string,
  changes: Partial<ApplicationRow>,
): Promise<void> {
  await executor.update(applications).set(changes).where(eq(applications.id, id));
}

export async function deleteApplication(executor: Executor, key: ApplicationKey): Promise<void> {
  await executor.delete(applications).where(buildKeyCondition(key));
}

export function listHistoryOfUser(
  executor: Executor,
  userId: string,
): Promise<ApplicationHistoryRow[]> {
  return executor
    .select(getTableColumns(applicationHistory))
    .from(applicationHistory)
    .innerJoin(applications, eq(applications.id, applicationHistory.applicationId))
    .where(eq(applications.userId, userId))
    .orderBy(applicationHistory.id);
}

export function listHistoryOfApplication(
  executor: Executor,
  applicationId: string,
): Promise<ApplicationHistoryRow[]> {
  return executor
    .select()
    .from(applicationHistory)
    .where(eq(applicationHistory.applicationId, applicationId))
    .orderBy(applicationHistory.id);
}

/** Records the `status` of `application`, dated with its `updatedAt`. */
export async function insertHistoryEntry(
  executor: Executor,
  application: ApplicationRow,
): Promise<void> {
  await executor.insert(applicationHistory).values({
    applicationId: application.id,
    status: application.status,
    at: application.updatedAt,
  });
}
