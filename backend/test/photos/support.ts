import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { expect } from "vitest";
import { createRequest } from "../../dev/requestFactories.ts";
import { drawJpeg } from "../../dev/sampleImages.ts";
import { photos } from "../../src/db/tables/photos.ts";
import { createActor } from "../support/testServer.ts";

export const SAMPLE_JPEG = await drawJpeg("house");

/** Creates a beneficiary with one request, and functions that call its photo routes. */
export async function createRequestOwner(server, requestOverrides = {}) {
  const { user, client } = await createActor(server);
  const request = await createRequest(server.context, user, requestOverrides);
  const getPhotoPath = (photoId: string = randomUUID()) =>
    `/requests/${request.id}/photos/${photoId}`;
  return {
    user,
    client,
    request,
    getPhotoPath,
    uploadPhoto: (content = SAMPLE_JPEG, photoId: string = randomUUID()) =>
      client.put(getPhotoPath(photoId)).attach("photo", content, "photo.jpg"),
    listPhotos: async () => (await client.get(`/requests/${request.id}`)).body.photos,
  };
}

export function getRefusal(response) {
  return [response.status, response.body.code];
}

export async function expectFilesToMatchRows(server) {
  const rows = await server.context.database.select().from(photos);
  const expectedNames = rows.flatMap(({ storageKey }) => [
    `${storageKey}.full.jpg`,
    `${storageKey}.thumbnail.jpg`,
  ]);
  expect((await readdir(server.storageDirectory)).sort()).toEqual(expectedNames.sort());
}
