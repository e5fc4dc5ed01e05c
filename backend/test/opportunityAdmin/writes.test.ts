import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { createOpportunity, createProfile } from "../../dev/factories.ts";
import { getToday } from "../../src/domain/calendar.ts";
import { getSortedStatuses } from "../support/responses.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();
const BASE_PATH = "/coordinator/opportunities";
const MINIMAL_DRAFT = { type: "training", titleFr: "Formation en pâtisserie" };
let client;

beforeEach(async () => {
  ({ client } = await createActor(server, { role: "coordinator" }));
});

function createDraft(fields = {}) {
  return client.post(BASE_PATH).send({ ...MINIMAL_DRAFT, ...fields });
}

function editOpportunity(opportunity, changes) {
  return client.put(`${BASE_PATH}/${opportunity.id}`).send({ ...opportunity, ...changes });
}

describe("create", () => {
  it("creates a draft from a type and one title", async () => {
    const response = await createDraft();
    expect([response.status, response.body.status]).toEqual([201, "draft"]);
  });

  it("answers a replay with the same draft", async () => {
    const id = randomUUID();
    const firstResponse = await createDraft({ id });
    const replayResponse = await createDraft({ id });
    expect([replayResponse.status, replayResponse.body]).toEqual([200, firstResponse.body]);
  });

  it("answers 201 to only one of two concurrent calls with the same id", async () => {
    const body = { id: randomUUID(), type: "job", titleFr: "Soudeur" };
    const responses = await Promise.all([
      client.post(BASE_PATH).send(body),
      client.post(BASE_PATH).send(body),
    ]);
    expect(getSortedStatuses(responses)).toEqual([200, 201]);
  });

  it.each([
    ["skills", ["Soudure"], ["welding"]],
    ["contactPhone", "6 71 23 45 67", "+237671234567"],
    ["contactEmail", " RH@Wouri.example", "rh@wouri.example"],
  ])("normalises %s", async (fieldName, value, expectedValue) => {
    expect((await createDraft({ [fieldName]: value })).body[fieldName]).toEqual(expectedValue);
  });

  it.each([
    ["type", { type: undefined }],
    ["titleFr", { titleFr: " " }],
    ["lat", { lat: 48.85, lng: 2.35 }],
    ["contactUrl", { contactUrl: "ftp://wouri.example" }],
    ["deadline", { deadline: "2027-02-30" }],
  ])("rejects an invalid %s", async (fieldName, fields) => {
    const response = await createDraft(fields);
    expect(Object.keys(response.body.fields)).toEqual([fieldName]);
  });
});

describe("edit", () => {
  it("rejects the second of two concurrent edits with edit_conflict", async () => {
    const opportunity = await createOpportunity(server.context);
    const responses = await Promise.all(
      ["A", "B"].map((titleFr) => editOpportunity(opportunity, { titleFr })),
    );
    expect(responses.map(({ body }) => body.code ?? "saved").sort()).toEqual([
      "edit_conflict",
      "saved",
    ]);
  });

  it("skips the conflict check for an edit without a version", async () => {
    const opportunity = await createOpportunity(server.context, { version: 3 });
    const { body } = await editOpportunity(opportunity, { titleFr: "Soudeur", version: undefined });
    expect(body).toMatchObject({ titleFr: "Soudeur", version: 4 });
  });

  it("makes the new title searchable at the next request", async () => {
    const beneficiary = await createActor(server);
    const opportunity = await createOpportunity(server.context);
    await beneficiary.client.get("/opportunities");

    await editOpportunity(opportunity, { titleFr: "Chaudronnier" });

    const { body } = await beneficiary.client.get("/opportunities?query=chaudron");
    expect(body.items).toMatchObject([{ id: opportunity.id, titleFr: "Chaudronnier" }]);
  });

  it("accepts the retry of an edit that was already stored", async () => {
    const opportunity = await createOpportunity(server.context);
    await editOpportunity(opportunity, { titleFr: "Soudeur" });
    expect((await editOpportunity(opportunity, { titleFr: "Soudeur" })).body).toMatchObject({
      titleFr: "Soudeur",
      version: 2,
    });
  });

  it.each(["open", "closed"])(
    "keeps a required field of an opportunity that is %s",
    async (status) => {
      const opportunity = await createOpportunity(server.context, { status });
      expect((await editOpportunity(opportunity, { region: null })).body.fields).toEqual({
        region: "is required",
      });
    },
  );

  it("keeps an expired opportunity closed when its deadline is removed", async () => {
    const opportunity = await createOpportunity(server.context, { deadline: "2020-01-01" });
    await editOpportunity(opportunity, { deadline: null });
    expect((await client.get(`${BASE_PATH}/${opportunity.id}`)).body).toMatchObject({
      deadline: null,
      status: "closed",
    });
  });
});

describe("publish", () => {
  it("names every missing field", async () => {
    const { body: draft } = await createDraft();
    const response = await client.post(`${BASE_PATH}/${draft.id}/publish`);
    expect(Object.keys(response.body.fields).sort()).toEqual([
      "descriptionFr",
      "howToApplyFr",
      "lat",
      "lng",
      "organiser",
      "region",
      "town",
    ]);
  });

  it("rejects a past deadline", async () => {
    const draft = await createOpportunity(server.context, {
      status: "draft",
      deadline: "2020-01-01",
    });
    expect((await client.post(`${BASE_PATH}/${draft.id}/publish`)).body.fields).toHaveProperty(
      "deadline",
    );
  });

  it.each([
    ["texts in English only", { titleFr: "", descriptionFr: "", howToApplyFr: "" }],
    ["texts in French only", { titleEn: "", descriptionEn: "", howToApplyEn: "" }],
  ])("accepts %s", async (_description, fields) => {
    const draft = await createOpportunity(server.context, { status: "draft", ...fields });
    expect((await client.post(`${BASE_PATH}/${draft.id}/publish`)).body.status).toBe("open");
  });

  it("accepts a deadline of today", async () => {
    const deadline = getToday(server.clock);
    const draft = await createOpportunity(server.context, { status: "draft", deadline });
    expect((await client.post(`${BASE_PATH}/${draft.id}/publish`)).body.status).toBe("open");
  });

  it("reopens a closed opportunity", async () => {
    const opportunity = await createOpportunity(server.context, { status: "closed" });
    expect((await client.post(`${BASE_PATH}/${opportunity.id}/publish`)).body.status).toBe("open");
  });

  it("ranks the opportunity at the next request", async () => {
    const beneficiary = await createActor(server);
    await createProfile(server.context, beneficiary.user, {
      preferredTypes: ["job"],
      skills: ["welding"],
    });
    const draft = await createOpportunity(server.context, { status: "draft", skills: ["welding"] });
    await beneficiary.client.get("/me/recommendations");

    await client.post(`${BASE_PATH}/${draft.id}/publish`);

    const { body } = await beneficiary.client.get("/me/recommendations");
    expect(body.items[0]).toMatchObject({ id: draft.id, match: { score: 85 } });
  });
});

describe("close", () => {
  it("hides the opportunity from beneficiaries", async () => {
    const opportunity = await createOpportunity(server.context);
    const beneficiary = await createActor(server);
    await client.post(`${BASE_PATH}/${opportunity.id}/close`);
    expect((await beneficiary.client.get(`/opportunities/${opportunity.id}`)).status).toBe(404);
  });

  it("rejects a draft", async () => {
    const { body: draft } = await createDraft();
    expect((await client.post(`${BASE_PATH}/${draft.id}/close`)).body.code).toBe(
      "invalid_transition",
    );
  });
});

describe("delete", () => {
  it("deletes a draft", async () => {
    const { body: draft } = await createDraft();
    await client.delete(`${BASE_PATH}/${draft.id}`);
    expect((await client.get(`${BASE_PATH}/${draft.id}`)).status).toBe(404);
  });

  it("rejects a published opportunity", async () => {
    const opportunity = await createOpportunity(server.context);
    expect((await client.delete(`${BASE_PATH}/${opportunity.id}`)).body.code).toBe(
      "invalid_transition",
    );
  });
});
