import { and, asc, count, desc, eq, gt, inArray, isNull, lt, or, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/connection.ts";
import { supportRequests } from "../../db/tables/requests.ts";
import { users, type UserRow } from "../../db/tables/users.ts";
import type { RequestState, Theme } from "../../domain/enums.ts";
import { ACTIVE_STATES, OPEN_STATES } from "./stateMachine.ts";

export type RankedRequestRow = typeof supportRequests.$inferSelect;

const SORT_ORDERS = {
  longest_waiting: { field: "inboxRank", direction: asc, isAfter: gt },
  latest_update: { field: "updatedAt", direction: desc, isAfter: lt },
  oldest: { field: "createdAt", direction: asc, isAfter: gt },
} as const;

export type RequestOrder = keyof typeof SORT_ORDERS;

/** The value of the sort column (a date as epoch milliseconds), then the id that breaks ties. */
type SortKey = [value: number, id: string];

export interface PageOptions {
  order: RequestOrder;
  after: SortKey | undefined;
  rowCount: number;
}

interface RequestFilter {
  reader: UserRow;
  states?: RequestState[];
  theme?: Theme;
}

export function getSortKey(request: RankedRequestRow, order: RequestOrder): SortKey {
  return [Number(request[SORT_ORDERS[order].field]), request.id];
}

function buildKeysetCondition(order: RequestOrder, [value, id]: SortKey): SQL | undefined {
  const { field, isAfter } = SORT_ORDERS[order];
  const column = supportRequests[field];
  const boundary = field === "inboxRank" ? value : new Date(value);
  return or(isAfter(column, boundary), and(eq(column, boundary), isAfter(supportRequests.id, id)));
}

function selectPage(
  executor: Executor,
  condition: SQL | undefined,
  { order, after, rowCount }: PageOptions,
): Promise<RankedRequestRow[]> {
  const { field, direction } = SORT_ORDERS[order];
  return executor
    .select()
    .from(supportRequests)
    .where(and(condition, after && buildKeysetCondition(order, after)))
    .orderBy(direction(supportRequests[field]), direction(supportRequests.id))
    .limit(rowCount);
}

function buildFilterCondition({ reader, states, theme }: RequestFilter): SQL | undefined {
  return and(
    reader.role === "beneficiary" ? eq(supportRequests.userId, reader.id) : undefined,
    reader.role === "advisor" ? eq(supportRequests.advisorId, reader.id) : undefined,
    states && inArray(supportRequests.state, states),
    theme && eq(supportRequests.theme, theme),
  );
}

export function findRequests(
  executor: Executor,
  filter: RequestFilter,
  page: PageOptions,
): Promise<RankedRequestRow[]> {
  return selectPage(executor, buildFilterCondition(filter), page);
}

export function countActiveRequestsByState(
  executor: Executor,
  filter: Omit<RequestFilter, "states">,
): Promise<{ state: RequestState; requestCount: number; waitingCount: number }[]> {
  return executor
    .select({
      state: supportRequests.state,
      requestCount: count(),
      waitingCount: count(supportRequests.waitingSince),
    })
    .from(supportRequests)
    .where(buildFilterCondition({ ...filter, states: ACTIVE_STATES }))
    .groupBy(supportRequests.state);
}

/** Reads the ids first: with a subquery, MySQL does not use the index on `advisor_id` for the OR. */
async function buildUnassignedCondition(executor: Executor): Promise<SQL | undefined> {
  const unavailableStaff = await executor
    .select({ id: users.id })
    .from(users)
    .where(
      or(eq(users.role, "coordinator"), and(eq(users.role, "advisor"), eq(users.isActive, false))),
    );
  const unavailableIds = unavailableStaff.map((member) => member.id);
  return and(
    inArray(supportRequests.state, OPEN_STATES),
    or(isNull(supportRequests.advisorId), inArray(supportRequests.advisorId, unavailableIds)),
  );
}

/** Finds the open requests that have no active advisor. */
export async function findUnassignedRequests(
  executor: Executor,
  page: PageOptions,
): Promise<RankedRequestRow[]> {
  return selectPage(executor, await buildUnassignedCondition(executor), page);
}

export async function countUnassignedRequests(
  executor: Executor,
  themes?: Theme[],
): Promise<number> {
  const isUnassigned = await buildUnassignedCondition(executor);
  return executor.$count(
    supportRequests,
    and(isUnassigned, themes && inArray(supportRequests.theme, themes)),
  );
}
