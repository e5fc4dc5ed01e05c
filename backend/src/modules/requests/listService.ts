import { z } from "zod";
import type { AppContext } from "../../context.ts";
import type { UserRow } from "../../db/tables/users.ts";
import type { RequestState, Theme } from "../../domain/enums.ts";
import { createPage, decodeCursor, type Page, type PageQuery } from "../../http/pagination.ts";
import { uuidSchema } from "../../http/schemas.ts";
import { recordStaffListReads } from "../accessLog/recordingService.ts";
import {
  countActiveRequestsByState,
  countUnassignedRequests,
  findRequests,
  findUnassignedRequests,
  getSortKey,
  type PageOptions,
  type RankedRequestRow,
  type RequestOrder,
} from "./listRepository.ts";
import type { RequestCounts, RequestListQuery, RequestSummary } from "./schemas.ts";
import { OPEN_STATES } from "./stateMachine.ts";
import { summariseRequests } from "./summaries.ts";

const MAX_DATETIME_MS = Date.UTC(9999, 11, 31);
const rankSortKeySchema = z.tuple([z.int(), uuidSchema]);
const dateSortKeySchema = z.tuple([z.int().min(0).max(MAX_DATETIME_MS), uuidSchema]);

async function loadPage(
  context: AppContext,
  reader: UserRow,
  { order, cursor, limit }: PageQuery & { order: RequestOrder },
  findRows: (page: PageOptions) => Promise<RankedRequestRow[]>,
): Promise<Page<RequestSummary>> {
  const after = decodeCursor(
    cursor,
    order === "longest_waiting" ? rankSortKeySchema : dateSortKeySchema,
  );
  const rows = await findRows({ order, after, rowCount: limit + 1 });
  const { items, nextCursor } = createPage(rows, limit, (row) => getSortKey(row, order));
  await recordStaffListReads(context, reader, items);
  return { items: await summariseRequests(context.database, reader, items), nextCursor };
}

export function listRequests(
  context: AppContext,
  reader: UserRow,
  { state, theme, ...pageQuery }: RequestListQuery,
): Promise<Page<RequestSummary>> {
  const states = state === "open" ? OPEN_STATES : state && [state];
  const order = reader.role === "beneficiary" ? "latest_update" : "longest_waiting";
  return loadPage(context, reader, { ...pageQuery, order }, (page) =>
    findRequests(context.database, { reader, states, theme }, page),
  );
}

export function listUnassignedRequests(
  context: AppContext,
  coordinator: UserRow,
  pageQuery: PageQuery,
): Promise<Page<RequestSummary>> {
  return loadPage(context, coordinator, { ...pageQuery, order: "oldest" }, (page) =>
    findUnassignedRequests(context.database, page),
  );
}

async function getUnassignedCount({ database }: AppContext, reader: UserRow): Promise<number> {
  if (reader.role === "beneficiary") return 0;
  return countUnassignedRequests(
    database,
    reader.role === "advisor" ? reader.staffThemes : undefined,
  );
}

export async function getRequestCounts(
  context: AppContext,
  reader: UserRow,
  theme: Theme | undefined,
): Promise<RequestCounts> {
  const [rows, unassignedCount] = await Promise.all([
    countActiveRequestsByState(context.database, { reader, theme }),
    getUnassignedCount(context, reader),
  ]);
  const getCount = (state: RequestState): number =>
    rows.find((row) => row.state === state)?.requestCount ?? 0;
  return {
    byState: {
      open: OPEN_STATES.reduce((sum, state) => sum + getCount(state), 0),
      submitted: getCount("submitted"),
      assigned: getCount("assigned"),
      in_progress: getCount("in_progress"),
      resolved: getCount("resolved"),
    },
    waitingCount: rows.reduce((sum, row) => sum + row.waitingCount, 0),
    unassignedCount,
  };
}
