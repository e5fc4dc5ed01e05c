import type { AppContext } from "../../context.ts";
import type { Executor } from "../../db/connection.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { listApplicationRows, listHistoryOfUser } from "../applications/repository.ts";
import { listFavouriteRows } from "../favourites/repository.ts";
import { findProfile } from "../profiles/repository.ts";
import {
  listEventsOfUser,
  listMessagesOfUser,
  listPhotosOfUser,
  listRequestsOfUser,
  listResultsOfUser,
  listSessionsOfUser,
  listStaffReadsOfUser,
} from "./repository.ts";
import { dataExportSchema, type DataExport } from "./schemas.ts";

async function loadApplications(
  executor: Executor,
  userId: string,
): Promise<DataExport["applications"]> {
  const rows = await listApplicationRows(executor, userId);
  const history = await listHistoryOfUser(executor, userId);
  return rows.map(({ application, opportunity }) => ({
    ...application,
    opportunity,
    history: history.filter(({ applicationId }) => applicationId === application.id),
  }));
}

async function loadRequests(executor: Executor, userId: string): Promise<DataExport["requests"]> {
  const requests = await listRequestsOfUser(executor, userId);
  const events = await listEventsOfUser(executor, userId);
  const messages = await listMessagesOfUser(executor, userId);
  return requests.map((request) => ({
    ...request,
    events: events.filter(({ requestId }) => requestId === request.id),
    messages: messages.filter(({ requestId }) => requestId === request.id),
  }));
}

export async function exportUserData(
  { database, clock, settings }: AppContext,
  user: UserRow,
): Promise<DataExport> {
  const records: DataExport = {
    exportedAt: clock.now(),
    controller: { agencyName: settings.agencyName, privacyContact: settings.privacyContact },
    account: { ...user, identifier: user.authId },
    sessions: await listSessionsOfUser(database, user.id),
    profile: (await findProfile(database, user.id)) ?? null,
    favourites: await listFavouriteRows(database, user.id),
    applications: await loadApplications(database, user.id),
    questionnaireResults: await listResultsOfUser(database, user.id),
    requests: await loadRequests(database, user.id),
    photos: await listPhotosOfUser(database, user.id),
    accessLog: await listStaffReadsOfUser(database, user.id),
  };
  return dataExportSchema.parse(records);
}
