import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createOpportunity } from "../../dev/factories.ts";
import { addMilliseconds, DAY_MS, getDoualaDate, getToday } from "../../src/domain/calendar.ts";
import { getSortedStatuses } from "../support/responses.ts";
import { createActor, createClient, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

async function applyAsNewUser({ opportunityFields = {}, occurredAt = undefined } = {}) {
  const { user, client } = await createActor(server);
  const { id: opportunityId } = await createOpportunity(server.context, opportunityFields);
  const response = await client.post("/me/applications").send({ opportunityId, occurredAt });
  return { user, client, opportunityId, response, path: `/me/applications/${opportunityId}` };
}

async function applyBeforeDeadlinePasses() {
  const result = await applyAsNewUser({ opportunityFields: { deadline: getToday(server.clock) } });
  server.clock.advanceTime(DAY_MS);
  return { ...result, client: await createClient(server, result.user) };
}

async function listApplications(client) {
  return (await client.get("/me/applications").expect(200)).body.items;
}

function getTimestamp(dayOffset) {
  return addMilliseconds(server.clock.now(), dayOffset * DAY_MS).toISOString();
}

describe("POST /me/applications", () => {
  it("creates an application with its first history entry", async () => {
    const { response, opportunityId } = await applyAsNewUser();
    expect(response).toMatchObject({
      status: 201,
      body: {
        status: "applied",
        note: null,
        opportunity: { id: opportunityId },
        history: [{ status: "applied" }],
      },
    });
  });

  it("answers a replay with 200 and the same record", async () => {
    const { client, opportunityId, response } = await applyAsNewUser();
    expect(await client.post("/me/applications").send({ opportunityId })).toMatchObject({
      status: 200,
      body: response.body,
    });
  });

  it("creates one application from 20 concurrent calls", async () => {
    const { client } = await createActor(server);
    const { id: opportunityId } = await createOpportunity(server.context);
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => client.post("/me/applications").send({ opportunityId })),
    );
    expect(getSortedStatuses(responses)).toEqual([...Array(19).fill(200), 201]);
    expect(await listApplications(client)).toMatchObject([{ history: [{ status: "applied" }] }]);
  });

  it.each([
    ["a closed opportunity", { status: "closed" }, 409, "opportunity_closed"],
    ["a past deadline", { deadline: "2020-01-01" }, 409, "opportunity_closed"],
    ["a draft", { status: "draft" }, 404, "not_found"],
  ])("refuses %s", async (_name, opportunityFields, status, code) => {
    const { response, client } = await applyAsNewUser({ opportunityFields });
    expect(response).toMatchObject({ status, body: { code } });
    expect(await listApplications(client)).toEqual([]);
  });

  it("answers 404 for an unknown opportunity", async () => {
    const { client } = await createActor(server);
    await client.post("/me/applications").send({ opportunityId: randomUUID() }).expect(404);
  });

  it("accepts a replay after the opportunity has closed", async () => {
    const { client, opportunityId } = await applyBeforeDeadlinePasses();
    await client.post("/me/applications").send({ opportunityId }).expect(200);
  });

  it("keeps the time of a write made offline", async () => {
    const occurredAt = getTimestamp(-3);
    const { client } = await applyAsNewUser({ occurredAt });
    expect(await listApplications(client)).toMatchObject([
      { createdAt: occurredAt, history: [{ at: occurredAt }] },
    ]);
  });

  it("replaces the occurredAt of a phone whose clock was reset with the server's time", async () => {
    const { response } = await applyAsNewUser({ occurredAt: "2010-01-01T00:00:00Z" });
    expect(getDoualaDate(new Date(response.body.createdAt))).toBe(getToday(server.clock));
  });

  it("replaces a future occurredAt with the server's time", async () => {
    const { response } = await applyAsNewUser({ occurredAt: getTimestamp(3) });
    expect(Date.parse(response.body.createdAt)).toBeLessThanOrEqual(server.clock.now().getTime());
  });
});

describe("PATCH /me/applications/:opportunityId", () => {
  it("adds a history entry for each status change, in any order", async () => {
    const { client, path } = await applyAsNewUser();
    const statuses = ["rejected", "accepted", "applied", "withdrawn", "interview"];
    for (const status of statuses) await client.patch(path).send({ status }).expect(200);
    const [{ history }] = await listApplications(client);
    expect(history.map(({ status }) => status)).toEqual(["applied", ...statuses]);
  });

  it("adds one history entry for concurrent replays of a status", async () => {
    const { client, path } = await applyAsNewUser();
    await Promise.all(
      Array.from({ length: 5 }, () => client.patch(path).send({ status: "interview" })),
    );
    expect((await listApplications(client))[0].history).toHaveLength(2);
  });

  it("dates a history entry with occurredAt", async () => {
    const { client, path } = await applyAsNewUser({ occurredAt: getTimestamp(-5) });
    const occurredAt = getTimestamp(-2);
    const { body } = await client.patch(path).send({ status: "accepted", occurredAt });
    expect(body.history[1]).toEqual({ status: "accepted", at: occurredAt });
  });

  it("leaves absent fields unchanged", async () => {
    const { client, path } = await applyAsNewUser();
    const fields = {
      note: "Permis",
      interviewAt: getTimestamp(4),
      interviewLocation: "Bonabéri",
      reminderEnabled: false,
    };
    await client.patch(path).send(fields);
    expect((await client.patch(path).send({ status: "interview" })).body).toMatchObject(fields);
  });

  it("clears a field with null or blank text", async () => {
    const { client, path } = await applyAsNewUser();
    await client.patch(path).send({ note: "Permis", interviewAt: getTimestamp(4) });
    await client.patch(path).send({ note: "  ", interviewAt: null });
    expect(await listApplications(client)).toMatchObject([{ note: null, interviewAt: null }]);
  });

  it("stores a note of 500 emoji", async () => {
    const { client, path } = await applyAsNewUser();
    const note = "🙂".repeat(500);
    await client.patch(path).send({ note });
    expect(await listApplications(client)).toMatchObject([{ note }]);
  });

  it.each([
    ["note", "a".repeat(501)],
    ["interviewLocation", "a".repeat(201)],
    ["interviewAt", "9999-12-31T23:59:59-10:00"],
    ["status", "hired"],
  ])("rejects an invalid %s", async (field, value) => {
    const { client, path } = await applyAsNewUser();
    const { body } = await client
      .patch(path)
      .send({ [field]: value })
      .expect(422);
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  it("still works after the opportunity has closed", async () => {
    const { client, path } = await applyBeforeDeadlinePasses();
    expect((await client.patch(path).send({ status: "accepted" })).body).toMatchObject({
      status: "accepted",
      opportunity: { status: "closed" },
    });
  });

  it("answers 404 for another user's application", async () => {
    const { path } = await applyAsNewUser();
    const { client: otherClient } = await createActor(server);
    await otherClient.patch(path).send({ status: "withdrawn" }).expect(404);
  });
});

describe("DELETE /me/applications/:opportunityId", () => {
  it("removes the application idempotently", async () => {
    const { client, path } = await applyAsNewUser();
    await client.delete(path).expect(204);
    await client.delete(path).expect(204);
    expect(await listApplications(client)).toEqual([]);
  });

  it("keeps another user's application to the same opportunity", async () => {
    const { client, path } = await applyAsNewUser();
    const { client: otherClient } = await createActor(server);
    await otherClient.delete(path);
    expect(await listApplications(client)).toHaveLength(1);
  });
});

describe("GET /me/applications", () => {
  it("lists only the caller's applications", async () => {
    await applyAsNewUser();
    const { client, response } = await applyAsNewUser();
    expect(await listApplications(client)).toEqual([response.body]);
  });

  it("answers 304 while the list is unchanged", async () => {
    const { client } = await applyAsNewUser();
    const { headers } = await client.get("/me/applications");
    await client.get("/me/applications").set("If-None-Match", headers.etag).expect(304);
  });
});
