import { gzipSync } from "node:zlib";
import { describe, expect, it } from "vitest";
import { createOpportunity, createProfile } from "../../dev/factories.ts";
import { buildSeedOpportunities } from "../../dev/seed/opportunities.ts";
import {
  closeAllOpportunities,
  createWelder,
  listIds,
  setUpOpportunityServer,
} from "../opportunities/support.ts";
import { createActor } from "../support/testServer.ts";

const server = setUpOpportunityServer();

function createOpportunities(count, overrides) {
  return Promise.all(
    Array.from({ length: count }, () => createOpportunity(server.context, overrides)),
  );
}

describe("GET /me/recommendations", () => {
  const PATH = "/me/recommendations";

  it("ranks a local job with both skills first, with a score of 85", async () => {
    const { client } = await createWelder(server);
    const job = await createOpportunity(server.context, { skills: ["welding", "driving"] });
    await createOpportunity(server.context, { skills: ["masonry"] });

    const { body } = await client.get(PATH).expect(200);

    expect(body.items[0]).toMatchObject({
      id: job.id,
      match: { score: 85, points: { type: 30, region: 25, skills: 30, sector: 0, education: 0 } },
    });
  });

  it("returns at most 20 items", async () => {
    const { client } = await createWelder(server);
    await createOpportunities(21);

    expect(await listIds(client, PATH)).toHaveLength(20);
  });

  it("filters by type before taking the top 20", async () => {
    const { client } = await createWelder(server);
    await createOpportunities(20, { type: "job" });
    const training = await createOpportunity(server.context, { type: "training", region: "east" });

    expect(await listIds(client, PATH, { type: "training" })).toEqual([training.id]);
  });

  it("lists the newest without scores for an empty profile", async () => {
    const { user, client } = await createActor(server);
    await createProfile(server.context, user);
    const older = await createOpportunity(server.context, {
      createdAt: new Date("2026-01-01"),
      deadline: "2099-01-01",
    });
    const newer = await createOpportunity(server.context, { region: "east" });

    const { body } = await client.get(PATH).expect(200);

    expect(body).toMatchObject({
      isPersonalised: false,
      items: [
        { id: newer.id, match: null },
        { id: older.id, match: null },
      ],
    });
  });

  it("computes no score with personalisation off", async () => {
    const { client } = await createWelder(server, { personalisationEnabled: false });
    await createOpportunity(server.context);

    const { body } = await client.get(PATH).expect(200);

    expect(body).toMatchObject({ isPersonalised: false, items: [{ match: null }] });
  });

  it.each(["draft", "closed"])("omits a %s opportunity", async (status) => {
    const { client } = await createWelder(server);
    await createOpportunity(server.context, { status });

    expect(await listIds(client, PATH)).toEqual([]);
  });

  it("lists an opportunity until midnight in Douala on its deadline", async () => {
    server.clock.setTime("2030-03-10T22:55:00Z");
    const { client } = await createWelder(server);
    const { id } = await createOpportunity(server.context, { deadline: "2030-03-10" });
    expect(await listIds(client, PATH)).toEqual([id]);

    server.clock.setTime("2030-03-10T23:00:00Z");

    expect(await listIds(client, PATH)).toEqual([]);
  });

  it("includes an opportunity published after the index was loaded", async () => {
    const { client } = await createWelder(server);
    await client.get(PATH).expect(200);

    const { id } = await createOpportunity(server.context);

    expect(await listIds(client, PATH)).toEqual([id]);
  });

  it("omits an opportunity closed after the index was loaded", async () => {
    const { client } = await createWelder(server);
    await createOpportunity(server.context);
    await client.get(PATH).expect(200);

    await closeAllOpportunities(server);

    expect(await listIds(client, PATH)).toEqual([]);
  });

  it("re-ranks as soon as the profile is saved", async () => {
    const { client } = await createWelder(server);
    const masonJob = await createOpportunity(server.context, { skills: ["masonry"] });
    const welderJob = await createOpportunity(server.context, { skills: ["welding"] });
    await client.get(PATH).expect(200);

    await client
      .patch("/me/profile")
      .send({ skills: ["masonry"] })
      .expect(200);

    expect(await listIds(client, PATH)).toEqual([masonJob.id, welderJob.id]);
  });

  it("fits 20 realistic cards in 4 KB of gzip", async () => {
    const { client } = await createWelder(server);
    for (const row of buildSeedOpportunities(server.clock.now()))
      await createOpportunity(server.context, row);

    const response = await client.get(PATH).expect("Content-Encoding", "gzip");

    expect(response.body.items).toHaveLength(20);
    expect(gzipSync(response.text).length).toBeLessThanOrEqual(4000);
  });

  it("answers 304 while the ranking is unchanged", async () => {
    const { client } = await createWelder(server);
    await createOpportunity(server.context);
    const { headers } = await client.get(PATH);

    await client.get(PATH).set("If-None-Match", headers.etag).expect(304);
  });

  it("rejects an unknown type", async () => {
    const { client } = await createWelder(server);

    await client.get(PATH).query({ type: "lottery" }).expect(422);
  });

  it("is forbidden to staff", async () => {
    const { client } = await createActor(server, { role: "advisor" });

    await client.get(PATH).expect(403);
  });
});

describe("GET /me/strong-match-count", () => {
  const PATH = "/me/strong-match-count";
  const FIELDS = { region: "littoral", preferredTypes: "job", skills: ["welding", "driving"] };

  it("counts a score of 70 and not one of 65, before any profile is saved", async () => {
    const { client } = await createActor(server);
    await createOpportunity(server.context, { skills: ["welding", "masonry"] });
    await createOpportunity(server.context, { skills: ["welding", "masonry", "tiling"] });

    await client.get(PATH).query(FIELDS).expect(200, { count: 1 });
  });

  it("resolves a typed alias to its catalog skill", async () => {
    const { client } = await createActor(server);
    await createOpportunity(server.context, { skills: ["welding"] });

    await client
      .get(PATH)
      .query({ ...FIELDS, skills: "Soudeur" })
      .expect(200, { count: 1 });
  });

  it("computes no count with personalisation off", async () => {
    const { client } = await createActor(server, { personalisationEnabled: false });

    await client.get(PATH).query(FIELDS).expect(200, { count: null });
  });

  it("rejects a query without a region", async () => {
    const { client } = await createActor(server);

    await client.get(PATH).query({ skills: "welding" }).expect(422);
  });
});
