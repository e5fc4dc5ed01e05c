import { bigint, index, mysqlEnum, mysqlTable } from "drizzle-orm/mysql-core";
import { instant, uuid } from "../columns.ts";
import { users } from "./users.ts";

export const ACCESSED_RESOURCES = ["request", "profile", "photo", "questionnaire_results"] as const;

/** One row for each staff read of a beneficiary's data. */
export const accessLog = mysqlTable(
  "access_log",
  {
    id: bigint({ mode: "number", unsigned: true }).autoincrement().primaryKey(),
    beneficiaryId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    staffId: uuid()
      .notNull()
      .references(() => users.id),
    resource: mysqlEnum(ACCESSED_RESOURCES).notNull(),
    requestId: uuid(),
    at: instant().notNull(),
  },
  (table) => [
    index("access_log_beneficiary").on(table.beneficiaryId, table.id),
    index("access_log_request_staff").on(table.requestId, table.staffId, table.at),
  ],
);
