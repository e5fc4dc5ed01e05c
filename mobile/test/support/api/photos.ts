import { randomUUID } from "node:crypto";
import { HttpResponse } from "msw";
import { createFakeJpeg } from "../adapters/photos";
import { getRequestUser } from "./auth";
import { createErrorResponse, createTestState, http } from "./http";
import { findRequest } from "./requests";

export const photosState = createTestState(() => ({
  contentsByPhotoId: new Map(),
  profilePhotoIdsByUserId: new Map(),
}));

function storePhoto(id, content) {
  photosState.contentsByPhotoId.set(id, content);
  return { id, width: 1600, height: 1200, byteCount: content.length };
}

/** Returns a downloadable `Photo` record, for the `photos` of `addRequest`. */
export function addPhoto(name = "photo") {
  return storePhoto(randomUUID(), createFakeJpeg(name));
}

async function readUpload(request) {
  const file = (await request.formData()).get("photo");
  return Buffer.from(await file.arrayBuffer());
}

function removeRequestPhoto({ id: requestId, photoId }) {
  const record = findRequest(requestId);
  record.photos = record.photos.filter(({ id }) => id !== photoId);
}

export const photosHandlers = [
  http.put("/requests/{id}/photos/{photoId}", async ({ request, params, response }) => {
    const record = findRequest(params.id);
    if (!record) return createErrorResponse(404, "not_found");
    const photo = storePhoto(params.photoId, await readUpload(request));
    removeRequestPhoto(params);
    record.photos.push(photo);
    return response(201).json(photo);
  }),
  http.delete("/requests/{id}/photos/{photoId}", ({ params, response }) => {
    removeRequestPhoto(params);
    return response(204).empty();
  }),
  http.get("/me/profile/photo", ({ request, response }) => {
    const photoId = photosState.profilePhotoIdsByUserId.get(getRequestUser(request).id) ?? null;
    return response(200).json({ photoId });
  }),
  http.put("/me/profile/photo", async ({ request, query, response }) => {
    const photo = storePhoto(query.get("photoId"), await readUpload(request));
    photosState.profilePhotoIdsByUserId.set(getRequestUser(request).id, photo.id);
    return response(200).json(photo);
  }),
  http.delete("/me/profile/photo", ({ request, response }) => {
    photosState.profilePhotoIdsByUserId.delete(getRequestUser(request).id);
    return response(204).empty();
  }),
  http.get("/photos/{photoId}", ({ params }) => {
    const content = photosState.contentsByPhotoId.get(params.photoId);
    if (!content) return createErrorResponse(404, "not_found");
    return new HttpResponse(content, { headers: { "Content-Type": "image/jpeg" } });
  }),
];
