import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import express from "express";
import { createApp } from "../src/app.ts";
import type { AppContext, Settings } from "../src/context.ts";
import type { Clock } from "../src/domain/calendar.ts";
import { createLogger } from "../src/logger.ts";
import type { EmailMessage, SmsMessage } from "../src/messaging/senders.ts";
import { createDiskPhotoStorage } from "../src/modules/photos/photoStorage.ts";
import { buildDatabaseUrl, dropDatabase, prepareDatabase } from "./database.ts";
import { FakeEmailSender, FakeSmsSender } from "./fakeSenders.ts";
import { createDevSettings } from "./settings.ts";

/** Runs at the speed of the system clock, at an adjustable offset from it. */
class OffsetClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceTime(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }

  setTime(instant: Date | string): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }
}

interface TemporaryServerOptions {
  settings?: Partial<Settings>;
  /** A database that the caller owns. Without it, one is created and `stop` drops it. */
  databaseUrl?: string;
  /** Served from the API's origin; the end-to-end tests pass the exported preview. */
  staticDirectory?: string;
}

export interface TemporaryServer {
  url: string;
  context: AppContext;
  clock: OffsetClock;
  sentMessages: (SmsMessage | EmailMessage)[];
  logLines: string[];
  storageDirectory: string;
  /** Also deletes `storageDirectory`. */
  stop(): Promise<void>;
}

/** Starts the real application on a free loopback port, with a new photo directory. */
export async function startTemporaryServer(
  options: TemporaryServerOptions = {},
): Promise<TemporaryServer> {
  const databaseUrl =
    options.databaseUrl ?? buildDatabaseUrl(`sanaga_test_${randomUUID().slice(0, 8)}`);
  const database = await prepareDatabase(databaseUrl);
  const storageDirectory = await mkdtemp(join(tmpdir(), "sanaga-photos-"));
  const clock = new OffsetClock();
  const sentMessages: TemporaryServer["sentMessages"] = [];
  const logLines: string[] = [];
  const app = createApp({
    settings: { ...createDevSettings(databaseUrl), ...options.settings },
    database,
    clock,
    smsSender: new FakeSmsSender((message) => sentMessages.push(message)),
    emailSender: new FakeEmailSender((message) => sentMessages.push(message)),
    photoStorage: createDiskPhotoStorage(storageDirectory),
    logger: createLogger({ write: (line) => logLines.push(line) }),
    middleware: options.staticDirectory ? [express.static(options.staticDirectory)] : [],
  });
  const port = await app.listen(0, "127.0.0.1");

  return {
    url: `http://127.0.0.1:${port}`,
    context: app.context,
    clock,
    sentMessages,
    logLines,
    storageDirectory,
    async stop() {
      await app.close(0);
      await database.$client.end();
      if (!options.databaseUrl) await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
