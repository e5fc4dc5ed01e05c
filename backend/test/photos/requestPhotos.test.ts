import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createPhoto } from "../../dev/photoFactories.ts";
import { SAMPLE_JPEG } from "../support/requests.ts";
import { getSortedStatuses, getStatusAndCode } from "../support/responses.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";
import { createRequestOwner, expectFilesToMatchRows } from "./support.ts";

const server = setUpTestServer();

describe("PUT /requests/:id/photos/:photoId", () => {
  it("adds the photo to the request", async () => {
    const { uploadPhoto, listPhotos } = await createRequestOwner(server);
    const photoId = randomUUID();
    const { body } = await uploadPhoto(SAMPLE_JPEG, photoId).expect(201);
    expect(body).toEqual({ id: photoId, width: 1200, height: 900, byteCount: expect.any(Number) });
    expect(await listPhotos()).toEqual([body]);
  });

  it("rejects a fourth photo with photo_limit", async () => {
    const { uploadPhoto } = await createRequestOwner(server);
    await Promise.all([uploadPhoto(), uploadPhoto(), uploadPhoto()]);
    expect(getStatusAndCode(await uploadPhoto())).toEqual([409, "photo_limit"]);
  });

  it("answers a replay of the third photo with 200", async () => {
    const { uploadPhoto } = await createRequestOwner(server);
    await Promise.all([uploadPhoto(), uploadPhoto()]);
    const { body: thirdPhoto } = await uploadPhoto();
    const response = await uploadPhoto(SAMPLE_JPEG, thirdPhoto.id);
    expect([response.status, response.body]).toEqual([200, thirdPhoto]);
  });

  it("stores exactly three of six simultaneous uploads", async () => {
    const { uploadPhoto } = await createRequestOwner(server);
    const responses = await Promise.all(Array.from({ length: 6 }, () => uploadPhoto()));
    expect(getSortedStatuses(responses)).toEqual([201, 201, 201, 409, 409, 409]);
    await expectFilesToMatchRows(server);
  });

  it("stores simultaneous retries of one photo once", async () => {
    const { uploadPhoto } = await createRequestOwner(server);
    const photoId = randomUUID();
    const retries = Array.from({ length: 4 }, () => uploadPhoto(SAMPLE_JPEG, photoId));
    expect(getSortedStatuses(await Promise.all(retries))).toEqual([200, 200, 200, 201]);
    await expectFilesToMatchRows(server);
  });

  it.each(["resolved", "closed", "cancelled"])("rejects a photo on a %s request", async (state) => {
    const { uploadPhoto } = await createRequestOwner(server, { state });
    expect(getStatusAndCode(await uploadPhoto())).toEqual([409, "invalid_transition"]);
  });

  it("answers 404 on another beneficiary's request", async () => {
    const { getPhotoPath } = await createRequestOwner(server);
    const { client } = await createActor(server);
    const response = await client.put(getPhotoPath()).attach("photo", SAMPLE_JPEG, "photo.jpg");
    expect(getStatusAndCode(response)).toEqual([404, "not_found"]);
  });

  it("does not treat another user's photo id as a replay", async () => {
    const { body: otherPhoto } = await (await createRequestOwner(server)).uploadPhoto();
    const { uploadPhoto } = await createRequestOwner(server);
    expect(getStatusAndCode(await uploadPhoto(SAMPLE_JPEG, otherPhoto.id))).toEqual([
      404,
      "not_found",
    ]);
  });

  it("gives a photo id to only one of two users who send it at once", async () => {
    const owners = [await createRequestOwner(server), await createRequestOwner(server)];
    const photoId = randomUUID();
    const uploads = owners.map(({ uploadPhoto }) => uploadPhoto(SAMPLE_JPEG, photoId));
    expect(getSortedStatuses(await Promise.all(uploads))).toEqual([201, 404]);
  });

  it("rejects the 121st upload in an hour with rate_limited", async () => {
    const { uploadPhoto } = await createRequestOwner(server);
    for (let count = 0; count < 120; count += 1) await uploadPhoto(Buffer.from("text"));
    expect(getStatusAndCode(await uploadPhoto())).toEqual([429, "rate_limited"]);
  });
});

describe("DELETE /requests/:id/photos/:photoId", () => {
  it("deletes the photo and its files", async () => {
    const { client, uploadPhoto, getPhotoPath, listPhotos } = await createRequestOwner(server);
    const { body: photo } = await uploadPhoto();
    await client.delete(getPhotoPath(photo.id)).expect(204);
    expect(await listPhotos()).toEqual([]);
    await expectFilesToMatchRows(server);
  });

  it("answers 204 for a missing photo, even on a closed request", async () => {
    const { client, getPhotoPath } = await createRequestOwner(server, { state: "closed" });
    expect((await client.delete(getPhotoPath())).status).toBe(204);
  });

  it("keeps the photos of a resolved request", async () => {
    const owner = await createRequestOwner(server, { state: "resolved" });
    const photo = await createPhoto(server.context, owner.user, owner.request.id);
    const response = await owner.client.delete(owner.getPhotoPath(photo.id));
    expect(getStatusAndCode(response)).toEqual([409, "invalid_transition"]);
  });

  it("ignores the id of another request's photo", async () => {
    const otherOwner = await createRequestOwner(server);
    const { body: otherPhoto } = await otherOwner.uploadPhoto();
    const { client, getPhotoPath } = await createRequestOwner(server);
    await client.delete(getPhotoPath(otherPhoto.id));
    expect(await otherOwner.listPhotos()).toEqual([otherPhoto]);
  });
});
