import {
  bigint,
  boolean,
  index,
  int,
  mysqlEnum,
  mysqlTable,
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
    updatedAt: instant().notNull(),
  },
  (table) => [
    index("support_requests_user_state").on(table.userId, table.state),
    index("support_requests_advisor_state").on(table.advisorId, table.state),
  ],
);

export type SupportRequestRow = typeof supportRequests.$inferSelect;

export const requestMessages = mysqlTable(
  "request_messages",
  {
    /** Arrival order on the server. */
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
