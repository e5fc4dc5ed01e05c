import { randomUUID } from "node:crypto";
import { readdir, utimes } from "node:fs/promises";
import { join } from "node:path";
import { expect } from "vitest";
import { createRequest } from "../../dev/requestFactories.ts";
import { photos } from "../../src/db/tables/photos.ts";
import { addMilliseconds } from "../../src/domain/calendar.ts";
import { getBody, uploadPhoto } from "../support/requests.ts";
import { createActor } from "../support/testServer.ts";

/** Creates a beneficiary with one request, and functions that call its photo routes. */
export async function createRequestOwner(server, requestOverrides = {}) {
  const owner = await createActor(server);
  const request = await createRequest(server.context, owner.user, requestOverrides);
  const path = `/requests/${request.id}`;
  return {
    ...owner,
    request,
    getPhotoPath: (photoId: string = randomUUID()) => `${path}/photos/${photoId}`,
    uploadPhoto: (content?, photoId?) => uploadPhoto(owner, path, content, photoId),
    listPhotos: async () => (await getBody(owner, path)).photos,
  };
}

/** The file system dates a file with the system's clock, but the orphan job reads `server.clock`. */
export async function setStoredFilesAge({ storageDirectory, clock }, ageMs) {
  const modifiedAt = addMilliseconds(clock.now(), -ageMs);
  for (const fileName of await readdir(storageDirectory))
    await utimes(join(storageDirectory, fileName), modifiedAt, modifiedAt);
}

export async function expectFilesToMatchRows(server) {
  const rows = await server.context.database.select().from(photos);
  const expectedNames = rows.flatMap(({ storageKey }) => [
    `${storageKey}.full.jpg`,
    `${storageKey}.thumbnail.jpg`,
  ]);
  expect((await readdir(server.storageDirectory)).sort()).toEqual(expectedNames.sort());
}
