import { and, desc, eq, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import { favourites, type FavouriteRow } from "../../db/tables/applications.ts";
import { opportunities } from "../../db/tables/opportunities.ts";
import { summaryColumns, type OpportunitySummaryRow } from "../opportunities/repository.ts";

type FavouriteKey = Pick<FavouriteRow, "userId" | "opportunityId">;

function buildKeyCondition({ userId, opportunityId }: FavouriteKey): SQL | undefined {
  return and(eq(favourites.userId, userId), eq(favourites.opportunityId, opportunityId));
}

export function listFavouriteRows(
  executor: Executor,
  userId: string,
): Promise<{ opportunity: OpportunitySummaryRow; createdAt: Date }[]> {
  return executor
    .select({ opportunity: summaryColumns, createdAt: favourites.createdAt })
    .from(favourites)
    .innerJoin(opportunities, eq(opportunities.id, favourites.opportunityId))
    .where(eq(favourites.userId, userId))
    .orderBy(desc(favourites.createdAt), favourites.opportunityId);
}

export async function findFavourite(
  executor: Executor,
  key: FavouriteKey,
): Promise<FavouriteRow | undefined> {
  const [favourite] = await executor.select().from(favourites).where(buildKeyCondition(key));
  return favourite;
}

export async function insertFavourite(executor: Executor, favourite: FavouriteRow): Promise<void> {
  await executor.insert(favourites).values(favourite);
}

export async function deleteFavourite(executor: Executor, key: FavouriteKey): Promise<void> {
  await executor.delete(favourites).where(buildKeyCondition(key));
}
