import { mkdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import cors from "cors";
import { createApp } from "../src/app.ts";
import { exitWithError } from "../src/cli/exitWithError.ts";
import { systemClock } from "../src/domain/calendar.ts";
import { jobs } from "../src/jobs/index.ts";
import { scheduleJobs } from "../src/jobs/scheduler.ts";
import { createLogger } from "../src/logger.ts";
import { createDiskPhotoStorage } from "../src/modules/photos/photoStorage.ts";
import { DEV_DATABASE_URL, prepareDatabase } from "./database.ts";
import { FakeEmailSender, FakeSmsSender } from "./fakeSenders.ts";
import { seedDatabaseOnce } from "./seed/index.ts";
import { createDevSettings } from "./settings.ts";
import { TEST_LOGINS } from "./testLogins.ts";

const PORT = 3000;
const STORAGE_DIRECTORY = fileURLToPath(new URL("../.storage", import.meta.url));

await mkdir(STORAGE_DIRECTORY, { recursive: true });
const app = createApp({
  settings: createDevSettings(DEV_DATABASE_URL),
  database: await prepareDatabase(DEV_DATABASE_URL).catch(exitWithError),
  clock: systemClock,
  smsSender: new FakeSmsSender(({ to, text }) => console.log(`[SMS to ${to}] ${text}`)),
  emailSender: new FakeEmailSender(({ to, text }) =>
    console.log(`[E-mail to ${to}] ${text.split("\n")[0]}`),
  ),
  photoStorage: createDiskPhotoStorage(STORAGE_DIRECTORY),
  logger: createLogger().child({}, { level: "warn" }),
  // The browser preview is served from another port.
  middleware: [cors({ exposedHeaders: ["ETag", "Retry-After"], maxAge: 7200 })],
});

await seedDatabaseOnce(app.context);
// Listens on every interface, so that a phone on the same Wi-Fi network can connect.
await app.listen(PORT, process.env.HOST ?? "0.0.0.0").catch(exitWithError);
scheduleJobs(app.context, jobs);

console.log(
  `\nSanaga API: http://localhost:${PORT}\nTest logins (sign-in codes are printed here):`,
);
for (const { identifier, description } of Object.values(TEST_LOGINS)) {
  console.log(`  ${identifier.padEnd(30)} ${description}`);
}
