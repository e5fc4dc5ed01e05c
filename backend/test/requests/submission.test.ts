import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createRequest } from "../../dev/requestFactories.ts";
import { createRequestScenario, listAllIds, submitRequest } from "../support/requests.ts";
import { getSortedStatuses } from "../support/responses.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

async function createOwnerWithRequests(states) {
  const owner = await createActor(server);
  for (const state of states) await createRequest(server.context, owner.user, { state });
  return owner;
}

describe("a new request", () => {
  it("starts as submitted, with one event", async () => {
    const owner = await createActor(server);
    const { body } = await submitRequest(owner).expect(201);
    expect(body).toMatchObject({
      state: "submitted",
      events: [{ fromState: null, toState: "submitted", actorId: owner.user.id }],
    });
  });

  it.each([
    ["19 characters after trimming", `  ${"a".repeat(19)}  `],
    ["1,001 characters", "a".repeat(1001)],
  ])("rejects a description of %s", async (_label, description) => {
    const { body } = await submitRequest(await createActor(server), { description }).expect(422);
    expect(body.fields).toHaveProperty("description");
  });

  it("accepts a description of 20 characters", async () => {
    const response = await submitRequest(await createActor(server), {
      description: "a".repeat(20),
    });
    expect(response.status).toBe(201);
  });

  it("stores a description of 1,000 emoji unchanged", async () => {
    const description = "🙂".repeat(1000);
    const { body } = await submitRequest(await createActor(server), { description });
    expect(body.description).toBe(description);
  });
});

describe("the contact number", () => {
  it.each(["phone", "sms"])(
    "is required for channel %s on an e-mail account",
    async (contactChannel) => {
      const { body } = await submitRequest(await createActor(server), { contactChannel }).expect(
        422,
      );
      expect(body.fields).toHaveProperty("contactPhone");
    },
  );

  it("defaults to the account's number", async () => {
    const owner = await createActor(server, { authId: "+237670000050" });
    const { body } = await submitRequest(owner, { contactChannel: "sms" });
    expect(body.contactPhone).toBe("+237670000050");
  });

  it("is stored as E.164", async () => {
    const { body } = await submitRequest(await createActor(server), {
      contactChannel: "phone",
      contactPhone: "6 70 00 00 51",
    });
    expect(body.contactPhone).toBe("+237670000051");
  });

  it("is not stored for the in-app channel", async () => {
    const { body } = await submitRequest(await createActor(server), { contactPhone: "670000052" });
    expect(body.contactPhone).toBeNull();
  });
});

describe("the limit of open requests", () => {
  it("rejects a fourth open request with request_limit", async () => {
    const owner = await createOwnerWithRequests(["submitted", "assigned", "in_progress"]);
    const { body } = await submitRequest(owner).expect(409);
    expect(body.code).toBe("request_limit");
  });

  it("ignores resolved, closed and cancelled requests", async () => {
    const owner = await createOwnerWithRequests([
      "submitted",
      "assigned",
      "resolved",
      "closed",
      "cancelled",
    ]);
    expect((await submitRequest(owner)).status).toBe(201);
  });

  it("creates exactly three requests from twenty simultaneous submissions", async () => {
    const owner = await createActor(server);
    const responses = await Promise.all(Array.from({ length: 20 }, () => submitRequest(owner)));
    expect(getSortedStatuses(responses)).toEqual([...Array(3).fill(201), ...Array(17).fill(409)]);
    expect(await listAllIds(owner, "/requests")).toHaveLength(3);
  });
});

describe("a replay", () => {
  it("returns the third request and no error", async () => {
    const owner = await createOwnerWithRequests(["submitted", "submitted"]);
    const original = await submitRequest(owner).expect(201);
    const replay = await submitRequest(owner, { id: original.body.id }).expect(200);
    expect(replay.body).toEqual(original.body);
  });

  it("creates one request from simultaneous calls with one id", async () => {
    const owner = await createActor(server);
    const id = randomUUID();
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => submitRequest(owner, { id })),
    );
    expect(getSortedStatuses(responses)).toEqual([200, 200, 200, 201]);
  });

  it("never returns another user's request", async () => {
    const { request } = await createRequestScenario(server);
    const { body } = await submitRequest(await createActor(server), { id: request.id }).expect(404);
    expect(body.code).toBe("not_found");
  });
});
