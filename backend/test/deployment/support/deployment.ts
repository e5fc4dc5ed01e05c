import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { inject, onTestFinished } from "vitest";
import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase } from "../../../dev/database.ts";
import { createDevSettings } from "../../../dev/settings.ts";
import { connectDatabase } from "../../../src/db/connection.ts";
import { systemClock } from "../../../src/domain/calendar.ts";
import { createTemporaryDirectory, findFreePort, startService } from "./processes.ts";
import { startRecordingSmtpServer } from "./services.ts";

/** A migrated database, a photo directory and an SMTP server, which any number of server processes share. */
export async function createDeployment({ mysqlUrl, variables } = {}) {
  const databaseUrl = buildDatabaseUrl(`sanaga_test_${randomUUID().slice(0, 8)}`, mysqlUrl);
  await createDatabaseIfMissing(databaseUrl);
  const context = {
    database: connectDatabase(databaseUrl),
    clock: systemClock,
    settings: createDevSettings(databaseUrl),
  };
  onTestFinished(() => context.database.$client.end().then(() => dropDatabase(databaseUrl)));

  const smtp = await startRecordingSmtpServer();
  const environment = {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: context.settings.jwtSecret,
    SMTP_URL: smtp.url,
    MAIL_FROM: "no-reply@sanaga.example",
    STORAGE_DIRECTORY: `${await createTemporaryDirectory()}/photos`,
    AGENCY_NAME: context.settings.agencyName,
    PRIVACY_CONTACT: context.settings.privacyContact,
    ...variables,
  };
  const cwd = inject("buildDirectory");

  function runScript(scriptPath, ...scriptArguments) {
    return promisify(execFile)(process.execPath, [scriptPath, ...scriptArguments], {
      cwd,
      env: environment,
    });
  }

  async function startServer() {
    const port = await findFreePort();
    const server = await startService(port, process.execPath, ["dist/main.js"], {
      cwd,
      env: { ...environment, PORT: port },
    });
    return Object.assign(server, {
      url: `http://127.0.0.1:${port}`,
      // The header that the proxy would add.
      headers: { "X-Forwarded-Proto": "https" },
      context,
      sentMessages: smtp.messages,
    });
  }

  await runScript("dist/cli/migrate.js");
  return { context, environment, smtp, runScript, startServer };
}
