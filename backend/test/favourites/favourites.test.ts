import { describe, expect, it } from "vitest";
import { createOpportunity } from "../../dev/factories.ts";
import { addMilliseconds, DAY_MS, getToday } from "../../src/domain/calendar.ts";
import { getSortedStatuses } from "../support/responses.ts";
import { createActor, createClient, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

async function createFavouritePath(opportunityFields = {}) {
  return `/me/favourites/${(await createOpportunity(server.context, opportunityFields)).id}`;
}

async function listFavourites(client) {
  return (await client.get("/me/favourites").expect(200)).body.items;
}

describe("PUT /me/favourites/:opportunityId", () => {
  it("answers 201, then 200 with the same record", async () => {
    const { client } = await createActor(server);
    const path = await createFavouritePath();
    const { body } = await client.put(path).expect(201);
    await client.put(path).expect(200, body);
  });

  it("stores one favourite from 20 concurrent calls", async () => {
    const { client } = await createActor(server);
    const path = await createFavouritePath();
    const responses = await Promise.all(Array.from({ length: 20 }, () => client.put(path)));
    expect(getSortedStatuses(responses)).toEqual([...Array(19).fill(200), 201]);
  });

  it("accepts a closed opportunity, so that its removal can be undone", async () => {
    const { client } = await createActor(server);
    await client.put(await createFavouritePath({ status: "closed" })).expect(201);
  });

  it("answers 404 for a draft", async () => {
    const { client } = await createActor(server);
    await client.put(await createFavouritePath({ status: "draft" })).expect(404);
  });
});

describe("GET /me/favourites", () => {
  it("orders by the time at which the user saved each one", async () => {
    const { client } = await createActor(server);
    await client.put(await createFavouritePath({ titleEn: "Today" }));
    await client
      .put(await createFavouritePath({ titleEn: "Yesterday" }))
      .send({ occurredAt: addMilliseconds(server.clock.now(), -DAY_MS) });
    expect((await listFavourites(client)).map(({ opportunity }) => opportunity.titleEn)).toEqual([
      "Today",
      "Yesterday",
    ]);
  });

  it("shows a favourite as closed once its deadline has passed", async () => {
    const { user, client } = await createActor(server);
    await client.put(await createFavouritePath({ deadline: getToday(server.clock) }));
    server.clock.advanceTime(DAY_MS);
    expect(await listFavourites(await createClient(server, user))).toMatchObject([
      { opportunity: { status: "closed" } },
    ]);
  });

  it("omits other users' favourites", async () => {
    const { client } = await createActor(server);
    const { client: otherClient } = await createActor(server);
    await otherClient.put(await createFavouritePath());
    expect(await listFavourites(client)).toEqual([]);
  });
});

describe("DELETE /me/favourites/:opportunityId", () => {
  it("removes the favourite idempotently", async () => {
    const { client } = await createActor(server);
    const path = await createFavouritePath();
    await client.put(path);
    await client.delete(path).expect(204);
    await client.delete(path).expect(204);
    expect(await listFavourites(client)).toEqual([]);
  });

  it("keeps another user's favourite of the same opportunity", async () => {
    const { client } = await createActor(server);
    const { client: otherClient } = await createActor(server);
    const path = await createFavouritePath();
    await client.put(path);
    await otherClient.delete(path);
    expect(await listFavourites(client)).toHaveLength(1);
  });
});
