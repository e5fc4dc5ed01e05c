import { eq } from "drizzle-orm";
import { decodeJwt } from "jose";
import { expect, it } from "vitest";
import { createUser } from "../../dev/factories.ts";
import { sessions, signInCodes } from "../../src/db/tables/auth.ts";
import { users } from "../../src/db/tables/users.ts";
import { DAY_MS, MINUTE_MS } from "../../src/domain/calendar.ts";
import { storeCode } from "../../src/modules/auth/codeService.ts";
import { authJobs } from "../../src/modules/auth/jobs.ts";
import { createSession } from "../../src/modules/auth/sessionService.ts";
import { updateUser } from "../../src/modules/users/repository.ts";
import { refreshSession } from "../support/signIn.ts";
import { createAnonymousClient, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

async function startSession(role = "beneficiary") {
  return createSession(server.context, await createUser(server.context, { role }));
}

function getCurrentUser(token) {
  return createAnonymousClient(server).get("/me").auth(token, { type: "bearer" });
}

it("puts the role and a 15-minute expiry in the access token", async () => {
  const { role, iat, exp } = decodeJwt((await startSession("advisor")).accessToken);
  expect({ role, lifetimeSeconds: exp - iat }).toEqual({ role: "advisor", lifetimeSeconds: 900 });
});

it("rejects an access token after 15 minutes", async () => {
  const session = await startSession();
  server.clock.advanceTime(15 * MINUTE_MS);
  expect((await getCurrentUser(session.accessToken)).body.code).toBe("unauthenticated");
});

it("rejects a refresh token used as an access token", async () => {
  const session = await startSession();
  expect((await getCurrentUser(session.refreshToken)).status).toBe(401);
});

it("issues a working access token from a refresh token", async () => {
  const session = await startSession();
  server.clock.advanceTime(DAY_MS);
  const { body } = await refreshSession(server, session);
  expect((await getCurrentUser(body.accessToken)).body.id).toBe(session.user.id);
});

it.each([
  ["beneficiary", 89, 200],
  ["beneficiary", 90, 401],
  ["advisor", 6, 200],
  ["advisor", 7, 401],
])(
  "answers the refresh of a %s after %i idle days with %i",
  async (role, idleDayCount, expectedStatus) => {
    const session = await startSession(role);
    server.clock.advanceTime(idleDayCount * DAY_MS);
    expect((await refreshSession(server, session)).status).toBe(expectedStatus);
  },
);

it("restarts the idle period at each refresh", async () => {
  const session = await startSession("advisor");
  server.clock.advanceTime(6 * DAY_MS);
  await refreshSession(server, session);
  server.clock.advanceTime(6 * DAY_MS);
  expect((await refreshSession(server, session)).status).toBe(200);
});

it("revokes the refresh token at sign-out", async () => {
  const session = await startSession();
  await createAnonymousClient(server)
    .post("/auth/sign-out")
    .send({ refreshToken: session.refreshToken });
  expect((await refreshSession(server, session)).status).toBe(401);
});

it("reads the role from the database", async () => {
  const session = await startSession();
  await updateUser(server.context.database, session.user.id, { role: "advisor" });
  expect((await getCurrentUser(session.accessToken)).body.role).toBe("advisor");
});

it("answers account_erased to the refresh token of a deleted user", async () => {
  const session = await startSession();
  await server.context.database.delete(users).where(eq(users.id, session.user.id));
  expect((await refreshSession(server, session)).body.code).toBe("account_erased");
});

it("does not answer account_erased to a token signed with another secret", async () => {
  const settings = { ...server.context.settings, jwtSecret: "another-secret" };
  const user = await createUser(server.context);
  const session = await createSession({ ...server.context, settings }, user);
  await server.context.database.delete(users).where(eq(users.id, user.id));
  expect((await refreshSession(server, session)).body.code).toBe("unauthenticated");
});

it("purges expired codes and sessions", async () => {
  const { database } = server.context;
  await startSession();
  await storeCode(server.context, "expired@sanaga.example", "012345");
  server.clock.advanceTime(200 * DAY_MS);
  await startSession();

  for (const job of authJobs) await job.run(server.context);

  expect([await database.$count(signInCodes), await database.$count(sessions)]).toEqual([0, 1]);
});
