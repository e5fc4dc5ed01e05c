import { eq } from "drizzle-orm";
import { expect, it } from "vitest";
import { createOpportunity, createUser } from "../../dev/factories.ts";
import { requestEvents, supportRequests } from "../../src/db/tables/requests.ts";
import { addMilliseconds, DAY_MS } from "../../src/domain/calendar.ts";
import { createHttpClient, sendMessage, subscribeToMessages } from "./support/clients.ts";
import { createAssignedRequest, createDeployment } from "./support/deployment.ts";
import { startRedis } from "./support/services.ts";

async function startTwoProcesses() {
  const redis = await startRedis();
  const deployment = await createDeployment({ variables: { REDIS_URL: redis.url } });
  const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  const coordinatorClient = await createHttpClient(
    servers[0],
    await createUser(deployment.context, { role: "coordinator" }),
  );
  return {
    redis,
    context: deployment.context,
    servers,
    coordinatorClient,
    ...(await createAssignedRequest(deployment)),
  };
}

it("delivers a reply to a socket on the other process", async () => {
  const { servers, beneficiary, advisor, request } = await startTwoProcesses();
  const receivedBodies = await subscribeToMessages(servers[1], beneficiary, request);
  await sendMessage(servers[0], advisor, request, "Bonjour");
  await expect.poll(() => receivedBodies).toEqual(["Bonjour"]);
});

it("ends the former advisor's access on both processes", async () => {
  const { context, servers, coordinatorClient, beneficiary, advisor, request } =
    await startTwoProcesses();
  const subscribeOnBoth = (user) =>
    Promise.all(servers.map((server) => subscribeToMessages(server, user, request)));
  const advisorBodies = await subscribeOnBoth(advisor);
  const beneficiaryBodies = await subscribeOnBoth(beneficiary);
  const nextAdvisor = await createUser(context, { role: "advisor" });

  await coordinatorClient
    .post(`/requests/${request.id}/assignment`)
    .send({ advisorId: nextAdvisor.id });
  await sendMessage(servers[0], beneficiary, request, "Private");

  await expect.poll(() => beneficiaryBodies).toEqual([["Private"], ["Private"]]);
  expect((await sendMessage(servers[1], advisor, request)).status).toBe(404);
  expect(advisorBodies).toEqual([[], []]);
});

it("ranks a published opportunity on both processes", async () => {
  const { context, servers, coordinatorClient, beneficiary } = await startTwoProcesses();
  const draft = await createOpportunity(context, { status: "draft" });
  const clients = await Promise.all(servers.map((server) => createHttpClient(server, beneficiary)));
  const getRankedIds = () =>
    Promise.all(
      clients.map(async (client) =>
        (await client.get("/me/recommendations")).body.items.map(({ id }) => id),
      ),
    );
  expect(await getRankedIds()).toEqual([[], []]);

  await coordinatorClient.post(`/coordinator/opportunities/${draft.id}/publish`);

  expect(await getRankedIds()).toEqual([[draft.id], [draft.id]]);
});

it("shares rate limits", async () => {
  const { servers } = await startTwoProcesses();
  const statuses = [];
  for (const server of [...servers, ...servers, ...servers]) {
    const client = await createHttpClient(server);
    statuses.push(
      (
        await client
          .post("/auth/request-code")
          .send({ identifier: "aicha@sanaga.example", language: "fr" })
      ).status,
    );
  }
  expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);
});

it("closes each expired request once when both processes run the job", async () => {
  const requestCount = 40;
  const deployment = await createDeployment();
  const { database } = deployment.context;
  const resolvedRequest = {
    state: "resolved",
    createdAt: addMilliseconds(new Date(), -15 * DAY_MS),
  };
  await Promise.all(
    Array.from({ length: requestCount }, () => createAssignedRequest(deployment, resolvedRequest)),
  );

  const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  await expect
    .poll(() => database.$count(supportRequests, eq(supportRequests.state, "closed")))
    .toBe(requestCount);
  await Promise.all(servers.map((server) => server.stop("SIGTERM")));

  expect(await database.$count(requestEvents, eq(requestEvents.toState, "closed"))).toBe(
    requestCount,
  );
});

it("delivers a reply on the same process while Redis is down", async () => {
  const { redis, servers, beneficiary, advisor, request } = await startTwoProcesses();
  await redis.stop();
  const receivedBodies = await subscribeToMessages(servers[0], beneficiary, request);
  await sendMessage(servers[0], advisor, request, "Bonjour");
  await expect.poll(() => receivedBodies).toEqual(["Bonjour"]);
});

it("relays replies again after Redis restarts", async () => {
  const { redis, servers, beneficiary, advisor, request } = await startTwoProcesses();
  const receivedBodies = await subscribeToMessages(servers[1], beneficiary, request);
  await redis.stop();
  await sendMessage(servers[0], advisor, request, "During the outage");

  await redis.start();

  // A reply sent before the other process has subscribed again is not relayed.
  const sendAndCollect = () =>
    sendMessage(servers[0], advisor, request, "After the outage").then(() => receivedBodies);
  await expect.poll(sendAndCollect, { interval: 1000 }).toContain("After the outage");
});
