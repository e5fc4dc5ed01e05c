import { config } from "dotenv";
import { createConnection, escapeId, type Connection } from "mysql2/promise";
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

async function runServerStatement(databaseUrl: string, statement: string): Promise<void> {
  const connection = await connectToServer(databaseUrl);
  try {
    await connection.query(statement);
  } finally {
    await connection.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = escapeId(getDatabaseName(databaseUrl));
  await runServerStatement(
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
  await runServerStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${escapeId(getDatabaseName(databaseUrl))}`,
  );
}
