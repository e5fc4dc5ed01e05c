import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addMilliseconds, DAY_MS, HOUR_MS } from "../../src/domain/calendar.ts";
import { closeExpiredRequests } from "../../src/modules/requests/jobs.ts";
import {
  assignAdvisor,
  createRequestScenario,
  getBody,
  sendMessage,
  setState,
} from "../support/requests.ts";
import { createActor, createClient, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

describe("a state change", () => {
  it.each([
    ["owner", "submitted", "cancelled"],
    ["owner", "assigned", "cancelled"],
    ["advisor", "in_progress", "resolved"],
    ["owner", "resolved", "closed"],
  ])("by the %s from %s to %s is recorded as an event", async (actorName, fromState, toState) => {
    const { path, [actorName]: actor } = await createRequestScenario(server, { state: fromState });
    const { body } = await setState(actor, path, toState).expect(200);
    expect(body.state).toBe(toState);
    expect(body.events.at(-1)).toMatchObject({ fromState, toState, actorId: actor.user.id });
  });

  it.each([
    ["owner", "in_progress", "cancelled"],
    ["owner", "in_progress", "resolved"],
    ["owner", "resolved", "in_progress"],
    ["advisor", "assigned", "resolved"],
    ["advisor", "assigned", "in_progress"],
    ["advisor", "assigned", "cancelled"],
    ["advisor", "resolved", "closed"],
  ])("by the %s from %s to %s gets invalid_transition", async (actorName, fromState, toState) => {
    const { path, [actorName]: actor } = await createRequestScenario(server, { state: fromState });
    const { body } = await setState(actor, path, toState).expect(409);
    expect(body.code).toBe("invalid_transition");
  });

  it("adds no event when replayed", async () => {
    const { owner, path } = await createRequestScenario(server);
    const original = await setState(owner, path, "cancelled");
    const replay = await setState(owner, path, "cancelled").expect(200);
    expect(replay.body.events).toEqual(original.body.events);
  });

  it("is not repeated by a replay that arrives after the beneficiary reopened the request", async () => {
    const { owner, advisor, path } = await createRequestScenario(server, { state: "in_progress" });
    const eventId = randomUUID();
    await setState(advisor, path, "resolved", eventId).expect(200);
    await sendMessage(owner, path);
    const replay = await setState(advisor, path, "resolved", eventId).expect(200);
    expect(replay.body.state).toBe("in_progress");
  });

  it("answers 404 to the id of another request's event", async () => {
    const otherScenario = await createRequestScenario(server);
    const [otherEvent] = (await getBody(otherScenario.owner, otherScenario.path)).events;
    const { owner, path } = await createRequestScenario(server);
    expect((await setState(owner, path, "cancelled", otherEvent.id)).status).toBe(404);
  });

  it("accepts only one of a simultaneous cancellation and first reply", async () => {
    const { owner, advisor, path } = await createRequestScenario(server);
    const responses = await Promise.all([
      setState(owner, path, "cancelled"),
      sendMessage(advisor, path),
    ]);
    expect(responses.filter(({ ok }) => !ok).map(({ body }) => body.code)).toEqual([
      "invalid_transition",
    ]);
  });
});

describe("an assignment", () => {
  it("moves a submitted request to assigned", async () => {
    const { coordinator, advisor, path } = await createRequestScenario(server, { advisorId: null });
    const { body } = await assignAdvisor(coordinator, path, advisor).expect(200);
    expect(body).toMatchObject({ state: "assigned", advisorId: advisor.user.id });
    expect(body.events.at(-1)).toMatchObject({ toState: "assigned", actorId: coordinator.user.id });
  });

  it("lets the new advisor reply", async () => {
    const { coordinator, path } = await createRequestScenario(server, { state: "in_progress" });
    const newAdvisor = await createActor(server, { role: "advisor" });
    await assignAdvisor(coordinator, path, newAdvisor);
    expect((await sendMessage(newAdvisor, path)).status).toBe(201);
  });

  it("keeps the state and the events on reassignment", async () => {
    const { coordinator, path } = await createRequestScenario(server, { state: "in_progress" });
    const { events } = await getBody(coordinator, path);
    const { body } = await assignAdvisor(
      coordinator,
      path,
      await createActor(server, { role: "advisor" }),
    );
    expect(body).toMatchObject({ state: "in_progress", events });
  });

  it("ends the previous advisor's access", async () => {
    const { coordinator, advisor, path } = await createRequestScenario(server);
    await assignAdvisor(coordinator, path, await createActor(server, { role: "advisor" }));
    expect((await advisor.client.get(path)).status).toBe(404);
  });

  it.each([{ role: "advisor", isActive: false }, { role: "coordinator" }, { role: "beneficiary" }])(
    "rejects the assignee %j",
    async (assigneeFields) => {
      const { coordinator, path } = await createRequestScenario(server);
      const { body } = await assignAdvisor(
        coordinator,
        path,
        await createActor(server, assigneeFields),
      ).expect(422);
      expect(body.fields).toHaveProperty("advisorId");
    },
  );

  it("leaves a cancelled request without an advisor", async () => {
    const { coordinator, advisor, path } = await createRequestScenario(server, {
      state: "cancelled",
      advisorId: null,
    });
    await assignAdvisor(coordinator, path, advisor).expect(409);
    expect((await getBody(coordinator, path)).advisorId).toBeNull();
  });
});

describe("the closing job", () => {
  const runJob = () => closeExpiredRequests(server.context);
  const createResolvedScenario = (ageMs) =>
    createRequestScenario(server, {
      state: "resolved",
      createdAt: addMilliseconds(server.clock.now(), -ageMs),
    });

  it("closes a request resolved 14 days ago, with no actor", async () => {
    const { owner, path } = await createResolvedScenario(14 * DAY_MS);
    await runJob();
    expect((await getBody(owner, path)).events.at(-1)).toMatchObject({
      toState: "closed",
      actorId: null,
    });
  });

  it("keeps a request resolved less than 14 days ago", async () => {
    const { owner, path } = await createResolvedScenario(14 * DAY_MS - HOUR_MS);
    await runJob();
    expect((await getBody(owner, path)).state).toBe("resolved");
  });

  it("acts once when several runs overlap", async () => {
    const { owner, path } = await createResolvedScenario(15 * DAY_MS);
    await Promise.all([runJob(), runJob(), runJob()]);
    const { events } = await getBody(owner, path);
    expect(events.filter(({ toState }) => toState === "closed")).toHaveLength(1);
  });

  it("counts from the latest resolution", async () => {
    const { owner, advisor, path } = await createResolvedScenario(15 * DAY_MS);
    await sendMessage(owner, path);
    await setState(advisor, path, "resolved");
    await runJob();
    expect((await getBody(owner, path)).state).toBe("resolved");
  });

  it("is not postponed by an advisor's message", async () => {
    const { owner, advisor, path } = await createResolvedScenario(13 * DAY_MS);
    await sendMessage(advisor, path).expect(201);
    server.clock.advanceTime(DAY_MS);
    await runJob();
    const client = await createClient(server, owner.user);
    expect((await client.get(path)).body.state).toBe("closed");
  });
});
