import { describe, expect, it } from "vitest";
import { createActor, createAnonymousClient, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

async function sendGet(role, path, query = {}) {
  const { client } = await createActor(server, { role });
  return client.get(path).query(query);
}

describe("GET /geocode", () => {
  it("returns the town, region and coordinates of an address", async () => {
    const response = await sendGet("coordinator", "/geocode", { query: "BP 4077 DOUALA" });
    expect(response.body).toEqual({
      isCertain: true,
      items: [
        {
          town: "Douala",
          neighbourhood: null,
          region: "littoral",
          lat: 4.0483,
          lng: 9.7043,
          isApproximate: false,
        },
      ],
    });
  });

  it.each([
    ["missing", {}],
    ["over 200 characters", { query: "a".repeat(201) }],
  ])("rejects a query that is %s", async (_description, query) => {
    expect((await sendGet("coordinator", "/geocode", query)).status).toBe(422);
  });

  it("rejects a caller without a token", async () => {
    expect((await createAnonymousClient(server).get("/geocode?query=Douala")).status).toBe(401);
  });
});

describe("GET /geocode/towns", () => {
  it("lists a town once, whatever its number of neighbourhoods", async () => {
    const response = await sendGet("beneficiary", "/geocode/towns");
    expect(response.body.items.filter(({ town }) => town === "Douala")).toEqual([
      { town: "Douala", region: "littoral" },
    ]);
  });
});

describe("GET /geocode/regions", () => {
  it("returns the region of a point", async () => {
    const response = await sendGet("coordinator", "/geocode/regions", { lat: 3.848, lng: 11.502 });
    expect(response.body).toEqual({ items: ["centre"] });
  });

  it.each([{ lat: 91, lng: 11 }, { lat: "north", lng: 11 }, { lat: 4 }])(
    "rejects the coordinates %j",
    async (query) => {
      expect((await sendGet("coordinator", "/geocode/regions", query)).status).toBe(422);
    },
  );

  it("accepts no position from a beneficiary", async () => {
    expect((await sendGet("beneficiary", "/geocode/regions", { lat: 4, lng: 11 })).status).toBe(
      403,
    );
  });
});
