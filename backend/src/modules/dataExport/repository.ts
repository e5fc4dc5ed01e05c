import { and, eq, getTableColumns } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import { accessLog } from "../../db/tables/accessLog.ts";
import { sessions, type SessionRow } from "../../db/tables/auth.ts";
import { photos, type PhotoRow } from "../../db/tables/photos.ts";
import {
  questionnaireResults,
  type QuestionnaireResultRow,
} from "../../db/tables/questionnaires.ts";
import {
  requestEvents,
  requestMessages,
  supportRequests,
  type RequestEventRow,
  type RequestMessageRow,
  type SupportRequestRow,
} from "../../db/tables/requests.ts";
import { users } from "../../db/tables/users.ts";
import type { DataExport } from "./schemas.ts";

export function listSessionsOfUser(executor: Executor, userId: string): Promise<SessionRow[]> {
  return executor.select().from(sessions).where(eq(sessions.userId, userId));
}

export function listPhotosOfUser(executor: Executor, userId: string): Promise<PhotoRow[]> {
  return executor.select().from(photos).where(eq(photos.ownerId, userId)).orderBy(photos.createdAt);
}

export function listResultsOfUser(
  executor: Executor,
  userId: string,
): Promise<QuestionnaireResultRow[]> {
  return executor
    .select()
    .from(questionnaireResults)
    .where(eq(questionnaireResults.userId, userId))
    .orderBy(questionnaireResults.takenAt);
}

export function listRequestsOfUser(
  executor: Executor,
  userId: string,
): Promise<(SupportRequestRow & { advisorName: string | null })[]> {
  return executor
    .select({ ...getTableColumns(supportRequests), advisorName: users.staffName })
    .from(supportRequests)
    .leftJoin(users, eq(users.id, supportRequests.advisorId))
    .where(eq(supportRequests.userId, userId))
    .orderBy(supportRequests.createdAt);
}

export function listEventsOfUser(executor: Executor, userId: string): Promise<RequestEventRow[]> {
  return executor
    .select(getTableColumns(requestEvents))
    .from(requestEvents)
    .innerJoin(supportRequests, eq(supportRequests.id, requestEvents.requestId))
    .where(eq(supportRequests.userId, userId))
    .orderBy(requestEvents.sequence);
}

/** Returns the messages of the user's requests, without internal notes. */
export function listMessagesOfUser(
  executor: Executor,
  userId: string,
): Promise<(RequestMessageRow & { authorName: string | null })[]> {
  return executor
    .select({ ...getTableColumns(requestMessages), authorName: users.staffName })
    .from(requestMessages)
    .innerJoin(supportRequests, eq(supportRequests.id, requestMessages.requestId))
    .innerJoin(users, eq(users.id, requestMessages.authorId))
    .where(and(eq(supportRequests.userId, userId), eq(requestMessages.internal, false)))
    .orderBy(requestMessages.sequence);
}

export function listStaffReadsOfUser(
  executor: Executor,
  userId: string,
): Promise<DataExport["accessLog"]> {
  const { resource, requestId, at } = accessLog;
  return executor
    .select({ staffName: users.staffName, resource, requestId, at })
    .from(accessLog)
    .innerJoin(users, eq(users.id, accessLog.staffId))
    .where(eq(accessLog.beneficiaryId, userId))
    .orderBy(accessLog.id);
}
