import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createMessage, createRequest } from "../../dev/requestFactories.ts";
import { consumeRateLimit } from "../../src/http/rateLimit.ts";
import { MESSAGE_RATE_LIMIT } from "../../src/modules/requests/messageService.ts";
import {
  createRequestScenario,
  getBody,
  listAllIds,
  sendMessage,
  submitRequest,
} from "../support/requests.ts";
import { getSortedStatuses } from "../support/responses.ts";
import { setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

function markRead(actor, path, message) {
  return actor.client.put(`${path}/read-marker`).send({ messageId: message.id });
}

async function exhaustRateLimit(actor) {
  for (let count = 0; count < MESSAGE_RATE_LIMIT.maxCount; count += 1) {
    await consumeRateLimit(server.context, MESSAGE_RATE_LIMIT, actor.user.id);
  }
}

describe("a message", () => {
  it.each([
    ["advisor", "assigned", "in_progress"],
    ["owner", "assigned", "assigned"],
    ["owner", "resolved", "in_progress"],
  ])("from the %s in state %s results in state %s", async (actorName, state, expectedState) => {
    const { path, [actorName]: actor } = await createRequestScenario(server, { state });
    await sendMessage(actor, path).expect(201);
    expect((await getBody(actor, path)).state).toBe(expectedState);
  });

  it.each([
    ["owner", "closed"],
    ["owner", "cancelled"],
    ["advisor", "closed"],
    ["advisor", "cancelled"],
  ])("from the %s is rejected in state %s", async (actorName, state) => {
    const { path, [actorName]: actor } = await createRequestScenario(server, { state });
    expect((await sendMessage(actor, path)).body.code).toBe("invalid_transition");
  });

  it.each([
    ["spaces only", "  ", 422],
    ["2,000 emoji", "🙂".repeat(2000), 201],
    ["2,001 characters", "a".repeat(2001), 422],
  ])("of %s is checked against the length limits", async (_description, body, expectedStatus) => {
    const { owner, path } = await createRequestScenario(server);
    expect((await sendMessage(owner, path, { body })).status).toBe(expectedStatus);
  });

  it.each([false, true])(
    "with internal %s is rejected once the owner is erased",
    async (internal) => {
      const { advisor, path } = await createRequestScenario(server, {
        state: "resolved",
        userId: null,
      });
      expect((await sendMessage(advisor, path, { internal })).body.code).toBe("invalid_transition");
    },
  );

  it("is not stored when reopening would exceed the limit of open requests", async () => {
    const { owner, path } = await createRequestScenario(server, { state: "resolved" });
    for (let count = 0; count < 3; count += 1) await createRequest(server.context, owner.user);
    expect((await sendMessage(owner, path)).body.code).toBe("request_limit");
    expect(await listAllIds(owner, `${path}/messages`)).toEqual([]);
  });

  it("cannot reopen a request while a simultaneous submission takes the last slot", async () => {
    const { owner, path } = await createRequestScenario(server, { state: "resolved" });
    for (let count = 0; count < 2; count += 1) await createRequest(server.context, owner.user);
    await Promise.all([sendMessage(owner, path), submitRequest(owner)]);
    expect(await listAllIds(owner, "/requests", { state: "open" })).toHaveLength(3);
  });

  it("is forbidden to a coordinator", async () => {
    const { coordinator, path } = await createRequestScenario(server);
    expect((await sendMessage(coordinator, path)).status).toBe(403);
  });

  it("is accepted from both parties at the same time", async () => {
    const { owner, advisor, path } = await createRequestScenario(server);
    const responses = await Promise.all(
      [owner, advisor, owner, advisor, owner, advisor].map((actor) => sendMessage(actor, path)),
    );
    expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(201));
  });

  it("is rejected past the author's rate limit", async () => {
    const { owner, path } = await createRequestScenario(server);
    await exhaustRateLimit(owner);
    expect((await sendMessage(owner, path)).body.code).toBe("rate_limited");
  });

  it("is listed newest first across pages", async () => {
    const { owner, request, path } = await createRequestScenario(server);
    const expectedIds = [];
    for (let count = 0; count < 5; count += 1)
      expectedIds.unshift((await createMessage(server.context, request, owner.user)).id);
    expect(await listAllIds(owner, `${path}/messages`, { limit: 2 })).toEqual(expectedIds);
  });
});

describe("a replayed message", () => {
  it("is stored once", async () => {
    const { owner, path } = await createRequestScenario(server);
    const id = randomUUID();
    const responses = await Promise.all(
      Array.from({ length: 3 }, () => sendMessage(owner, path, { id })),
    );
    expect(getSortedStatuses(responses)).toEqual([200, 200, 201]);
    expect(await listAllIds(owner, `${path}/messages`)).toEqual([id]);
  });

  it("succeeds after the request has closed", async () => {
    const { owner, request, path } = await createRequestScenario(server, { state: "closed" });
    const { id } = await createMessage(server.context, request, owner.user);
    expect((await sendMessage(owner, path, { id })).status).toBe(200);
  });

  it("succeeds past the rate limit", async () => {
    const { owner, request, path } = await createRequestScenario(server);
    const { id } = await createMessage(server.context, request, owner.user);
    await exhaustRateLimit(owner);
    expect((await sendMessage(owner, path, { id })).status).toBe(200);
  });

  it("never returns another author's message", async () => {
    const { owner, advisor, request, path } = await createRequestScenario(server);
    const { id } = await createMessage(server.context, request, advisor.user, { internal: true });
    expect((await sendMessage(owner, path, { id })).status).toBe(404);
  });
});

describe("a recorded call", () => {
  it("is the first reply, in the beneficiary's language", async () => {
    const { owner, advisor, path } = await createRequestScenario(server, {}, { language: "en" });
    await advisor.client.post(`${path}/calls`).send({ id: randomUUID() }).expect(201);
    expect(await getBody(owner, path)).toMatchObject({
      state: "in_progress",
      lastMessage: { body: expect.stringContaining("on the phone") },
    });
  });
});

describe("an internal note", () => {
  it.each(["advisor", "coordinator"])(
    "from the %s changes no body, cursor or ETag that the beneficiary reads",
    async (actorName) => {
      const { owner, request, path, [actorName]: author } = await createRequestScenario(server);
      await createMessage(server.context, request, owner.user);
      await createMessage(server.context, request, owner.user);
      const urls = ["/requests", "/requests/counts", path, `${path}/messages?limit=1`];
      const readAll = async () =>
        (await Promise.all(urls.map((url) => owner.client.get(url).expect(200)))).map(
          ({ text, headers }) => [text, headers.etag],
        );
      const expectedResponses = await readAll();

      await sendMessage(author, path, { internal: true }).expect(201);

      expect(await readAll()).toEqual(expectedResponses);
    },
  );

  it("leaves no sequence number in the beneficiary's messages", async () => {
    const { owner, advisor, path } = await createRequestScenario(server);
    await sendMessage(advisor, path);
    const { items } = await getBody(owner, `${path}/messages`);
    expect(Object.keys(items[0]).sort()).toEqual([
      "authorId",
      "authorName",
      "body",
      "createdAt",
      "id",
      "internal",
      "requestId",
    ]);
  });

  it("is visible to other staff", async () => {
    const { advisor, coordinator, path } = await createRequestScenario(server);
    await sendMessage(coordinator, path, { internal: true, body: "Urgent" });
    expect((await getBody(advisor, `${path}/messages`)).items).toMatchObject([
      { body: "Urgent", internal: true },
    ]);
  });

  it.each(["closed", "cancelled"])("is rejected in state %s", async (state) => {
    const { advisor, path } = await createRequestScenario(server, { state });
    const response = await sendMessage(advisor, path, { internal: true });
    expect(response.body.code).toBe("invalid_transition");
  });

  it("is forbidden to the beneficiary", async () => {
    const { owner, path } = await createRequestScenario(server);
    expect((await sendMessage(owner, path, { internal: true })).status).toBe(403);
  });
});

describe("the unread count", () => {
  it("counts the other party's messages after the read marker", async () => {
    const { owner, advisor, request, path } = await createRequestScenario(server);
    const firstReply = await createMessage(server.context, request, advisor.user);
    await createMessage(server.context, request, advisor.user);
    await createMessage(server.context, request, owner.user);
    await markRead(owner, path, firstReply).expect(204);
    expect((await getBody(owner, path)).unreadCount).toBe(1);
  });

  it("does not rise when an older marker arrives late", async () => {
    const { owner, advisor, request, path } = await createRequestScenario(server);
    const firstReply = await createMessage(server.context, request, advisor.user);
    await markRead(owner, path, await createMessage(server.context, request, advisor.user));
    await markRead(owner, path, firstReply);
    expect((await getBody(owner, path)).unreadCount).toBe(0);
  });

  it("includes the description for an advisor who has not opened the request", async () => {
    const { advisor, path } = await createRequestScenario(server);
    expect((await getBody(advisor, path)).unreadCount).toBe(1);
  });

  it("drops the description after a read marker without a body", async () => {
    const { advisor, path } = await createRequestScenario(server);
    await advisor.client.put(`${path}/read-marker`).expect(204);
    expect((await getBody(advisor, path)).unreadCount).toBe(0);
  });

  it("counts only internal notes for a coordinator", async () => {
    const { advisor, coordinator, request, path } = await createRequestScenario(server);
    await createMessage(server.context, request, advisor.user);
    await createMessage(server.context, request, advisor.user, { internal: true });
    expect((await getBody(coordinator, path)).unreadCount).toBe(1);
  });
});
