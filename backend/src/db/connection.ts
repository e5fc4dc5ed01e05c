import { drizzle, type MySql2Database } from "drizzle-orm/mysql2";
import { createPool, type Pool } from "mysql2/promise";

export type Database = MySql2Database & { $client: Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];
/** What a repository function runs its query on. */
export type Executor = Database | Transaction;

export function connectDatabase(databaseUrl: string): Database {
  const pool = createPool({
    uri: databaseUrl,
    charset: "utf8mb4_unicode_ci",
    timezone: "Z",
    dateStrings: ["DATE"],
    jsonStrings: true,
    connectionLimit: 10,
    connectTimeout: 5000,
  });
  return drizzle({ client: pool, casing: "snake_case" });
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Uses READ COMMITTED, so a SELECT after a row lock sees the rows that the previous holder committed. */
export function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(callback, { isolationLevel: "read committed" });
}
