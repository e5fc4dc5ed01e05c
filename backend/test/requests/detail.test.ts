import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createPhoto } from "../../dev/photoFactories.ts";
import { createQuestionnaireResult } from "../../dev/questionnaireFactories.ts";
import { users } from "../../src/db/tables/users.ts";
import { createRequestScenario, getBody } from "../support/requests.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

describe("access", () => {
  it.each(["beneficiary", "advisor"])(
    "answers another %s exactly as for a missing request",
    async (role) => {
      const { path } = await createRequestScenario(server);
      const { client } = await createActor(server, { role });
      const missing = await client.get(`/requests/${randomUUID()}`).expect(404);
      expect((await client.get(path).expect(404)).body).toEqual(missing.body);
    },
  );

  it("hides an unassigned request from an advisor of its theme", async () => {
    const { path } = await createRequestScenario(server, { advisorId: null, theme: "stability" });
    const { client } = await createActor(server, { role: "advisor", staffThemes: ["stability"] });
    expect((await client.get(path)).status).toBe(404);
  });
});

describe("the detail", () => {
  it("lists the attached photos", async () => {
    const { owner, request, path } = await createRequestScenario(server);
    const { id, width, height, byteCount } = await createPhoto(
      server.context,
      owner.user,
      request.id,
    );
    expect((await getBody(owner, path)).photos).toEqual([{ id, width, height, byteCount }]);
  });

  it("gives staff the profile summary, language and profile photo", async () => {
    const { owner, coordinator, path } = await createRequestScenario(
      server,
      {},
      { language: "en" },
    );
    const photo = await createPhoto(server.context, owner.user, null);
    expect((await getBody(coordinator, path)).beneficiary).toMatchObject({
      fullName: "Aïcha Ngono",
      category: "returnee",
      language: "en",
      photoId: photo.id,
    });
  });

  it("does not give staff the beneficiary's sign-in identifier", async () => {
    const { owner, advisor, path } = await createRequestScenario(server);
    expect(JSON.stringify(await getBody(advisor, path))).not.toContain(owner.user.authId);
  });

  it("has no beneficiary once the account is erased", async () => {
    const { owner, advisor, path } = await createRequestScenario(server);
    await server.context.database.delete(users).where(eq(users.id, owner.user.id));
    expect((await getBody(advisor, path)).beneficiary).toBeNull();
  });

  it("gives the assigned advisor the latest result of each questionnaire", async () => {
    const { owner, advisor, path } = await createRequestScenario(server);
    await createQuestionnaireResult(server.context, owner.user, {
      score: 10,
      takenAt: new Date("2026-01-01"),
    });
    await createQuestionnaireResult(server.context, owner.user, { score: 25 });
    expect((await getBody(advisor, path)).questionnaireResults).toMatchObject([
      { kind: "wellbeing", score: 25 },
    ]);
  });

  it("gives a coordinator no questionnaire result", async () => {
    const { owner, coordinator, path } = await createRequestScenario(server);
    await createQuestionnaireResult(server.context, owner.user);
    expect((await getBody(coordinator, path)).questionnaireResults).toBeNull();
  });
});
