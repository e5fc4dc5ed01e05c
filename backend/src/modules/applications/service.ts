import { randomUUID } from "node:crypto";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/connection.ts";
import type { ApplicationHistoryRow, ApplicationRow } from "../../db/tables/applications.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { groupByKeys } from "../../domain/groupByKeys.ts";
import { ApiError } from "../../http/errors.ts";
import { resolveWriteTime } from "../../http/schemas.ts";
import { lockExistingUser } from "../users/lockExistingUser.ts";
import { createCardPresenter, type OpportunityCard } from "../opportunities/cards.ts";
import { getPublishedOpportunity } from "../opportunities/publishedOpportunity.ts";
import {
  deleteApplication,
  findApplication,
  insertApplication,
  insertHistoryEntry,
  listApplicationRows,
  listHistoryOfApplication,
  listHistoryOfUser,
  updateApplicationRow,
} from "./repository.ts";
import type { Application, CreateApplicationBody, UpdateApplicationBody } from "./schemas.ts";

function presentApplication(
  row: ApplicationRow,
  opportunity: OpportunityCard,
  history: ApplicationHistoryRow[],
): Application {
  const { userId, opportunityId, ...fields } = row;
  return { ...fields, opportunity, history: history.map(({ status, at }) => ({ status, at })) };
}

export async function listApplications(context: AppContext, user: UserRow): Promise<Application[]> {
  const presentCard = await createCardPresenter(context, user);
  const rows = await listApplicationRows(context.database, user.id);
  const history = await listHistoryOfUser(context.database, user.id);
  const historyByApplicationId = groupByKeys(history, ({ applicationId }) => [applicationId]);
  return rows.map(({ application, opportunity }) =>
    presentApplication(
      application,
      presentCard(opportunity),
      historyByApplicationId.get(application.id) ?? [],
    ),
  );
}

function buildApplicationRow(
  userId: string,
  opportunityId: string,
  createdAt: Date,
): ApplicationRow {
  return {
    id: randomUUID(),
    userId,
    opportunityId,
    status: "applied",
    note: null,
    interviewAt: null,
    interviewLocation: null,
    reminderEnabled: true,
    createdAt,
    updatedAt: createdAt,
  };
}

/** A replay returns the existing application, even when the opportunity has closed since. */
export async function createApplication(
  context: AppContext,
  user: UserRow,
  { opportunityId, occurredAt }: CreateApplicationBody,
): Promise<{ application: Application; isCreated: boolean }> {
  const presentCard = await createCardPresenter(context, user);
  const opportunity = presentCard(await getPublishedOpportunity(context, opportunityId));
  return runTransaction(context.database, async (transaction) => {
    await lockExistingUser(transaction, user.id);
    const existingRow = await findApplication(transaction, { userId: user.id, opportunityId });
    const row =
      existingRow ??
      buildApplicationRow(user.id, opportunityId, resolveWriteTime(context.clock, occurredAt));
    if (!existingRow) {
      if (opportunity.status === "closed")
        throw new ApiError("opportunity_closed", `Opportunity ${opportunityId} is closed.`);
      await insertApplication(transaction, row);
      await insertHistoryEntry(transaction, row);
    }
    const history = await listHistoryOfApplication(transaction, row.id);
    return { application: presentApplication(row, opportunity, history), isCreated: !existingRow };
  });
}

/** An absent field is left out. Null and empty text both clear a column. */
function convertToColumns({
  status,
  note,
  interviewAt,
  interviewLocation,
  reminderEnabled,
}: UpdateApplicationBody): Partial<ApplicationRow> {
  const columns: Partial<ApplicationRow> = {};
  if (status !== undefined) columns.status = status;
  if (note !== undefined) columns.note = note || null;
  if (interviewAt !== undefined) columns.interviewAt = interviewAt ? new Date(interviewAt) : null;
  if (interviewLocation !== undefined) columns.interviewLocation = interviewLocation || null;
  if (reminderEnabled !== undefined) columns.reminderEnabled = reminderEnabled;
  return columns;
}

export async function updateApplication(
  context: AppContext,
  user: UserRow,
  opportunityId: string,
  body: UpdateApplicationBody,
): Promise<Application> {
  const changes = {
    ...convertToColumns(body),
    updatedAt: resolveWriteTime(context.clock, body.occurredAt),
  };
  const { row, history } = await runTransaction(context.database, async (transaction) => {
    await lockExistingUser(transaction, user.id);
    const existingRow = await findApplication(transaction, { userId: user.id, opportunityId });
    if (!existingRow)
      throw new ApiError("not_found", "The user has no application with this opportunityId.");
    const updatedRow = { ...existingRow, ...changes };
    await updateApplicationRow(transaction, existingRow.id, changes);
    if (updatedRow.status !== existingRow.status) await insertHistoryEntry(transaction, updatedRow);
    return {
      row: updatedRow,
      history: await listHistoryOfApplication(transaction, existingRow.id),
    };
  });
  const presentCard = await createCardPresenter(context, user);
  return presentApplication(
    row,
    presentCard(await getPublishedOpportunity(context, opportunityId)),
    history,
  );
}

export function removeApplication(
  { database }: AppContext,
  user: UserRow,
  opportunityId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    // Without the lock, a concurrent update could insert history for the deleted row.
    await lockExistingUser(transaction, user.id);
    await deleteApplication(transaction, { userId: user.id, opportunityId });
  });
}
