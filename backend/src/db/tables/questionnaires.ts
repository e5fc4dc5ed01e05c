import { index, mysqlEnum, mysqlTable, tinyint } from "drizzle-orm/mysql-core";
import { SCORE_BANDS, THEMES } from "../../domain/enums.ts";
import { instant, jsonArray, uuid } from "../columns.ts";
import { users } from "./users.ts";

export const questionnaireResults = mysqlTable(
  "questionnaire_results",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    kind: mysqlEnum(THEMES).notNull(),
    answers: jsonArray().$type<number[]>().notNull(),
    score: tinyint().notNull(),
    band: mysqlEnum(SCORE_BANDS).notNull(),
    takenAt: instant().notNull(),
  },
  (table) => [index("questionnaire_results_user_kind").on(table.userId, table.kind, table.takenAt)],
);

export type QuestionnaireResultRow = typeof questionnaireResults.$inferSelect;
