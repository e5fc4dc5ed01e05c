import { mysqlEnum, mysqlTable, smallint, varchar } from "drizzle-orm/mysql-core";
import {
  CATEGORIES,
  EDUCATION_LEVELS,
  GENDERS,
  REGIONS,
  type OpportunityType,
  type Region,
} from "../../domain/enums.ts";
import { instant, jsonArray, uuid } from "../columns.ts";
import { users } from "./users.ts";

export const profiles = mysqlTable("profiles", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  fullName: varchar({ length: 80 }).notNull(),
  category: mysqlEnum(CATEGORIES).notNull(),
  gender: mysqlEnum(GENDERS),
  birthYear: smallint().notNull(),
  guardianConsentAt: instant(),
  region: mysqlEnum(REGIONS).notNull(),
  town: varchar({ length: 80 }),
  educationLevel: mysqlEnum(EDUCATION_LEVELS),
  experienceYears: smallint(),
  sectors: jsonArray().$type<string[]>().notNull(),
  skills: jsonArray().$type<string[]>().notNull(),
  preferredTypes: jsonArray().$type<OpportunityType[]>().notNull(),
  preferredRegions: jsonArray().$type<Region[]>().notNull(),
  updatedAt: instant().notNull(),
});

export type ProfileRow = typeof profiles.$inferSelect;
