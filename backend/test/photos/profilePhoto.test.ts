import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createProfile } from "../../dev/factories.ts";
import { SAMPLE_JPEG } from "../support/requests.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";
import { expectFilesToMatchRows } from "./support.ts";

const server = setUpTestServer();

function uploadProfilePhoto(client, content = SAMPLE_JPEG) {
  return client.put("/me/profile/photo").attach("photo", content, "photo.jpg");
}

async function getProfilePhotoId(client) {
  return (await client.get("/me/profile/photo")).body.photoId;
}

describe("/me/profile/photo", () => {
  it("gives a later profile the photo uploaded before it", async () => {
    const { user, client } = await createActor(server);
    const { body: photo } = await uploadProfilePhoto(client).expect(200);
    await createProfile(server.context, user);
    expect((await client.get("/me/profile")).body.photoId).toBe(photo.id);
  });

  it("replaces the previous photo and its files", async () => {
    const { client } = await createActor(server);
    const { body: oldPhoto } = await uploadProfilePhoto(client);
    const { body: newPhoto } = await uploadProfilePhoto(client);
    expect(await getProfilePhotoId(client)).toBe(newPhoto.id);
    await client.get(`/photos/${oldPhoto.id}`).expect(404);
    await expectFilesToMatchRows(server);
  });

  it("keeps the previous photo when the new one is refused", async () => {
    const { client } = await createActor(server);
    const { body: photo } = await uploadProfilePhoto(client);
    await uploadProfilePhoto(client, Buffer.from("text")).expect(422);
    expect(await getProfilePhotoId(client)).toBe(photo.id);
  });

  it("answers a replay with the photo stored under the client's id", async () => {
    const { client } = await createActor(server);
    const photoId = randomUUID();
    await uploadProfilePhoto(client).query({ photoId });
    const response = await uploadProfilePhoto(client, Buffer.alloc(0)).query({ photoId });
    expect([response.status, response.body.id]).toEqual([200, photoId]);
  });

  it("deletes the photo and its files", async () => {
    const { client } = await createActor(server);
    await uploadProfilePhoto(client);
    await client.delete("/me/profile/photo").expect(204);
    expect(await getProfilePhotoId(client)).toBeNull();
    await expectFilesToMatchRows(server);
  });
});
