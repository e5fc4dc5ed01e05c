import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createOpportunity, createUser } from "../../dev/factories.ts";
import { createRequest } from "../../dev/requestFactories.ts";
import { requestEvents, supportRequests } from "../../src/db/tables/requests.ts";
import { addMilliseconds, DAY_MS } from "../../src/domain/calendar.ts";
import { listIds } from "../opportunities/support.ts";
import { assignAdvisor, createRequestScenario, sendMessage } from "../support/requests.ts";
import { requestCode } from "../support/signIn.ts";
import {
  collectEvents,
  connectSocket,
  connectToRequest,
  subscribeToMessages,
  waitForEvent,
} from "../support/socketClient.ts";
import { createActor, createClient } from "../support/testServer.ts";
import { createDeployment } from "./support/deployment.ts";
import { startRedis } from "./support/services.ts";

/** The clients of the scenario's actors call `servers[0]`. */
async function startTwoProcesses() {
  const redis = await startRedis();
  const deployment = await createDeployment({ variables: { REDIS_URL: redis.url } });
  const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  return { redis, servers, ...(await createRequestScenario(servers[0])) };
}

it("delivers a reply to a socket on the other process", async () => {
  const { servers, owner, advisor, request, path } = await startTwoProcesses();
  const receivedBodies = await subscribeToMessages(servers[1], owner.user, request);
  await sendMessage(advisor, path, { body: "Bonjour" });
  await expect.poll(() => receivedBodies).toEqual(["Bonjour"]);
});

it("ends delivery to the previous advisor on both processes", async () => {
  const { servers, owner, advisor, coordinator, request, path } = await startTwoProcesses();
  const subscribeOnBoth = ({ user }) =>
    Promise.all(servers.map((server) => subscribeToMessages(server, user, request)));
  const advisorBodies = await subscribeOnBoth(advisor);
  const ownerBodies = await subscribeOnBoth(owner);

  await assignAdvisor(coordinator, path, await createActor(servers[0], { role: "advisor" }));
  await sendMessage(owner, path, { body: "Private" });

  await expect.poll(() => ownerBodies).toEqual([["Private"], ["Private"]]);
  expect(advisorBodies).toEqual([[], []]);
});

it("answers the previous advisor with 404 on the other process", async () => {
  const { servers, advisor, coordinator, path } = await startTwoProcesses();
  const client = await createClient(servers[1], advisor.user);
  await client.get(path).expect(200);
  await assignAdvisor(coordinator, path, await createActor(servers[0], { role: "advisor" }));
  expect((await client.get(path)).status).toBe(404);
});

it("ranks a published opportunity on both processes", async () => {
  const { servers, owner, coordinator } = await startTwoProcesses();
  const draft = await createOpportunity(servers[0].context, { status: "draft" });
  const clients = await Promise.all(servers.map((server) => createClient(server, owner.user)));
  const getRankedIds = () =>
    Promise.all(clients.map((client) => listIds(client, "/me/recommendations")));
  expect(await getRankedIds()).toEqual([[], []]);

  await coordinator.client.post(`/coordinator/opportunities/${draft.id}/publish`);

  expect(await getRankedIds()).toEqual([[draft.id], [draft.id]]);
});

it("shares rate limits", async () => {
  const { servers } = await startTwoProcesses();
  const statuses = [];
  for (const server of [...servers, ...servers, ...servers])
    statuses.push((await requestCode(server, "aicha@sanaga.example")).status);
  expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);
});

it("closes each expired request once when both processes run the job", async () => {
  const requestCount = 40;
  const { context, startServer } = await createDeployment();
  const { database } = context;
  const createdAt = addMilliseconds(new Date(), -15 * DAY_MS);
  for (let index = 0; index < requestCount; index += 1)
    await createRequest(context, await createUser(context), { state: "resolved", createdAt });

  const servers = await Promise.all([startServer(), startServer()]);
  await expect
    .poll(() => database.$count(supportRequests, eq(supportRequests.state, "closed")))
    .toBe(requestCount);
  await Promise.all(servers.map((server) => server.stop("SIGTERM")));

  expect(await database.$count(requestEvents, eq(requestEvents.toState, "closed"))).toBe(
    requestCount,
  );
});

describe("while Redis is down", () => {
  it("delivers a reply on the same process", async () => {
    const { redis, servers, owner, advisor, request, path } = await startTwoProcesses();
    await redis.stop();
    const receivedBodies = await subscribeToMessages(servers[0], owner.user, request);
    await sendMessage(advisor, path, { body: "Bonjour" });
    await expect.poll(() => receivedBodies).toEqual(["Bonjour"]);
  });

  it("ends delivery to the previous advisor on the other process", async () => {
    const { redis, servers, owner, advisor, coordinator, request, path } =
      await startTwoProcesses();
    const socket = await connectToRequest(servers[1], advisor.user, request);
    const ownerOnOtherProcess = { client: await createClient(servers[1], owner.user) };
    await redis.stop();

    await assignAdvisor(coordinator, path, await createActor(servers[0], { role: "advisor" }));

    expect(
      await collectEvents(socket, () => sendMessage(ownerOnOtherProcess, path).expect(201)),
    ).toEqual([]);
  });

  it("disconnects a deactivated advisor from the other process", async () => {
    const { redis, servers, advisor, coordinator } = await startTwoProcesses();
    const disconnection = waitForEvent(await connectSocket(servers[1], advisor.user), "disconnect");
    await redis.stop();

    await coordinator.client
      .patch(`/coordinator/staff/${advisor.user.id}`)
      .send({ isActive: false });

    expect(await disconnection).toBe("io server disconnect");
  });
});

it("relays replies again after Redis restarts", async () => {
  const { redis, servers, owner, advisor, request, path } = await startTwoProcesses();
  const receivedBodies = await subscribeToMessages(servers[1], owner.user, request);
  await redis.stop();
  await sendMessage(advisor, path, { body: "During the outage" });

  await redis.start();

  // A reply sent before the other process has subscribed again is not relayed.
  const sendAndCollect = () =>
    sendMessage(advisor, path, { body: "After the outage" }).then(() => receivedBodies);
  await expect.poll(sendAndCollect, { interval: 1000 }).toContain("After the outage");
});
