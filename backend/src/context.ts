import type { RequestHandler } from "express";
import type { Logger } from "pino";
import type { Database } from "./db/connection.ts";
import type { Clock } from "./domain/calendar.ts";
import type { ProxyTrust } from "./http/tls.ts";
import type { EmailSender, SmsSender } from "./messaging/senders.ts";
import type { EmergencyNumbers } from "./modules/system/schemas.ts";
import type { OpportunityIndex } from "./modules/opportunities/opportunityIndex.ts";
import type { PhotoStorage } from "./modules/photos/photoStorage.ts";
import type { SocketServer } from "./realtime/socketServer.ts";

export interface Settings {
  databaseName: string;
  jwtSecret: string;
  agencyName: string;
  privacyContact: string;
  emergencyNumbers: EmergencyNumbers;
  smsDailyLimit: number;
  requiresTls: boolean;
  isTrustedProxy: ProxyTrust;
}

/** What an entry point passes to `createApp`. */
export interface Dependencies {
  settings: Settings;
  database: Database;
  clock: Clock;
  /** Null when no SMS gateway is configured. */
  smsSender: SmsSender | null;
  emailSender: EmailSender;
  photoStorage: PhotoStorage;
  logger: Logger;
  /** Runs before the application's own middleware. */
  middleware?: RequestHandler[];
}

/** The first parameter of every service function. */
export interface AppContext extends Dependencies {
  socketServer: SocketServer;
  opportunityIndex: OpportunityIndex;
}
