import { expect, it } from "vitest";
import { createOpportunity } from "../../dev/factories.ts";
import { createActor, createAnonymousClient, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

async function fetchMarker(opportunity) {
  const { client } = await createActor(server);
  const response = await client.get("/opportunities/markers").expect(200);
  return response.body.items.find((marker) => marker.id === opportunity.id);
}

it("returns only the id, type, region and rounded coordinates of an open opportunity", async () => {
  const opportunity = await createOpportunity(server.context, {
    type: "training",
    region: "centre",
    lat: 3.84801234,
    lng: 11.50216789,
  });
  expect(await fetchMarker(opportunity)).toEqual({
    id: opportunity.id,
    type: "training",
    region: "centre",
    lat: 3.848,
    lng: 11.5022,
  });
});

it.each([
  ["a draft", { status: "draft" }],
  ["a closed opportunity", { status: "closed" }],
  ["an opportunity past its deadline", { deadline: "2020-01-01" }],
])("omits %s", async (_description, overrides) => {
  const opportunity = await createOpportunity(server.context, overrides);
  expect(await fetchMarker(opportunity)).toBeUndefined();
});

it("answers 304 while no opportunity has changed", async () => {
  const { client } = await createActor(server);
  const { headers } = await client.get("/opportunities/markers");
  const response = await client.get("/opportunities/markers").set("If-None-Match", headers.etag);
  expect(response.status).toBe(304);
});

it("rejects a caller without a token", async () => {
  expect((await createAnonymousClient(server).get("/opportunities/markers")).status).toBe(401);
});
