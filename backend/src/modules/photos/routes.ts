import { randomUUID } from "node:crypto";
import { ROLES } from "../../domain/enums.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { readUploadedPhoto } from "./multipartUpload.ts";
import { getProfilePhotoId, removeProfilePhoto, setProfilePhoto } from "./profilePhotoService.ts";
import { readPhoto } from "./readService.ts";
import { addRequestPhoto, removeRequestPhoto } from "./requestPhotoService.ts";
import {
  jpegSchema,
  photoParamsSchema,
  photoQuerySchema,
  photoSchema,
  profilePhotoQuerySchema,
  profilePhotoSchema,
  requestPhotoParamsSchema,
} from "./schemas.ts";

export const photoRoutes: Route[] = [
  defineRoute({
    method: "put",
    path: "/requests/:id/photos/:photoId",
    operationId: "addRequestPhoto",
    summary: "Add a photo to an open request",
    roles: ["beneficiary"],
    params: requestPhotoParamsSchema,
    acceptsPhoto: true,
    response: photoSchema,
    statuses: [201, 200],
    async handler({ context, user, params, request }) {
      const { photo, isCreated } = await addRequestPhoto(context, user, params.id, {
        photoId: params.photoId,
        readContent: () => readUploadedPhoto(request),
      });
      return { status: isCreated ? 201 : 200, body: photo };
    },
  }),
  defineRoute({
    method: "delete",
    path: "/requests/:id/photos/:photoId",
    operationId: "deleteRequestPhoto",
    summary: "Delete a photo of an open request",
    roles: ["beneficiary"],
    params: requestPhotoParamsSchema,
    statuses: [204],
    handler: ({ context, user, params }) =>
      removeRequestPhoto(context, user, params.id, params.photoId),
  }),
  defineRoute({
    method: "get",
    path: "/me/profile/photo",
    operationId: "getProfilePhoto",
    summary: "Read the id of the profile photo, which can exist before the profile",
    roles: ["beneficiary"],
    response: profilePhotoSchema,
    handler: async ({ context, user }) => ({
      body: { photoId: await getProfilePhotoId(context, user) },
    }),
  }),
  defineRoute({
    method: "put",
    path: "/me/profile/photo",
    operationId: "setProfilePhoto",
    summary: "Set or replace the profile photo",
    roles: ["beneficiary"],
    query: profilePhotoQuerySchema,
    acceptsPhoto: true,
    response: photoSchema,
    handler: async ({ context, user, query, request }) => ({
      body: await setProfilePhoto(context, user, {
        photoId: query.photoId ?? randomUUID(),
        readContent: () => readUploadedPhoto(request),
      }),
    }),
  }),
  defineRoute({
    method: "delete",
    path: "/me/profile/photo",
    operationId: "deleteProfilePhoto",
    summary: "Delete the profile photo",
    roles: ["beneficiary"],
    statuses: [204],
    handler: ({ context, user }) => removeProfilePhoto(context, user),
  }),
  defineRoute({
    method: "get",
    path: "/photos/:photoId",
    operationId: "getPhoto",
    summary: "Download a photo or its thumbnail",
    roles: ROLES,
    params: photoParamsSchema,
    query: photoQuerySchema,
    responseContentType: "image/jpeg",
    response: jpegSchema,
    handler: async ({ context, user, params, query }) => ({
      body: await readPhoto(context, user, params.photoId, query.size ?? "full"),
    }),
  }),
];
