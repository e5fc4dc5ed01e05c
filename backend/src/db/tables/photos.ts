import { int, mysqlTable, smallint } from "drizzle-orm/mysql-core";
import { instant, uuid } from "../columns.ts";
import { supportRequests } from "./requests.ts";
import { users } from "./users.ts";

export const photos = mysqlTable("photos", {
  id: uuid().primaryKey(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
  /** Null for the owner's profile photo. */
  requestId: uuid().references(() => supportRequests.id, { onDelete: "cascade" }),
  /** Server-generated stem of the image's and the thumbnail's file names. */
  storageKey: uuid().notNull().unique("photos_storage_key"),
  width: smallint().notNull(),
  height: smallint().notNull(),
  byteCount: int().notNull(),
  createdAt: instant().notNull(),
});

export type PhotoRow = typeof photos.$inferSelect;
