import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/connection.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { resolveWriteTime } from "../../http/schemas.ts";
import { getPublishedOpportunity } from "../opportunities/publishedOpportunity.ts";
import { lockExistingUser } from "../users/lockExistingUser.ts";
import { createCardPresenter } from "../opportunities/cards.ts";
import {
  deleteFavourite,
  findFavourite,
  insertFavourite,
  listFavouriteRows,
} from "./repository.ts";
import type { Favourite } from "./schemas.ts";

export async function listFavourites(context: AppContext, user: UserRow): Promise<Favourite[]> {
  const presentCard = await createCardPresenter(context, user);
  const rows = await listFavouriteRows(context.database, user.id);
  return rows.map(({ opportunity, createdAt }) => ({
    opportunity: presentCard(opportunity),
    createdAt,
  }));
}

/** Accepts a closed opportunity, so that the removal of a closed favourite can be undone. */
export async function saveFavourite(
  context: AppContext,
  user: UserRow,
  opportunityId: string,
  occurredAt: string | undefined,
): Promise<{ favourite: Favourite; isCreated: boolean }> {
  const presentCard = await createCardPresenter(context, user);
  const opportunity = presentCard(await getPublishedOpportunity(context, opportunityId));
  const key = { userId: user.id, opportunityId };
  return runTransaction(context.database, async (transaction) => {
    await lockExistingUser(transaction, user.id);
    const existingRow = await findFavourite(transaction, key);
    const createdAt = existingRow?.createdAt ?? resolveWriteTime(context.clock, occurredAt);
    if (!existingRow) await insertFavourite(transaction, { ...key, createdAt });
    return { favourite: { opportunity, createdAt }, isCreated: !existingRow };
  });
}

export function removeFavourite(
  { database }: AppContext,
  user: UserRow,
  opportunityId: string,
): Promise<void> {
  return deleteFavourite(database, { userId: user.id, opportunityId });
}
