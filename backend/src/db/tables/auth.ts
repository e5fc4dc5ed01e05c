import { bigint, char, index, int, mysqlTable } from "drizzle-orm/mysql-core";
import { binaryVarchar, instant, uuid } from "../columns.ts";
import { users } from "./users.ts";

export const signInCodes = mysqlTable("sign_in_codes", {
  identifier: binaryVarchar({ length: 254 }).primaryKey(),
  codeHash: char({ length: 64 }).notNull(),
  failedAttemptCount: int().notNull(),
  expiresAt: instant().notNull(),
});

export type SignInCodeRow = typeof signInCodes.$inferSelect;

/** One row for each refresh token; deleting the row revokes the token. */
export const sessions = mysqlTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    expiresAt: instant().notNull(),
  },
  (table) => [index("sessions_expires_at").on(table.expiresAt)],
);

export type SessionRow = typeof sessions.$inferSelect;

/** The columns are those that rate-limiter-flexible's MySQL store requires. */
export const rateLimits = mysqlTable("rate_limits", {
  key: binaryVarchar({ length: 255 }).primaryKey(),
  points: int().notNull().default(0),
  expire: bigint({ mode: "number", unsigned: true }),
});
