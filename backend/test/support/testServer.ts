import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { afterEach, beforeAll, inject, vi } from "vitest";
import { buildDatabaseUrl, deleteAllRows } from "../../dev/database.ts";
import { createUser } from "../../dev/factories.ts";
import { startTemporaryServer, type TemporaryServer } from "../../dev/temporaryServer.ts";
import { signAccessToken } from "../../src/modules/auth/tokens.ts";

/** Noon in Douala, so that the date changes only when a test moves the clock. */
const START_TIME = "2027-01-04T12:00:00+01:00";

/** This worker's migrated, empty databases. Migrating a new one takes longer than most test files. */
const idleDatabaseUrls: string[] = [];

function acquireDatabaseUrl() {
  return (
    idleDatabaseUrls.pop() ?? buildDatabaseUrl(inject("databasePrefix") + randomUUID().slice(0, 8))
  );
}

/**
 * Gives the calling file or `describe` block its own server and an empty database.
 * The fields are set in `beforeAll`. Each test starts with `clock` at `START_TIME`.
 */
export function setUpTestServer(options = {}) {
  const server = {} as TemporaryServer;
  beforeAll(async () => {
    const databaseUrl = acquireDatabaseUrl();
    Object.assign(server, await startTemporaryServer({ ...options, databaseUrl }));
    server.clock.setTime(START_TIME);
    return async function stopServer() {
      await server.stop();
      await deleteAllRows(databaseUrl);
      idleDatabaseUrls.push(databaseUrl);
    };
  });
  afterEach(() => {
    server.clock.setTime(START_TIME);
    vi.restoreAllMocks();
  });
  return server;
}

/** A deployment test's `server` also has a `certificate` to trust or `headers` to send. */
export function createAnonymousClient({ url, certificate, headers = {} }) {
  return supertest.agent(url).ca(certificate).set(headers);
}

/** The token is valid for 15 minutes of the server's clock; create another client after advancing it. */
export async function createClient(server, user) {
  const accessToken = await signAccessToken(server.context, user);
  return createAnonymousClient(server).auth(accessToken, { type: "bearer" });
}

/** Creates a user (a beneficiary by default) and a client that sends their token. */
export async function createActor(server, userOverrides = {}) {
  const user = await createUser(server.context, userOverrides);
  return { user, client: await createClient(server, user) };
}
