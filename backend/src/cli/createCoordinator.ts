import { parseArgs } from "node:util";
import { z } from "zod";
import { connectDatabase } from "../db/connection.ts";
import { systemClock } from "../domain/calendar.ts";
import { databaseEnvironmentSchema, loadEnvironment } from "../environment.ts";
import { addStaffBodySchema } from "../modules/staff/schemas.ts";
import { createStaffAccount } from "../modules/staff/service.ts";
import { exitWithError } from "./exitWithError.ts";

const USAGE =
  'Usage: npm run create-coordinator -- --identifier "PHONE OR E-MAIL" --name "FULL NAME"';

const optionsSchema = z.strictObject({
  identifier: addStaffBodySchema.shape.identifier,
  name: addStaffBodySchema.shape.fullName,
});

const { values, positionals } = parseArgs({
  strict: false,
  options: { identifier: { type: "string" }, name: { type: "string" } },
});
if (positionals.length > 0)
  exitWithError(
    `Unexpected argument "${positionals[0]}"; quote a value that has spaces.\n${USAGE}`,
  );
const options = optionsSchema.safeParse(values);
if (!options.success) exitWithError(`${z.prettifyError(options.error)}\n${USAGE}`);

const database = connectDatabase(loadEnvironment(databaseEnvironmentSchema).DATABASE_URL);
const coordinator = await createStaffAccount(
  { database, clock: systemClock },
  {
    identifier: options.data.identifier,
    fullName: options.data.name,
    role: "coordinator",
    themes: [],
  },
).catch((error: Error) => exitWithError(error.cause ?? error));
await database.$client.end();
console.log(
  `${coordinator.fullName} can now sign in as a coordinator with ${coordinator.identifier}.`,
);
