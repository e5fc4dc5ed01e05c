import { afterEach, describe, expect, it } from "vitest";
import { createProfile, createUser } from "../../dev/factories.ts";
import { createRequest } from "../../dev/requestFactories.ts";
import { users } from "../../src/db/tables/users.ts";
import { computeDeadline } from "../../src/modules/deletions/deadline.ts";
import { getSortedStatuses } from "../support/responses.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

afterEach(async () => {
  await server.context.database.update(users).set({ deletionRequestedAt: null });
});

async function createCoordinatorClient() {
  return (await createActor(server, { role: "coordinator" })).client;
}

function createPendingUser(requestedAt = "2027-01-01T09:00:00.000Z") {
  return createUser(server.context, { deletionRequestedAt: new Date(requestedAt) });
}

describe("computeDeadline", () => {
  it.each([
    ["2027-01-01", 30],
    ["2027-01-31", 0],
    ["2027-02-01", -1],
  ])("on %s leaves %i days for a request of 1 January", (today, remainingDayCount) => {
    expect(computeDeadline(new Date("2027-01-01T09:00:00Z"), today)).toEqual({
      deadline: "2027-01-31",
      remainingDayCount,
    });
  });

  it("counts from the date in Douala, not in UTC", () => {
    expect(computeDeadline(new Date("2027-01-01T23:30:00Z"), "2027-01-02").deadline).toBe(
      "2027-02-01",
    );
  });
});

describe("POST /me/deletion", () => {
  it("records the time of the request", async () => {
    server.clock.setTime("2027-01-05T10:00:00Z");
    const { client } = await createActor(server);
    await client.post("/me/deletion").expect(200);
    expect((await client.get("/me")).body.deletionRequestedAt).toMatch(/^2027-01-05T10:0/);
  });
});

describe("GET /coordinator/deletions", () => {
  it("describes the account, its deadline and its open requests", async () => {
    server.clock.setTime("2027-01-21T09:00:00Z");
    const user = await createPendingUser("2027-01-01T09:00:00.000Z");
    await createProfile(server.context, user, { fullName: "Hervé Nkoulou" });
    await createRequest(server.context, user);
    await createRequest(server.context, user, { state: "cancelled" });
    await createRequest(server.context, await createUser(server.context));
    const client = await createCoordinatorClient();

    const { body } = await client.get("/coordinator/deletions").expect(200);

    expect(body.items).toEqual([
      {
        userId: user.id,
        fullName: "Hervé Nkoulou",
        identifier: user.authId,
        openRequestCount: 1,
        requestedAt: "2027-01-01T09:00:00.000Z",
        deadline: "2027-01-31",
        remainingDayCount: 10,
      },
    ]);
  });

  it("lists overdue requests first", async () => {
    server.clock.setTime("2027-02-05T09:00:00Z");
    for (const day of ["02-04", "01-01", "01-10"]) await createPendingUser(`2027-${day}T09:00:00Z`);
    const { body } = await (await createCoordinatorClient()).get("/coordinator/deletions");
    expect(body.items.map((item) => item.remainingDayCount)).toEqual([-5, 4, 29]);
  });

  it("pages through requests made at the same instant", async () => {
    const pendingUsers = [
      await createPendingUser(),
      await createPendingUser(),
      await createPendingUser(),
    ];
    const client = await createCoordinatorClient();
    const { body: firstPage } = await client.get("/coordinator/deletions").query({ limit: 2 });
    const { body: lastPage } = await client
      .get("/coordinator/deletions")
      .query({ cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...lastPage.items].map((item) => item.userId)).toEqual(
      pendingUsers.map((user) => user.id).sort(),
    );
  });

  it("counts the requests beyond the page", async () => {
    await createPendingUser();
    await createPendingUser();
    const { body } = await (await createCoordinatorClient()).get("/coordinator/deletions?limit=1");
    expect(body.totalCount).toBe(2);
  });
});

describe("POST /coordinator/deletions/:userId/confirm", () => {
  it("does not erase an account whose request was withdrawn", async () => {
    const { user, client } = await createActor(server, { deletionRequestedAt: new Date() });
    await client.delete("/me/deletion").expect(200);
    const coordinatorClient = await createCoordinatorClient();
    await coordinatorClient.post(`/coordinator/deletions/${user.id}/confirm`).expect(404);
    expect((await client.get("/me")).status).toBe(200);
  });

  it("succeeds for one of two simultaneous confirmations", async () => {
    const path = `/coordinator/deletions/${(await createPendingUser()).id}/confirm`;
    const client = await createCoordinatorClient();
    const responses = await Promise.all([client.post(path), client.post(path)]);
    expect(getSortedStatuses(responses)).toEqual([204, 404]);
  });

  it("never succeeds together with a simultaneous withdrawal", async () => {
    const { user, client } = await createActor(server, { deletionRequestedAt: new Date() });
    const coordinatorClient = await createCoordinatorClient();
    const responses = await Promise.all([
      coordinatorClient.post(`/coordinator/deletions/${user.id}/confirm`),
      client.delete("/me/deletion"),
    ]);
    expect(responses.filter((response) => response.ok).length).toBe(1);
  });
});
