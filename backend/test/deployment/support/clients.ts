import { randomUUID } from "node:crypto";
import { io } from "socket.io-client";
import supertest from "supertest";
import { expect, onTestFinished } from "vitest";
import { drawJpeg } from "../../../dev/sampleImages.ts";
import { signAccessToken } from "../../../src/modules/auth/tokens.ts";

/** A client of a bare server process sends the header that the proxy would add. */
function getHeaders(target) {
  return target.certificate ? {} : { "X-Forwarded-Proto": "https" };
}

/** `target` is a server process, or a proxy with the deployment's `context`. */
export async function createHttpClient(target, user?) {
  const client = supertest.agent(target.url).ca(target.certificate).set(getHeaders(target));
  return user
    ? client.auth(await signAccessToken(target.context, user), { type: "bearer" })
    : client;
}

export async function sendMessage(target, author, request, body = "Bonjour") {
  const client = await createHttpClient(target, author);
  return client.post(`/requests/${request.id}/messages`).send({ id: randomUUID(), body });
}

export async function uploadPhoto(target, owner, request) {
  const client = await createHttpClient(target, owner);
  const content = await drawJpeg();
  return client
    .put(`/requests/${request.id}/photos/${randomUUID()}`)
    .attach("photo", content, "photo.jpg");
}

/** Joins the request's room and returns the array that collects the bodies of its new messages. */
export async function subscribeToMessages(target, user, request) {
  const auth = { token: await signAccessToken(target.context, user) };
  const socket = io(target.url, {
    transports: ["websocket"],
    forceNew: true,
    auth,
    ca: target.certificate,
    extraHeaders: getHeaders(target),
  });
  onTestFinished(() => void socket.disconnect());
  const messageBodies = [];
  socket.on("message:new", (message) => messageBodies.push(message.body));
  expect(
    await socket.timeout(20_000).emitWithAck("request:join", { requestId: request.id }),
  ).toEqual({ ok: true });
  return messageBodies;
}
