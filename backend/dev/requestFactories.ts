import { randomUUID } from "node:crypto";
import {
  requestEvents,
  requestMessages,
  supportRequests,
  type RequestEventRow,
  type RequestMessageRow,
  type SupportRequestRow,
} from "../src/db/tables/requests.ts";
import type { UserRow } from "../src/db/tables/users.ts";
import { addMilliseconds } from "../src/domain/calendar.ts";
import type { RequestState } from "../src/domain/enums.ts";
import type { FactoryContext } from "./factories.ts";

// As in factories.ts, `build…` returns a row and `create…` also inserts it.

const STATE_HISTORY: Record<RequestState, RequestState[]> = {
  submitted: ["submitted"],
  assigned: ["submitted", "assigned"],
  in_progress: ["submitted", "assigned", "in_progress"],
  resolved: ["submitted", "assigned", "in_progress", "resolved"],
  closed: ["submitted", "assigned", "in_progress", "resolved", "closed"],
  cancelled: ["submitted", "cancelled"],
};

/** The default state is `assigned` when `overrides` has an `advisorId`, otherwise `submitted`. */
export function buildRequest(
  now: Date,
  userId: string,
  overrides: Partial<SupportRequestRow> = {},
): SupportRequestRow {
  const state = overrides.state ?? (overrides.advisorId ? "assigned" : "submitted");
  const createdAt = overrides.createdAt ?? now;
  const updatedAt = overrides.updatedAt ?? createdAt;
  return {
    id: randomUUID(),
    userId,
    theme: "stability",
    description: "Je cherche une chambre à louer pour moi et mes deux enfants.",
    contactChannel: "in_app",
    contactPhone: null,
    notifyOnReply: false,
    state,
    advisorId: null,
    createdAt,
    updatedAt,
    waitingSince: state === "submitted" || state === "assigned" ? createdAt : null,
    resolvedAt: state === "resolved" ? updatedAt : null,
    ...overrides,
  };
}

/** The events that lead to `request.state`, spread evenly from `createdAt` to `updatedAt`. */
export function buildEvents(request: SupportRequestRow): RequestEventRow[] {
  const states = STATE_HISTORY[request.state];
  const durationMs = request.updatedAt.getTime() - request.createdAt.getTime();
  const intervalMs = durationMs / Math.max(1, states.length - 1);
  return states.map((toState, index) => ({
    id: randomUUID(),
    requestId: request.id,
    fromState: states[index - 1] ?? null,
    toState,
    actorId: ["assigned", "in_progress", "resolved"].includes(toState)
      ? request.advisorId
      : request.userId,
    at: addMilliseconds(request.createdAt, index * intervalMs),
  }));
}

/** Also inserts the request's events. */
export async function createRequest(
  { database, clock }: FactoryContext,
  owner: Pick<UserRow, "id">,
  overrides: Partial<SupportRequestRow> = {},
): Promise<SupportRequestRow> {
  const request = buildRequest(clock.now(), owner.id, overrides);
  await database.insert(supportRequests).values(request);
  await database.insert(requestEvents).values(buildEvents(request));
  return request;
}

export function buildMessage(
  now: Date,
  requestId: string,
  authorId: string,
  overrides: Partial<RequestMessageRow> = {},
): RequestMessageRow {
  return {
    id: randomUUID(),
    requestId,
    authorId,
    body: "Bonjour, merci pour votre message.",
    internal: false,
    createdAt: now,
    ...overrides,
  };
}

/** Leaves the request's state and timestamps unchanged. */
export async function createMessage(
  { database, clock }: FactoryContext,
  request: Pick<SupportRequestRow, "id">,
  author: Pick<UserRow, "id">,
  overrides: Partial<RequestMessageRow> = {},
): Promise<RequestMessageRow> {
  const message = buildMessage(clock.now(), request.id, author.id, overrides);
  await database.insert(requestMessages).values(message);
  return message;
}
