import {
  date,
  double,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  text,
  tinyint,
  varchar,
} from "drizzle-orm/mysql-core";
import {
  EDUCATION_LEVELS,
  OPPORTUNITY_STATUSES,
  OPPORTUNITY_TYPES,
  REGIONS,
} from "../../domain/enums.ts";
import { instant, jsonArray, uuid } from "../columns.ts";
import { users } from "./users.ts";

/** Text that was not entered is an empty string. `region`, `lat` and `lng` are null only in a draft. */
export const opportunities = mysqlTable(
  "opportunities",
  {
    id: uuid().primaryKey(),
    type: mysqlEnum(OPPORTUNITY_TYPES).notNull(),
    titleFr: varchar({ length: 120 }).notNull(),
    titleEn: varchar({ length: 120 }).notNull(),
    descriptionFr: text().notNull(),
    descriptionEn: text().notNull(),
    requirementsFr: text().notNull(),
    requirementsEn: text().notNull(),
    howToApplyFr: text().notNull(),
    howToApplyEn: text().notNull(),
    organiser: varchar({ length: 120 }).notNull(),
    sectors: jsonArray().$type<string[]>().notNull(),
    skills: jsonArray().$type<string[]>().notNull(),
    minEducation: mysqlEnum(EDUCATION_LEVELS),
    region: mysqlEnum(REGIONS),
    town: varchar({ length: 80 }).notNull(),
    address: varchar({ length: 200 }).notNull(),
    lat: double(),
    lng: double(),
    deadline: date({ mode: "string" }),
    contactPhone: varchar({ length: 20 }),
    contactEmail: varchar({ length: 254 }),
    contactUrl: varchar({ length: 500 }),
    status: mysqlEnum(OPPORTUNITY_STATUSES).notNull(),
    /** Incremented by each edit, for optimistic locking and to invalidate cached copies. */
    version: int().notNull().default(1),
    createdBy: uuid().references(() => users.id, { onDelete: "set null" }),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index("opportunities_status_deadline").on(table.status, table.deadline),
    // Covers the list of open versions, which each process reads after a publication.
    index("opportunities_status_newest").on(
      table.status,
      table.createdAt,
      table.id,
      table.deadline,
      table.version,
    ),
    index("opportunities_created_at").on(table.createdAt),
  ],
);

export type OpportunityRow = typeof opportunities.$inferSelect;

/** At most one row. Each write to `opportunities` increments it, which invalidates in-process copies. */
export const opportunitySetVersion = mysqlTable("opportunity_set_version", {
  id: tinyint().primaryKey(),
  version: int().notNull(),
});
