import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addMilliseconds, DAY_MS } from "../../src/domain/calendar.ts";
import { getSortedStatuses, getStatusAndCode } from "../support/responses.ts";
import { createActor, createClient, setUpTestServer } from "../support/testServer.ts";

const PATH = "/me/questionnaire-results";
const server = setUpTestServer();

function submitAnswers(client, overrides = {}) {
  return client.post(PATH).send({
    id: randomUUID(),
    kind: "wellbeing",
    answers: Array(10).fill(2),
    healthDataConsent: true,
    ...overrides,
  });
}

async function listResults(client) {
  return (await client.get(PATH)).body.items;
}

function getPastTimestamp(ageDays) {
  return addMilliseconds(server.clock.now(), -ageDays * DAY_MS).toISOString();
}

describe("submitting answers", () => {
  it("returns the score, the band and the suggestions", async () => {
    const { client } = await createActor(server);
    const response = await submitAnswers(client);
    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ score: 25, band: "low", suggestsSupport: true });
  });

  it.each([false, undefined])("refuses healthDataConsent %s", async (healthDataConsent) => {
    const { client } = await createActor(server);
    const response = await submitAnswers(client, { healthDataConsent });
    expect(getStatusAndCode(response)).toEqual([422, "consent_required"]);
    expect(await listResults(client)).toEqual([]);
  });

  it.each([
    ["nine answers", Array(9).fill(3)],
    ["eleven answers", Array(11).fill(3)],
    ["an answer of 0", [0, ...Array(9).fill(3)]],
    ["an answer of 6", [6, ...Array(9).fill(3)]],
    ["a fractional answer", [2.5, ...Array(9).fill(3)]],
  ])("rejects %s", async (_description, answers) => {
    const { client } = await createActor(server);
    const response = await submitAnswers(client, { answers });
    expect(getStatusAndCode(response)).toEqual([422, "validation_failed"]);
  });

  it("keeps the time of answers given offline", async () => {
    const { client } = await createActor(server);
    const occurredAt = getPastTimestamp(2);
    const response = await submitAnswers(client, { occurredAt });
    expect(response.body.takenAt).toBe(occurredAt);
  });

  it("answers a replay with 200 and the stored result", async () => {
    const { client } = await createActor(server);
    const { body: result } = await submitAnswers(client);
    const response = await submitAnswers(client, { id: result.id });
    expect([response.status, response.body]).toEqual([200, result]);
  });

  it("answers not_found to the id of another user's result", async () => {
    const owner = await createActor(server);
    const { body: result } = await submitAnswers(owner.client);
    const { client } = await createActor(server);
    const response = await submitAnswers(client, { id: result.id, answers: Array(10).fill(5) });
    expect(getStatusAndCode(response)).toEqual([404, "not_found"]);
    expect(await listResults(owner.client)).toEqual([result]);
  });

  it("stores one result for two simultaneous submissions", async () => {
    const { client } = await createActor(server);
    const responses = await Promise.all([submitAnswers(client), submitAnswers(client)]);
    expect(getSortedStatuses(responses)).toEqual([201, 409]);
    expect(await listResults(client)).toHaveLength(1);
  });
});

describe("retaking", () => {
  async function retakeAt(instant) {
    server.clock.setTime("2027-03-01T20:00:00+01:00");
    const { user, client } = await createActor(server);
    await submitAnswers(client);
    server.clock.setTime(instant);
    return submitAnswers(await createClient(server, user));
  }

  it("is refused until the end of the sixth day", async () => {
    const response = await retakeAt("2027-03-07T23:58:00+01:00");
    expect(getStatusAndCode(response)).toEqual([409, "retake_cooldown"]);
  });

  it("is allowed from the start of the seventh day", async () => {
    const response = await retakeAt("2027-03-08T00:00:00+01:00");
    expect(response.status).toBe(201);
  });

  it("is refused with an occurredAt before the latest result", async () => {
    const { client } = await createActor(server);
    await submitAnswers(client);
    const response = await submitAnswers(client, { occurredAt: getPastTimestamp(30) });
    expect(response.body.code).toBe("retake_cooldown");
  });

  it("has a separate cooldown for each questionnaire", async () => {
    const { client } = await createActor(server);
    await submitAnswers(client);
    const response = await submitAnswers(client, { kind: "stability" });
    expect(response.status).toBe(201);
  });
});

describe("listing results", () => {
  it("orders them newest first", async () => {
    const { client } = await createActor(server);
    await submitAnswers(client, { occurredAt: getPastTimestamp(20) });
    await submitAnswers(client, { kind: "stability", occurredAt: getPastTimestamp(10) });
    await submitAnswers(client, { kind: "soft_skills" });
    const kinds = (await listResults(client)).map(({ kind }) => kind);
    expect(kinds).toEqual(["soft_skills", "stability", "wellbeing"]);
  });

  it("omits other users' results", async () => {
    await submitAnswers((await createActor(server)).client);
    expect(await listResults((await createActor(server)).client)).toEqual([]);
  });

  it("returns at most twelve of each questionnaire", async () => {
    const { client } = await createActor(server);
    await submitAnswers(client, { kind: "stability", occurredAt: getPastTimestamp(200) });
    for (let ageWeeks = 13; ageWeeks > 0; ageWeeks -= 1) {
      await submitAnswers(client, { occurredAt: getPastTimestamp(ageWeeks * 7) });
    }
    const kinds = (await listResults(client)).map(({ kind }) => kind);
    expect(kinds).toEqual([...Array(12).fill("wellbeing"), "stability"]);
  });
});
