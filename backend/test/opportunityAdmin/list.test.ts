import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createOpportunity } from "../../dev/factories.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

async function listOpportunities(query) {
  const { client } = await createActor(server, { role: "coordinator" });
  return (await client.get("/coordinator/opportunities").query(query)).body;
}

it.each([
  ["Agent d'entretien", "d’entretien"],
  ["Aide-pâtissier", "AIDE PATISSIER"],
  ["Sous-traitant", "soustraitant"],
  ["Conducteur de mototaxi", "moto-taxi"],
  ["Manœuvre de chantier", "manoeuvre"],
])("finds %s from %s", async (titleFr, query) => {
  await createOpportunity(server.context, { titleFr, status: "draft" });
  expect((await listOpportunities({ query })).items).toMatchObject([{ titleFr }]);
});

it("lists an opportunity past its deadline as closed", async () => {
  const organiser = randomUUID();
  await createOpportunity(server.context, { organiser });
  const expiredOpportunity = await createOpportunity(server.context, {
    organiser,
    deadline: "2020-01-01",
  });
  expect((await listOpportunities({ query: organiser, status: "closed" })).items).toMatchObject([
    { id: expiredOpportunity.id, status: "closed" },
  ]);
});

it("counts favourites and applications", async () => {
  const { id, organiser } = await createOpportunity(server.context, { organiser: randomUUID() });
  const beneficiaries = [await createActor(server), await createActor(server)];
  for (const { client } of beneficiaries) await client.put(`/me/favourites/${id}`).send({});
  await beneficiaries[0].client.post("/me/applications").send({ opportunityId: id });

  expect((await listOpportunities({ query: organiser })).items).toMatchObject([
    { favouriteCount: 2, applicationCount: 1 },
  ]);
});

it("pages through opportunities created at the same instant", async () => {
  const fields = { organiser: randomUUID(), createdAt: new Date() };
  const opportunities = await Promise.all(
    [1, 2, 3].map(() => createOpportunity(server.context, fields)),
  );

  const firstPage = await listOpportunities({ query: fields.organiser, limit: 2 });
  const secondPage = await listOpportunities({
    query: fields.organiser,
    limit: 2,
    cursor: firstPage.nextCursor,
  });

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(
    opportunities.map(({ id }) => id).sort(),
  );
});
