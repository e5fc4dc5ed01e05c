import {
  boolean,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  unique,
  varchar,
} from "drizzle-orm/mysql-core";
import { APPLICATION_STATUSES } from "../../domain/enums.ts";
import { instant, uuid } from "../columns.ts";
import { opportunities } from "./opportunities.ts";
import { users } from "./users.ts";

export const favourites = mysqlTable(
  "favourites",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    opportunityId: uuid()
      .notNull()
      .references(() => opportunities.id),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.opportunityId] })],
);

export const applications = mysqlTable(
  "applications",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    opportunityId: uuid()
      .notNull()
      .references(() => opportunities.id),
    status: mysqlEnum(APPLICATION_STATUSES).notNull(),
    note: varchar({ length: 500 }),
    interviewAt: instant(),
    interviewLocation: varchar({ length: 200 }),
    reminderEnabled: boolean().notNull().default(true),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [unique("applications_user_opportunity").on(table.userId, table.opportunityId)],
);

export const applicationHistory = mysqlTable(
  "application_history",
  {
    id: int({ unsigned: true }).autoincrement().primaryKey(),
    applicationId: uuid()
      .notNull()
      .references(() => applications.id, { onDelete: "cascade" }),
    status: mysqlEnum(APPLICATION_STATUSES).notNull(),
    at: instant().notNull(),
  },
  (table) => [index("application_history_application").on(table.applicationId)],
);

export type FavouriteRow = typeof favourites.$inferSelect;
export type ApplicationRow = typeof applications.$inferSelect;
export type ApplicationHistoryRow = typeof applicationHistory.$inferSelect;
