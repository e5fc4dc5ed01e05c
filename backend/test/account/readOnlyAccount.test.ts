import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createRequest } from "../../dev/requestFactories.ts";
import { createSession } from "../../src/modules/auth/sessionService.ts";
import { routes } from "../../src/routes.ts";
import { getStatusAndCode } from "../support/responses.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

/** Signing in and out, changing the language, and withdrawing the deletion request. */
const ALLOWED_WRITES = [
  "post /auth/request-code",
  "post /auth/verify",
  "post /auth/refresh",
  "post /auth/sign-out",
  "patch /me",
  "delete /me/deletion",
];

const refusedRoutes = routes.filter(
  ({ method, path }) => method !== "get" && !ALLOWED_WRITES.includes(`${method} ${path}`),
);

function createReadOnlyActor(role = "beneficiary") {
  return createActor(server, { role, deletionRequestedAt: new Date() });
}

it.each(refusedRoutes)(
  "refuses $method $path with account_read_only",
  async ({ method, path, roles }) => {
    const { client } = await createReadOnlyActor(roles?.[0]);
    const response = await client[method](path.replace(/:\w+/g, () => randomUUID()));
    expect(getStatusAndCode(response)).toEqual([409, "account_read_only"]);
  },
);

it("refuses a change of the personalisation setting", async () => {
  const { client } = await createReadOnlyActor();
  const { body } = await client.patch("/me").send({ personalisationEnabled: false }).expect(409);
  expect(body.code).toBe("account_read_only");
});

it("allows a change of language", async () => {
  const { client } = await createReadOnlyActor();
  const { body } = await client.patch("/me").send({ language: "en" }).expect(200);
  expect(body.language).toBe("en");
});

it("allows reading a thread", async () => {
  const { user, client } = await createReadOnlyActor();
  const request = await createRequest(server.context, user);
  expect((await client.get(`/requests/${request.id}/messages`)).status).toBe(200);
});

it("allows the export", async () => {
  const { user, client } = await createReadOnlyActor();
  const { body } = await client.get("/me/export").expect(200);
  expect(body.account.id).toBe(user.id);
});

it("allows signing out", async () => {
  const { user, client } = await createReadOnlyActor();
  const { refreshToken } = await createSession(server.context, user);
  await client.post("/auth/sign-out").send({ refreshToken }).expect(204);
  expect((await client.post("/auth/refresh").send({ refreshToken })).status).toBe(401);
});

it("accepts writes again after the request is withdrawn", async () => {
  const { client } = await createReadOnlyActor();
  await client.delete("/me/deletion").expect(200);
  const { body } = await client.patch("/me").send({ personalisationEnabled: false }).expect(200);
  expect(body).toMatchObject({ personalisationEnabled: false, deletionRequestedAt: null });
});
