import { connectDatabase } from "../db/connection.ts";
import { migrateDatabase } from "../db/migrate.ts";
import { databaseEnvironmentSchema, loadEnvironment } from "../environment.ts";
import { exitWithError } from "./exitWithError.ts";

const database = connectDatabase(loadEnvironment(databaseEnvironmentSchema).DATABASE_URL);
// Drizzle wraps the MySQL error, which holds the reason.
await migrateDatabase(database).catch((error: Error) =>
  exitWithError(`Migration of DATABASE_URL failed. ${String(error.cause ?? error)}`),
);
await database.$client.end();
console.log("The database is up to date.");
