import { mkdir } from "node:fs/promises";
import { createApp } from "./app.ts";
import { exitWithError } from "./cli/exitWithError.ts";
import { connectDatabase, getDatabaseName } from "./db/connection.ts";
import { systemClock } from "./domain/calendar.ts";
import { loadEnvironment, serverEnvironmentSchema } from "./environment.ts";
import { jobs } from "./jobs/index.ts";
import { scheduleJobs } from "./jobs/scheduler.ts";
import { createLogger } from "./logger.ts";
import { KannelSmsSender } from "./messaging/kannelSmsSender.ts";
import { SmtpEmailSender } from "./messaging/smtpEmailSender.ts";
import { createDiskPhotoStorage } from "./modules/photos/photoStorage.ts";
import { connectRedisAdapter } from "./realtime/redisAdapter.ts";

const GRACE_PERIOD_MS = 15_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

const environment = loadEnvironment(serverEnvironmentSchema);
await mkdir(environment.STORAGE_DIRECTORY, { recursive: true, mode: 0o700 }).catch(
  (error: NodeJS.ErrnoException) =>
    exitWithError(`STORAGE_DIRECTORY cannot be created (${error.code}).`),
);

const logger = createLogger();
const database = connectDatabase(environment.DATABASE_URL);
const app = createApp({
  settings: {
    databaseName: getDatabaseName(environment.DATABASE_URL),
    jwtSecret: environment.JWT_SECRET,
    agencyName: environment.AGENCY_NAME,
    privacyContact: environment.PRIVACY_CONTACT,
    emergencyNumbers: {
      police: environment.POLICE_NUMBER,
      gendarmerie: environment.GENDARMERIE_NUMBER,
      fire: environment.FIRE_NUMBER,
      helpline: environment.HELPLINE_NUMBER,
    },
    smsDailyLimit: environment.SMS_DAILY_LIMIT,
    requiresTls: true,
    isTrustedProxy: environment.TRUST_PROXY,
  },
  database,
  clock: systemClock,
  smsSender: environment.KANNEL_URL ? new KannelSmsSender(environment.KANNEL_URL) : null,
  emailSender: new SmtpEmailSender(environment.SMTP_URL, environment.MAIL_FROM),
  photoStorage: createDiskPhotoStorage(environment.STORAGE_DIRECTORY),
  logger,
});

const disconnectRedis = environment.REDIS_URL
  ? connectRedisAdapter(app.context, environment.REDIS_URL)
  : undefined;
const port = await app.listen(environment.PORT, environment.HOST).catch(exitWithError);
const stopJobs = scheduleJobs(app.context, jobs);

async function stopServer(signal: NodeJS.Signals): Promise<void> {
  logger.info({ signal }, "Server stopping");
  setTimeout(
    () => exitWithError(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms.`),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  stopJobs();
  await app.close(GRACE_PERIOD_MS);
  disconnectRedis?.();
  await database.$client.end();
}

process.once("SIGTERM", stopServer);
process.once("SIGINT", stopServer);
logger.info({ host: environment.HOST, port }, "Server listening");
