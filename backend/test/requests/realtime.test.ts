import { describe, expect, it, vi } from "vitest";
import { createUser } from "../../dev/factories.ts";
import { signAccessToken } from "../../src/modules/auth/tokens.ts";
import { updateUser } from "../../src/modules/users/repository.ts";
import { disconnectRevokedStaff } from "../../src/realtime/jobs.ts";
import {
  assignAdvisor,
  createRequestScenario,
  sendMessage,
  submitRequest,
} from "../support/requests.ts";
import {
  collectEvents,
  connectSocket,
  connectToRequest,
  joinRequest,
  openSocket,
  waitForEvent,
} from "../support/socketClient.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

describe("the connection", () => {
  it.each([undefined, "not-a-token", { token: 1 }])("is refused for token %j", async (token) => {
    const error = await waitForEvent(openSocket(server, token), "connect_error");
    expect(error.message).toBe("unauthenticated");
  });

  it("ends when the token expires", async () => {
    // The clock is stopped, so the token is still valid however long the handshake takes.
    const getTime = vi.spyOn(server.clock, "now").mockReturnValue(new Date("2027-01-04T11:00:00Z"));
    const token = await signAccessToken(server.context, await createUser(server.context));
    getTime.mockReturnValue(new Date("2027-01-04T11:14:59.500Z"));
    expect(await waitForEvent(openSocket(server, token), "disconnect")).toBe(
      "io server disconnect",
    );
  });

  it("ends when the account becomes staff", async () => {
    const user = await createUser(server.context);
    const coordinator = await createActor(server, { role: "coordinator" });
    const disconnection = waitForEvent(await connectSocket(server, user), "disconnect");
    await coordinator.client
      .post("/coordinator/staff")
      .send({ identifier: user.authId, fullName: "Clarisse Mballa", role: "advisor" });
    expect(await disconnection).toBe("io server disconnect");
  });

  it("ends when the advisor is deactivated", async () => {
    const { advisor, coordinator, request } = await createRequestScenario(server);
    const disconnection = waitForEvent(
      await connectToRequest(server, advisor.user, request),
      "disconnect",
    );
    await coordinator.client
      .patch(`/coordinator/staff/${advisor.user.id}`)
      .send({ isActive: false });
    expect(await disconnection).toBe("io server disconnect");
  });
});

describe("disconnectRevokedStaff", () => {
  it.each([
    ["advisor", { isActive: false }],
    ["coordinator", { role: "advisor" }],
  ])("disconnects the %s after another process stored %j", async (role, changes) => {
    const user = await createUser(server.context, { role });
    const disconnection = waitForEvent(await connectSocket(server, user), "disconnect");
    await updateUser(server.context.database, user.id, changes);
    await disconnectRevokedStaff(server.context);
    expect(await disconnection).toBe("io server disconnect");
  });

  it.each(["owner", "advisor", "coordinator"])("keeps the %s connected", async (actorName) => {
    const { request, [actorName]: actor } = await createRequestScenario(server);
    const socket = await connectSocket(server, actor.user);
    await disconnectRevokedStaff(server.context);
    expect(await joinRequest(socket, request.id)).toEqual({ ok: true });
  });
});

describe("request:join", () => {
  it.each(["beneficiary", "advisor"])("gives another %s a refusal and no events", async (role) => {
    const { advisor, request, path } = await createRequestScenario(server);
    const socket = await connectSocket(server, await createUser(server.context, { role }));
    expect(await joinRequest(socket, request.id)).toEqual({ ok: false });
    expect(await collectEvents(socket, () => sendMessage(advisor, path))).toEqual([]);
  });

  it.each([null, "text", { requestId: 7 }])("refuses the payload %j", async (payload) => {
    const socket = await connectSocket(server, await createUser(server.context));
    expect(await socket.emitWithAck("request:join", payload)).toEqual({ ok: false });
  });

  it("keeps serving a client that sent no acknowledgement callback", async () => {
    const { owner, request } = await createRequestScenario(server);
    const socket = await connectSocket(server, owner.user);
    socket.emit("request:join", { requestId: request.id });
    expect(await joinRequest(socket, request.id)).toEqual({ ok: true });
  });
});

describe("events", () => {
  it("deliver the first reply and its state change to the beneficiary", async () => {
    const { owner, advisor, request, path } = await createRequestScenario(server);
    const socket = await connectToRequest(server, owner.user, request);
    expect(
      await collectEvents(socket, () => sendMessage(advisor, path, { body: "Bonjour" })),
    ).toMatchObject([
      ["message:new", { requestId: request.id, body: "Bonjour" }],
      ["request:state", { requestId: request.id, state: "in_progress" }],
      ["requests:changed", { requestId: request.id }],
    ]);
  });

  it("keep lists current after the beneficiary leaves the request's room", async () => {
    const { owner, advisor, request, path } = await createRequestScenario(server);
    const socket = await connectToRequest(server, owner.user, request);
    await collectEvents(socket, () => socket.emit("request:leave", { requestId: request.id }));
    expect(await collectEvents(socket, () => sendMessage(advisor, path))).toEqual([
      ["requests:changed", { requestId: request.id }],
    ]);
  });

  it("never reach the beneficiary for an internal note", async () => {
    const { owner, advisor, request, path } = await createRequestScenario(server);
    const socket = await connectToRequest(server, owner.user, request);
    expect(
      await collectEvents(socket, () => sendMessage(advisor, path, { internal: true }).expect(201)),
    ).toEqual([]);
  });

  it.each([
    ["message", "advisor"],
    ["message", "coordinator"],
    ["note", "advisor"],
    ["note", "coordinator"],
  ])("deliver a %s to the %s", async (kind, readerName) => {
    const { advisor, request, path, [readerName]: reader } = await createRequestScenario(server);
    const internal = kind === "note";
    const message = waitForEvent(
      await connectToRequest(server, reader.user, request),
      "message:new",
    );
    await sendMessage(advisor, path, { internal });
    expect(await message).toMatchObject({ internal });
  });

  it("stop for the previous advisor after a reassignment", async () => {
    const { owner, advisor, coordinator, request, path } = await createRequestScenario(server);
    const socket = await connectToRequest(server, advisor.user, request);
    const listInvalidation = waitForEvent(socket, "requests:changed");
    await assignAdvisor(coordinator, path, await createActor(server, { role: "advisor" }));
    await listInvalidation;

    const events = await collectEvents(socket, async () => {
      await sendMessage(owner, path).expect(201);
      await sendMessage(coordinator, path, { internal: true }).expect(201);
    });

    expect(events).toEqual([]);
  });

  it("tell advisors of a new request without naming it", async () => {
    const socket = await connectSocket(
      server,
      await createUser(server.context, { role: "advisor" }),
    );
    const owner = await createActor(server);
    expect(await collectEvents(socket, () => submitRequest(owner))).toEqual([
      ["requests:changed", { requestId: null }],
    ]);
  });
});
