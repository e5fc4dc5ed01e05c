import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  text,
  varchar,
} from "drizzle-orm/mysql-core";
import { CONTACT_CHANNELS, REQUEST_STATES, THEMES } from "../../domain/enums.ts";
import { instant, uuid } from "../columns.ts";
import { users } from "./users.ts";

export const supportRequests = mysqlTable(
  "support_requests",
  {
    id: uuid().primaryKey(),
    /** Null once the beneficiary's account is erased. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    theme: mysqlEnum(THEMES).notNull(),
    description: text().notNull(),
    contactChannel: mysqlEnum(CONTACT_CHANNELS).notNull(),
    contactPhone: varchar({ length: 20 }),
    notifyOnReply: boolean().notNull().default(false),
    state: mysqlEnum(REQUEST_STATES).notNull(),
    advisorId: uuid().references(() => users.id, { onDelete: "set null" }),
    createdAt: instant().notNull(),
    /** The time of the last state change or message; an internal note leaves it unchanged. */
    updatedAt: instant().notNull(),
    /** The time of the beneficiary's oldest unanswered text; null when no reply is due. */
    waitingSince: instant(),
    /** The time of the last transition to `resolved`. */
    resolvedAt: instant(),
    /**
     * One ascending sort key for the inbox, measured from a date in the far future: negative for
     * waiting requests (longest wait first), positive for the others (latest update first).
     */
    inboxRank: bigint({ mode: "number" }).generatedAlwaysAs(
      sql`coalesce(timestampdiff(microsecond, '2200-01-01', waiting_since), timestampdiff(microsecond, updated_at, '2200-01-01'))`,
      { mode: "stored" },
    ),
  },
  (table) => [
    index("support_requests_user_state").on(table.userId, table.state),
    index("support_requests_advisor_state").on(table.advisorId, table.state),
    index("support_requests_rank").on(table.inboxRank),
    index("support_requests_state_rank").on(table.state, table.inboxRank),
    index("support_requests_advisor_rank").on(table.advisorId, table.inboxRank),
    // Covering indexes for the counts, which every staff client refetches on each change.
    index("support_requests_state_counts").on(table.state, table.theme, table.waitingSince),
    index("support_requests_unassigned_counts").on(table.advisorId, table.state, table.theme),
  ],
);

export type SupportRequestRow = Omit<typeof supportRequests.$inferSelect, "inboxRank">;

export const requestMessages = mysqlTable(
  "request_messages",
  {
    /** Arrival order. Never sent to a client: a gap would reveal an internal note. */
    sequence: bigint({ mode: "number", unsigned: true }).autoincrement().primaryKey(),
    id: uuid().notNull().unique("request_messages_id"),
    requestId: uuid()
      .notNull()
      .references(() => supportRequests.id, { onDelete: "cascade" }),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    body: text().notNull(),
    internal: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index("request_messages_request_sequence").on(table.requestId, table.sequence)],
);

export type RequestMessageRow = Omit<typeof requestMessages.$inferSelect, "sequence">;

export const requestReadMarkers = mysqlTable(
  "request_read_markers",
  {
    requestId: uuid()
      .notNull()
      .references(() => supportRequests.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** 0 when the user has read the description only. */
    lastReadSequence: bigint({ mode: "number", unsigned: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.requestId, table.userId] })],
);

export const requestEvents = mysqlTable("request_events", {
  sequence: int({ unsigned: true }).autoincrement().primaryKey(),
  id: uuid().notNull().unique("request_events_id"),
  requestId: uuid()
    .notNull()
    .references(() => supportRequests.id, { onDelete: "cascade" }),
  /** Null in the event that records the submission. */
  fromState: mysqlEnum(REQUEST_STATES),
  toState: mysqlEnum(REQUEST_STATES).notNull(),
  actorId: uuid().references(() => users.id, { onDelete: "set null" }),
  at: instant().notNull(),
});

export type RequestEventRow = Omit<typeof requestEvents.$inferSelect, "sequence">;
