import { randomUUID } from "node:crypto";
import { createProfile } from "../../dev/factories.ts";
import { createRequest } from "../../dev/requestFactories.ts";
import { drawJpeg } from "../../dev/sampleImages.ts";
import { createActor } from "./testServer.ts";

export const SAMPLE_JPEG = await drawJpeg("house");

/** Creates an assigned request and an actor for each role that can read it. */
export async function createRequestScenario(server, requestOverrides = {}, ownerOverrides = {}) {
  const owner = await createActor(server, ownerOverrides);
  const advisor = await createActor(server, { role: "advisor" });
  const coordinator = await createActor(server, { role: "coordinator" });
  await createProfile(server.context, owner.user);
  const request = await createRequest(server.context, owner.user, {
    advisorId: advisor.user.id,
    ...requestOverrides,
  });
  return { owner, advisor, coordinator, request, path: `/requests/${request.id}` };
}

export function submitRequest(actor, overrides = {}) {
  return actor.client.post("/requests").send({
    id: randomUUID(),
    theme: "stability",
    description: "I need help finding a room for my family.",
    contactChannel: "in_app",
    ...overrides,
  });
}

export function uploadPhoto(actor, path, content = SAMPLE_JPEG, photoId: string = randomUUID()) {
  return actor.client.put(`${path}/photos/${photoId}`).attach("photo", content, "photo.jpg");
}

export function sendMessage(actor, path, overrides = {}) {
  return actor.client
    .post(`${path}/messages`)
    .send({ id: randomUUID(), body: "Hello", ...overrides });
}

export function setState(actor, path, state, eventId?) {
  return actor.client.post(`${path}/state`).send({ id: eventId, state });
}

export function assignAdvisor(coordinator, path, advisor) {
  return coordinator.client.post(`${path}/assignment`).send({ advisorId: advisor.user.id });
}

export async function getBody(actor, path) {
  return (await actor.client.get(path).expect(200)).body;
}

/** Follows `nextCursor` to the end and returns the ids of all items. */
export async function listAllIds(actor, path, query = {}) {
  const ids = [];
  let cursor;
  do {
    const { body } = await actor.client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    ids.push(...body.items.map((item) => item.id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}
