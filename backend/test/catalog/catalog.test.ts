import { describe, expect, it } from "vitest";
import { CATALOG } from "../../src/modules/catalog/catalog.ts";
import { sectorListSchema, skillListSchema } from "../../src/modules/catalog/schemas.ts";
import { createAnonymousClient, setUpTestServer } from "../support/testServer.ts";

describe("GET /catalog", () => {
  const server = setUpTestServer();

  it("lists a skill with its sector, both labels and its aliases", async () => {
    const response = await createAnonymousClient(server).get("/catalog");
    expect(response.body.skills).toContainEqual({
      id: "welding",
      sectorId: "construction",
      labelFr: "Soudure",
      labelEn: "Welding",
      aliases: expect.arrayContaining(["soudeur"]),
    });
  });

  it("answers 304 to the ETag of the previous response", async () => {
    const client = createAnonymousClient(server);
    const { headers } = await client.get("/catalog");
    const response = await client.get("/catalog").set("If-None-Match", headers.etag);
    expect(response.status).toBe(304);
  });
});

describe.each([
  ["sector", CATALOG.sectors, sectorListSchema],
  ["skill", CATALOG.skills, skillListSchema],
])("%s entries", (_kind, entries, listSchema) => {
  it("have unique ids", () => {
    expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
  });

  it("resolve each id, label and alias to their own id", () => {
    for (const { id, labelFr, labelEn, aliases } of entries) {
      expect(listSchema.parse([id, labelFr, labelEn, ...aliases])).toEqual([id]);
    }
  });
});

describe("skillListSchema", () => {
  const createCustomSkills = (count) =>
    Array.from({ length: count }, (_, index) => `Skill ${index}`);

  it.each([
    ["bendskin", "moto_taxi"],
    ["Bayam Sellam", "market_trading"],
    ["call-box", "mobile_money"],
    [" SOUDEUR ", "welding"],
    ["maconnerie", "masonry"],
    ["agent d'entretien", "cleaning"],
  ])("resolves %j to %s", (text, expectedId) => {
    expect(skillListSchema.parse([text])).toEqual([expectedId]);
  });

  it("keeps other text as a trimmed custom skill", () => {
    expect(skillListSchema.parse([" Pilotage de drône "])).toEqual(["Pilotage de drône"]);
  });

  it("removes custom skills that differ only in case or accents", () => {
    expect(skillListSchema.parse(["Drône", "DRONE"])).toEqual(["Drône"]);
  });

  it("counts the limit of 15 after removing duplicates", () => {
    expect(skillListSchema.parse([...createCustomSkills(14), "Soudure", "Welding"])).toHaveLength(
      15,
    );
  });

  it.each([
    ["a 16th skill", createCustomSkills(16)],
    ["a skill of 1 character", ["x"]],
    ["a skill of 41 characters", ["x".repeat(41)]],
    ["a skill of punctuation only", ["?!"]],
    ["a skill that is not a string", [7]],
  ])("rejects %s", (_description, skills) => {
    expect(skillListSchema.safeParse(skills).success).toBe(false);
  });
});
