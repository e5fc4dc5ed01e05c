import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createOpportunity } from "../../dev/factories.ts";
import { createWelder, listIds, setUpOpportunityServer } from "./support.ts";

const PATH = "/opportunities";
const server = setUpOpportunityServer();

describe("GET /opportunities", () => {
  it.each([
    ["Yaounde", { town: "Yaoundé" }],
    ["d’entretien", { titleFr: "Agent d'entretien" }],
    ["ENTRETIEN agent", { titleFr: "Agent d'entretien" }],
    ["aide comptable", { titleFr: "Aide-comptable" }],
    ["abongmbang", { town: "Abong-Mbang" }],
    ["moto-taxi", { titleFr: "Conducteur de mototaxi" }],
    ["magasinier", { titleFr: "📢Magasinier" }],
    ["carreleur", { titleFr: "Maçon+carreleur" }],
    ["vendeuse", { titleFr: "\u200eVendeuse" }],
    ["manoeuvre", { titleFr: "Manœuvre" }],
    ["cashi", { titleEn: "Supermarket cashier" }],
    ["benoue", { organiser: "Comptoir de la Bénoué" }],
    ["maconnerie", { skills: ["masonry"] }],
    ["masonry", { skills: ["masonry"] }],
    ["bendskin", { skills: ["moto_taxi"] }],
    ["escargots", { skills: ["Élevage d’escargots"] }],
    ["masonry kribi", { skills: ["masonry"], town: "Kribi" }],
  ])("finds %s in %j", async (query, fields) => {
    const { client } = await createWelder(server);
    const { id } = await createOpportunity(server.context, fields);
    await createOpportunity(server.context);

    expect(await listIds(client, PATH, { query })).toEqual([id]);
  });

  it.each(["welder kribi", "elder", "%", "😀"])("finds nothing for %s", async (query) => {
    const { client } = await createWelder(server);
    await createOpportunity(server.context, { titleEn: "Welder", town: "Douala" });

    expect(await listIds(client, PATH, { query })).toEqual([]);
  });

  it("combines the type and region filters", async () => {
    const { client } = await createWelder(server);
    const { id } = await createOpportunity(server.context, { type: "training", region: "west" });
    await createOpportunity(server.context, { type: "training", region: "east" });
    await createOpportunity(server.context, { type: "job", region: "west" });

    expect(await listIds(client, PATH, { type: "training", region: "west" })).toEqual([id]);
  });

  it("returns only the open opportunities among `ids`", async () => {
    const { client } = await createWelder(server);
    const open = await createOpportunity(server.context);
    const draft = await createOpportunity(server.context, { status: "draft" });
    await createOpportunity(server.context);

    expect(await listIds(client, PATH, { ids: [open.id, draft.id] })).toEqual([open.id]);
  });

  it.each([true, false])(
    "pages without gaps or duplicates when personalisationEnabled is %s",
    async (personalisationEnabled) => {
      const { client } = await createWelder(server, { personalisationEnabled });
      const createdAt = new Date();
      for (const region of ["littoral", "east", "littoral", "east", "littoral"])
        await createOpportunity(server.context, { region, createdAt });

      const pagedIds = [];
      let cursor;
      do {
        const { body } = await client.get(PATH).query({ limit: 2, cursor }).expect(200);
        pagedIds.push(...body.items.map((item) => item.id));
        cursor = body.nextCursor;
      } while (cursor);

      expect(pagedIds).toHaveLength(5);
      expect(pagedIds).toEqual(await listIds(client, "/me/recommendations"));
    },
  );

  it("repeats no item when an opportunity is published between two pages", async () => {
    const { client } = await createWelder(server);
    await createOpportunity(server.context, { region: "littoral" });
    const distantJob = await createOpportunity(server.context, { region: "east" });
    const { body: firstPage } = await client.get(PATH).query({ limit: 1 });

    await createOpportunity(server.context, { skills: ["welding"] });

    expect(await listIds(client, PATH, { cursor: firstPage.nextCursor })).toEqual([distantJob.id]);
  });

  it.each([
    ["a malformed cursor", { cursor: "abc" }],
    ["a query of 201 characters", { query: "a".repeat(201) }],
    ["a repeated query", { query: ["a", "b"] }],
    ["a malformed id", { ids: "1" }],
    ["101 ids", { ids: Array.from({ length: 101 }, () => randomUUID()) }],
  ])("rejects %s", async (_description, query) => {
    const { client } = await createWelder(server);

    await client.get(PATH).query(query).expect(422);
  });
});
