import supertest from "supertest";
import { afterAll, afterEach, beforeAll, vi } from "vitest";
import { createUser } from "../../dev/factories.ts";
import { startTemporaryServer, type TemporaryServer } from "../../dev/temporaryServer.ts";
import { signAccessToken } from "../../src/modules/auth/tokens.ts";

/** Gives the calling file or `describe` block its own server and database. The fields are set in `beforeAll`. */
export function setUpTestServer(options = {}) {
  const server = {} as TemporaryServer;
  beforeAll(async () => {
    Object.assign(server, await startTemporaryServer(options));
  });
  afterEach(() => {
    server.clock.setTime(new Date());
    vi.restoreAllMocks();
  });
  afterAll(() => server.stop?.());
  return server;
}

export function createAnonymousClient(server) {
  return supertest(server.url);
}

/** The token is valid for 15 minutes of the server's clock; create another client after advancing it. */
export async function createClient(server, user) {
  const accessToken = await signAccessToken(server.context, user);
  return supertest.agent(server.url).auth(accessToken, { type: "bearer" });
}

/** Creates a user (a beneficiary by default) and a client that sends their token. */
export async function createActor(server, userOverrides = {}) {
  const user = await createUser(server.context, userOverrides);
  return { user, client: await createClient(server, user) };
}

export function getLastCode(server, recipient) {
  return server.sentMessages.findLast((message) => message.to === recipient).text.match(/\d{6}/)[0];
}
