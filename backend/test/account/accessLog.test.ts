import { expect, it } from "vitest";
import { createUser } from "../../dev/factories.ts";
import { createRequest } from "../../dev/requestFactories.ts";
import { insertAccessLogEntries } from "../../src/modules/accessLog/repository.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

/** Creates a beneficiary whose log holds `reads`: profile reads by one advisor, unless overridden. */
async function createClientWithReads(reads) {
  const { user, client } = await createActor(server);
  const advisor = await createUser(server.context, { role: "advisor" });
  const defaults = {
    beneficiaryId: user.id,
    staffId: advisor.id,
    resource: "profile",
    requestId: null,
  };
  const entries = reads.map(({ at = "2027-01-05T09:00:00Z", ...read }) => ({
    ...defaults,
    ...read,
    at: new Date(at),
  }));
  await insertAccessLogEntries(server.context.database, entries);
  return client;
}

async function listEntries(client) {
  return (await client.get("/me/access-log").expect(200)).body.items;
}

it("names the staff member who opened a request, with its theme", async () => {
  const { user, client } = await createActor(server);
  const advisor = await createActor(server, { role: "advisor", staffName: "Clarisse Mballa" });
  const request = await createRequest(server.context, user, {
    advisorId: advisor.user.id,
    theme: "wellbeing",
  });
  await advisor.client.get(`/requests/${request.id}`).expect(200);
  expect(await listEntries(client)).toContainEqual(
    expect.objectContaining({
      staff: { id: advisor.user.id, name: "Clarisse Mballa", role: "advisor" },
      resource: "request",
      theme: "wellbeing",
    }),
  );
});

it("merges the reads of one day into a count and the last time", async () => {
  const client = await createClientWithReads([
    { at: "2027-01-05T08:00:00Z" },
    { at: "2027-01-05T11:00:00Z" },
    { at: "2027-01-05T15:40:00Z" },
  ]);
  expect(await listEntries(client)).toMatchObject([
    { readCount: 3, lastReadAt: "2027-01-05T15:40:00.000Z" },
  ]);
});

it("starts a new entry at midnight in Douala, newest first", async () => {
  const client = await createClientWithReads([
    { at: "2027-01-05T22:59:00Z" },
    { at: "2027-01-05T23:01:00Z" },
  ]);
  expect((await listEntries(client)).map((entry) => entry.lastReadAt)).toEqual([
    "2027-01-05T23:01:00.000Z",
    "2027-01-05T22:59:00.000Z",
  ]);
});

it("keeps the reads of two staff members apart", async () => {
  const coordinator = await createUser(server.context, { role: "coordinator" });
  const client = await createClientWithReads([{}, { staffId: coordinator.id }]);
  expect((await listEntries(client)).map((entry) => entry.staff.role)).toEqual([
    "coordinator",
    "advisor",
  ]);
});

it("does not repeat a merged entry on the next page", async () => {
  const client = await createClientWithReads([
    { resource: "photo" },
    { resource: "profile" },
    { resource: "photo" },
  ]);
  const { body: firstPage } = await client.get("/me/access-log").query({ limit: 1 });
  const { body: lastPage } = await client
    .get("/me/access-log")
    .query({ cursor: firstPage.nextCursor });
  expect(firstPage.items).toMatchObject([{ resource: "photo", readCount: 2 }]);
  expect(lastPage).toMatchObject({ items: [{ resource: "profile" }], nextCursor: null });
});

it("omits the reads of another user's data", async () => {
  await createClientWithReads([{}]);
  expect(await listEntries((await createActor(server)).client)).toEqual([]);
});
