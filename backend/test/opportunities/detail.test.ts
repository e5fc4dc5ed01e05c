import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createOpportunity } from "../../dev/factories.ts";
import { closeAllOpportunities, createWelder, listIds, setUpOpportunityServer } from "./support.ts";

const server = setUpOpportunityServer();

async function getDetail(client, { id }) {
  return (await client.get(`/opportunities/${id}`).expect(200)).body;
}

describe("GET /opportunities/:id", () => {
  it("returns every field except the authoring metadata", async () => {
    const { client } = await createWelder(server);
    const { createdAt, updatedAt, createdBy, ...publicFields } = await createOpportunity(
      server.context,
      {
        requirementsFr: "Permis B.",
        address: "Bonabéri",
        deadline: "2099-01-31",
        minEducation: "primary",
        contactPhone: "+237670000099",
      },
    );

    expect(await getDetail(client, publicFields)).toEqual({
      ...publicFields,
      match: expect.objectContaining({ score: 55 }),
      missingSkills: [],
    });
  });

  it("links each missing skill to the open trainings that teach it", async () => {
    const { client } = await createWelder(server);
    const job = await createOpportunity(server.context, {
      skills: ["welding", "masonry", "tiling"],
    });
    const training = await createOpportunity(server.context, {
      type: "training",
      skills: ["masonry"],
    });
    await createOpportunity(server.context, {
      type: "training",
      skills: ["tiling"],
      status: "closed",
    });
    await createOpportunity(server.context, { type: "internship", skills: ["tiling"] });

    expect((await getDetail(client, job)).missingSkills).toMatchObject([
      { skill: "masonry", trainings: [{ id: training.id }] },
      { skill: "tiling", trainings: [] },
    ]);
  });

  it("suggests two trainings for a skill, the one in the user's region first", async () => {
    const { client } = await createWelder(server);
    const job = await createOpportunity(server.context, { skills: ["masonry"] });
    for (const region of ["littoral", "east", "east"])
      await createOpportunity(server.context, { type: "training", skills: ["masonry"], region });

    const { missingSkills } = await getDetail(client, job);

    expect(missingSkills[0].trainings).toMatchObject([{ region: "littoral" }, { region: "east" }]);
  });

  it("does not link a training to itself", async () => {
    const { client } = await createWelder(server);
    const training = await createOpportunity(server.context, {
      type: "training",
      skills: ["masonry"],
    });

    expect((await getDetail(client, training)).missingSkills).toEqual([
      { skill: "masonry", trainings: [] },
    ]);
  });

  it("compares nothing with the profile when personalisation is off", async () => {
    const { client } = await createWelder(server, { personalisationEnabled: false });
    const job = await createOpportunity(server.context, { skills: ["masonry"] });

    expect(await getDetail(client, job)).toMatchObject({ match: null, missingSkills: [] });
  });

  it.each([
    ["a draft", { status: "draft" }],
    ["a closed opportunity", { status: "closed" }],
    ["an opportunity past its deadline", { deadline: "2020-01-01" }],
  ])("answers 404 for %s", async (_description, fields) => {
    const { client } = await createWelder(server);
    const { id } = await createOpportunity(server.context, fields);

    await client.get(`/opportunities/${id}`).expect(404);
  });

  it("returns a closed opportunity that the user saved", async () => {
    const { client } = await createWelder(server);
    const job = await createOpportunity(server.context);
    await client.put(`/me/favourites/${job.id}`).send({}).expect(201);
    await closeAllOpportunities(server);

    expect((await getDetail(client, job)).status).toBe("closed");
  });

  it("returns a closed opportunity that the user applied to", async () => {
    const { client } = await createWelder(server);
    const job = await createOpportunity(server.context);
    await client.post("/me/applications").send({ opportunityId: job.id }).expect(201);
    await closeAllOpportunities(server);

    expect((await getDetail(client, job)).status).toBe("closed");
  });

  it("answers 404 for a closed opportunity that only another user saved", async () => {
    const owner = await createWelder(server);
    const { client } = await createWelder(server);
    const job = await createOpportunity(server.context);
    await owner.client.put(`/me/favourites/${job.id}`).send({}).expect(201);
    await closeAllOpportunities(server);

    await client.get(`/opportunities/${job.id}`).expect(404);
  });
});

describe("GET /opportunities/details", () => {
  it("returns the same detail as the single route", async () => {
    const { client } = await createWelder(server);
    const job = await createOpportunity(server.context, { skills: ["masonry"] });

    const { body } = await client.get("/opportunities/details").query({ ids: job.id });

    expect(body.items).toEqual([await getDetail(client, job)]);
  });

  it("omits unknown and unreadable ids", async () => {
    const { client } = await createWelder(server);
    const open = await createOpportunity(server.context);
    const draft = await createOpportunity(server.context, { status: "draft" });
    const ids = [open.id, draft.id, randomUUID()];

    expect(await listIds(client, "/opportunities/details", { ids })).toEqual([open.id]);
  });
});
