import { randomUUID } from "node:crypto";
import { expect, it, vi } from "vitest";
import { photos } from "../../src/db/tables/photos.ts";
import { requestEvents, requestMessages, supportRequests } from "../../src/db/tables/requests.ts";
import { sendMessage, submitRequest, SAMPLE_JPEG, uploadPhoto } from "../support/requests.ts";
import { createActor } from "../support/testServer.ts";
import { createDeployment } from "./support/deployment.ts";

const KILL_COUNT = 20;
const WRITER_COUNT = 4;

/** Retries after a connection error, as the app's queue does. Returns the record's id. */
async function sendUntilAcknowledged(sendWrite) {
  const response = await vi.waitFor(async () => await sendWrite(), { timeout: 90_000 });
  expect([200, 201]).toContain(response.status);
  return response.body.id;
}

/** Keeps submitting a request, a message and a photo, each time as a new beneficiary. */
async function runWriter(server, workload) {
  while (workload.isRunning) {
    const owner = await createActor(server);
    const [requestId, messageId, photoId] = [randomUUID(), randomUUID(), randomUUID()];
    const path = `/requests/${requestId}`;
    const writes = [
      () => submitRequest(owner, { id: requestId }),
      () => sendMessage(owner, path, { id: messageId }),
      () => uploadPhoto(owner, path, SAMPLE_JPEG, photoId),
    ];
    for (const sendWrite of writes)
      workload.acknowledgedIds.push(await sendUntilAcknowledged(sendWrite));
    workload.photoReaders.push(
      () => owner.client.get(`/photos/${photoId}`),
      () => owner.client.get(`/photos/${photoId}?size=thumbnail`),
    );
  }
}

it("keeps each acknowledged write exactly once, with its files, through 20 kills", async () => {
  const deployment = await createDeployment();
  const { database } = deployment.context;
  const server = await deployment.startServer();
  const workload = { isRunning: true, acknowledgedIds: [], photoReaders: [] };
  const writers = Promise.all(
    Array.from({ length: WRITER_COUNT }, () => runWriter(server, workload)),
  );

  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    // The count varies, so that the kills interrupt different steps.
    const expectedCount = workload.acknowledgedIds.length + 1 + killIndex;
    await vi.waitUntil(() => workload.acknowledgedIds.length >= expectedCount, {
      timeout: 60_000,
      interval: 2,
    });
    await server.stop("SIGKILL");
    await server.start();
  }
  workload.isRunning = false;
  await writers;

  const rows = await Promise.all(
    [supportRequests, requestMessages, photos].map((table) =>
      database.select({ id: table.id }).from(table),
    ),
  );
  expect(
    rows
      .flat()
      .map(({ id }) => id)
      .sort(),
  ).toEqual(workload.acknowledgedIds.sort());
  expect(await database.$count(requestEvents)).toBe(await database.$count(supportRequests));
  for (const readPhoto of workload.photoReaders) expect((await readPhoto()).status).toBe(200);
});
