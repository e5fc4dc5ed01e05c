import { beforeEach, describe, expect, it } from "vitest";
import { createUser } from "../../dev/factories.ts";
import { createRequest } from "../../dev/requestFactories.ts";
import { supportRequests } from "../../src/db/tables/requests.ts";
import { createRequestScenario, getBody, listAllIds, sendMessage } from "../support/requests.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

// A coordinator's lists hold every request in the database.
beforeEach(async () => {
  await server.context.database.delete(supportRequests);
});

function getDate(dayOfMonth) {
  return new Date(Date.UTC(2026, 11, dayOfMonth));
}

async function createRequestId(overrides = {}) {
  return (await createRequest(server.context, await createUser(server.context), overrides)).id;
}

describe("the request list", () => {
  it.each(["owner", "advisor"])("shows the %s only their own requests", async (actorName) => {
    const { request, [actorName]: actor } = await createRequestScenario(server);
    await createRequestScenario(server);
    await createRequestId();
    expect(await listAllIds(actor, "/requests")).toEqual([request.id]);
  });

  it("shows the beneficiary the advisor, last message and unread count", async () => {
    const { owner, advisor, path } = await createRequestScenario(server);
    await sendMessage(advisor, path, { body: "First" });
    await sendMessage(advisor, path, { body: "Second" });
    expect((await getBody(owner, "/requests")).items).toMatchObject([
      { advisorName: "Paul Etoundi", lastMessage: { body: "Second" }, unreadCount: 2 },
    ]);
  });

  it("orders a beneficiary's requests by latest update across pages", async () => {
    const owner = await createActor(server);
    const older = await createRequest(server.context, owner.user, { createdAt: getDate(2) });
    const newer = await createRequest(server.context, owner.user, {
      createdAt: getDate(1),
      updatedAt: getDate(3),
    });
    expect(await listAllIds(owner, "/requests", { limit: 1 })).toEqual([newer.id, older.id]);
  });

  it("orders the inbox by longest wait, then answered requests by latest update", async () => {
    const coordinator = await createActor(server, { role: "coordinator" });
    const answeredEarlierId = await createRequestId({
      state: "in_progress",
      createdAt: getDate(1),
    });
    const shortWaitId = await createRequestId({ createdAt: getDate(4) });
    const answeredLaterId = await createRequestId({ state: "in_progress", createdAt: getDate(5) });
    const longWaitId = await createRequestId({ createdAt: getDate(2) });
    expect(await listAllIds(coordinator, "/requests", { limit: 1 })).toEqual([
      longWaitId,
      shortWaitId,
      answeredLaterId,
      answeredEarlierId,
    ]);
  });

  it("returns each of several requests with equal timestamps once", async () => {
    const coordinator = await createActor(server, { role: "coordinator" });
    const ids = await Promise.all(
      Array.from({ length: 5 }, () => createRequestId({ createdAt: getDate(1) })),
    );
    expect(await listAllIds(coordinator, "/requests", { limit: 2 })).toEqual(ids.sort());
  });

  it("filters by state and theme", async () => {
    const coordinator = await createActor(server, { role: "coordinator" });
    const expectedId = await createRequestId({ state: "resolved", theme: "wellbeing" });
    await createRequestId({ state: "resolved", theme: "stability" });
    await createRequestId({ state: "submitted", theme: "wellbeing" });
    expect(
      await listAllIds(coordinator, "/requests", { state: "resolved", theme: "wellbeing" }),
    ).toEqual([expectedId]);
  });

  it("rejects a malformed cursor", async () => {
    const { client } = await createActor(server);
    expect((await client.get("/requests?cursor=abc")).body.fields).toHaveProperty("cursor");
  });
});

describe("the waiting time", () => {
  it("ends with the advisor's reply", async () => {
    const { advisor, path } = await createRequestScenario(server);
    await sendMessage(advisor, path);
    expect((await getBody(advisor, path)).waitingSince).toBeNull();
  });

  it("starts at the beneficiary's first unanswered message", async () => {
    const { owner, advisor, path } = await createRequestScenario(server, { state: "in_progress" });
    const firstMessage = await sendMessage(owner, path);
    await sendMessage(owner, path);
    expect((await getBody(advisor, path)).waitingSince).toBe(firstMessage.body.createdAt);
  });
});

describe("the counts", () => {
  it("cover an advisor's own requests by state", async () => {
    const advisor = await createActor(server, { role: "advisor" });
    for (const state of ["assigned", "in_progress", "in_progress", "resolved", "closed"])
      await createRequestId({ state, advisorId: advisor.user.id });
    await createRequestScenario(server);
    expect(await getBody(advisor, "/requests/counts")).toMatchObject({
      byState: { open: 3, submitted: 0, assigned: 1, in_progress: 2, resolved: 1 },
      waitingCount: 1,
    });
  });

  it("follow the theme filter", async () => {
    const coordinator = await createActor(server, { role: "coordinator" });
    await createRequestId({ theme: "wellbeing" });
    await createRequestId({ theme: "stability" });
    expect((await getBody(coordinator, "/requests/counts?theme=wellbeing")).byState.open).toBe(1);
  });

  it("tell an advisor how many unassigned requests are in their themes", async () => {
    const advisor = await createActor(server, { role: "advisor", staffThemes: ["wellbeing"] });
    await createRequestId({ theme: "wellbeing" });
    await createRequestId({ theme: "wellbeing", state: "cancelled" });
    await createRequestId({ theme: "stability" });
    expect((await getBody(advisor, "/requests/counts")).unassignedCount).toBe(1);
  });
});

describe("the assignment list", () => {
  const PATH = "/coordinator/unassigned-requests";

  it("holds open unassigned requests, oldest first", async () => {
    const { coordinator } = await createRequestScenario(server);
    const newerId = await createRequestId({ createdAt: getDate(2) });
    const olderId = await createRequestId({ createdAt: getDate(1) });
    await createRequestId({ state: "cancelled" });
    expect(await listAllIds(coordinator, PATH, { limit: 1 })).toEqual([olderId, newerId]);
  });

  it.each([{ isActive: false }, { role: "coordinator" }])(
    "holds an open request, in the same state, after its advisor gets %j",
    async (changes) => {
      const { coordinator, advisor, request } = await createRequestScenario(server, {
        state: "in_progress",
      });
      await coordinator.client.patch(`/coordinator/staff/${advisor.user.id}`).send(changes);
      expect((await getBody(coordinator, PATH)).items).toMatchObject([
        { id: request.id, state: "in_progress" },
      ]);
    },
  );
});
