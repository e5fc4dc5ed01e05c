import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createPhoto } from "../../dev/photoFactories.ts";
import { accessLog } from "../../src/db/tables/accessLog.ts";
import { questionnaireResults } from "../../src/db/tables/questionnaires.ts";
import { users } from "../../src/db/tables/users.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";
import { createScenario, getBody } from "./support.ts";

const server = setUpTestServer();

async function createResult(owner, score, takenAt = new Date()) {
  await server.context.database
    .insert(questionnaireResults)
    .values({
      id: randomUUID(),
      userId: owner.user.id,
      kind: "wellbeing",
      answers: Array(10).fill(2),
      score,
      band: "low",
      takenAt,
    });
}

async function listLoggedReads(request) {
  const rows = await server.context.database
    .select()
    .from(accessLog)
    .where(eq(accessLog.requestId, request.id));
  return rows.map(({ staffId, resource }) => [staffId, resource]);
}

describe("access", () => {
  it.each(["beneficiary", "advisor"])(
    "answers another %s exactly as for a missing request",
    async (role) => {
      const { path } = await createScenario(server);
      const { client } = await createActor(server, { role });
      const missing = await client.get(`/requests/${randomUUID()}`).expect(404);
      expect((await client.get(path).expect(404)).body).toEqual(missing.body);
    },
  );

  it("hides an unassigned request from an advisor of its theme", async () => {
    const { path } = await createScenario(server, { advisorId: null, theme: "stability" });
    const { client } = await createActor(server, { role: "advisor", staffThemes: ["stability"] });
    expect((await client.get(path)).status).toBe(404);
  });
});

describe("the detail", () => {
  it("lists the attached photos", async () => {
    const { owner, request, path } = await createScenario(server);
    const { id, width, height, byteCount } = await createPhoto(
      server.context,
      owner.user,
      request.id,
    );
    expect((await getBody(owner, path)).photos).toEqual([{ id, width, height, byteCount }]);
  });

  it("gives staff the profile summary, language and profile photo", async () => {
    const { owner, coordinator, path } = await createScenario(server, {}, { language: "en" });
    const photo = await createPhoto(server.context, owner.user, null);
    expect((await getBody(coordinator, path)).beneficiary).toMatchObject({
      fullName: "Aïcha Ngono",
      category: "returnee",
      language: "en",
      photoId: photo.id,
    });
  });

  it("does not give staff the beneficiary's sign-in identifier", async () => {
    const { owner, advisor, path } = await createScenario(server);
    expect(JSON.stringify(await getBody(advisor, path))).not.toContain(owner.user.authId);
  });

  it("has no beneficiary once the account is erased", async () => {
    const { owner, advisor, path } = await createScenario(server);
    await server.context.database.delete(users).where(eq(users.id, owner.user.id));
    expect((await getBody(advisor, path)).beneficiary).toBeNull();
  });

  it("gives the assigned advisor the latest result of each questionnaire", async () => {
    const { owner, advisor, path } = await createScenario(server);
    await createResult(owner, 10, new Date("2026-01-01"));
    await createResult(owner, 25);
    expect((await getBody(advisor, path)).questionnaireResults).toMatchObject([
      { kind: "wellbeing", score: 25 },
    ]);
  });

  it("gives a coordinator no questionnaire result", async () => {
    const { owner, coordinator, path } = await createScenario(server);
    await createResult(owner, 25);
    expect((await getBody(coordinator, path)).questionnaireResults).toBeNull();
  });
});

describe("the access log", () => {
  it("records each resource in an advisor's read of the detail", async () => {
    const { owner, advisor, request, path } = await createScenario(server);
    await createResult(owner, 25);
    await getBody(advisor, path);
    expect(await listLoggedReads(request)).toEqual([
      [advisor.user.id, "request"],
      [advisor.user.id, "profile"],
      [advisor.user.id, "questionnaire_results"],
    ]);
  });

  it("records a staff read of the messages", async () => {
    const { coordinator, request, path } = await createScenario(server);
    await getBody(coordinator, `${path}/messages`);
    expect(await listLoggedReads(request)).toEqual([[coordinator.user.id, "request"]]);
  });

  it("does not record the owner's read", async () => {
    const { owner, request, path } = await createScenario(server);
    await getBody(owner, path);
    expect(await listLoggedReads(request)).toEqual([]);
  });
});
