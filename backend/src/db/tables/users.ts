import { boolean, index, mysqlEnum, mysqlTable, varchar } from "drizzle-orm/mysql-core";
import { LANGUAGES, ROLES, type Theme } from "../../domain/enums.ts";
import { binaryVarchar, instant, jsonArray, uuid } from "../columns.ts";

export const users = mysqlTable(
  "users",
  {
    id: uuid().primaryKey(),
    /** The sign-in identifier: a lower-case e-mail address or an E.164 phone number. */
    authId: binaryVarchar({ length: 254 }).notNull().unique("users_auth_id"),
    role: mysqlEnum(ROLES).notNull(),
    language: mysqlEnum(LANGUAGES).notNull(),
    /** Null until the first sign-in of an account that a coordinator created. */
    consentAt: instant(),
    consentVersion: varchar({ length: 20 }),
    personalisationEnabled: boolean().notNull().default(true),
    isActive: boolean().notNull().default(true),
    /** Staff only; a beneficiary's name is in `profiles`. */
    staffName: varchar({ length: 80 }),
    staffThemes: jsonArray().$type<Theme[]>().notNull(),
    lastNotifiedAt: instant(),
    deletionRequestedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("users_role").on(table.role),
    index("users_deletion_requested_at").on(table.deletionRequestedAt),
  ],
);

export type UserRow = typeof users.$inferSelect;
