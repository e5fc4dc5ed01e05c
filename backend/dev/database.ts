import { config } from "dotenv";
import { createConnection, escapeId, type Connection, type RowDataPacket } from "mysql2/promise";
import { connectDatabase, getDatabaseName, type Database } from "../src/db/connection.ts";
import { migrateDatabase } from "../src/db/migrate.ts";

config({ path: new URL("../.env", import.meta.url), quiet: true });

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? "mysql://root@127.0.0.1:3306/sanaga_dev";

/** Returns the address of another database on the development MySQL server. */
export function buildDatabaseUrl(
  databaseName: string,
  serverUrl: string = DEV_DATABASE_URL,
): string {
  const url = new URL(serverUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function connectToServer(databaseUrl: string): Promise<Connection> {
  try {
    return await createConnection(buildDatabaseUrl("", databaseUrl));
  } catch (cause) {
    const { username, host } = new URL(databaseUrl);
    const { code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to MySQL at ${username}@${host} (${code}). Start MySQL, or set DATABASE_URL in backend/.env.`,
      { cause },
    );
  }
}

/** Runs `statements` in order on one connection, and returns the result of the last. */
async function runServerStatements(
  databaseUrl: string,
  ...statements: string[]
): Promise<RowDataPacket[]> {
  const connection = await connectToServer(databaseUrl);
  try {
    let rows: RowDataPacket[] = [];
    for (const statement of statements) [rows] = await connection.query<RowDataPacket[]>(statement);
    return rows;
  } finally {
    await connection.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = escapeId(getDatabaseName(databaseUrl));
  await runServerStatements(
    databaseUrl,
    `CREATE DATABASE IF NOT EXISTS ${name} CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci`,
  );
}

/** Creates the database when it is missing, then migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<Database> {
  await createDatabaseIfMissing(databaseUrl);
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);
  return database;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runServerStatements(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${escapeId(getDatabaseName(databaseUrl))}`,
  );
}

export async function dropDatabasesWithPrefix(prefix: string): Promise<void> {
  const rows = await runServerStatements(DEV_DATABASE_URL, "SHOW DATABASES");
  const names = rows.map((row) => String(row.Database)).filter((name) => name.startsWith(prefix));
  for (const name of names) await dropDatabase(buildDatabaseUrl(name));
}

/** Keeps the tables and the record of applied migrations. */
export async function deleteAllRows(databaseUrl: string): Promise<void> {
  const useStatement = `USE ${escapeId(getDatabaseName(databaseUrl))}`;
  const tables = await runServerStatements(
    databaseUrl,
    useStatement,
    `SELECT table_name AS name FROM information_schema.tables
     WHERE table_schema = database() AND table_name <> '__drizzle_migrations'`,
  );
  await runServerStatements(
    databaseUrl,
    useStatement,
    "SET foreign_key_checks = 0",
    ...tables.map(({ name }) => `DELETE FROM ${escapeId(name)}`),
  );
}
