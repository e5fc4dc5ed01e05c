import { defineRoute, type Route } from "../../http/route.ts";
import { profileSchema, updateProfileBodySchema } from "./schemas.ts";
import { getProfile, updateProfile } from "./service.ts";

export const profileRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/me/profile",
    operationId: "getProfile",
    summary: "Read the profile; 404 before its first save",
    roles: ["beneficiary"],
    response: profileSchema,
    handler: async ({ context, user }) => ({ body: await getProfile(context, user.id) }),
  }),
  defineRoute({
    method: "patch",
    path: "/me/profile",
    operationId: "updateProfile",
    summary:
      "Save any subset of fields; the first save needs fullName, category, birthYear and region",
    roles: ["beneficiary"],
    body: updateProfileBodySchema,
    response: profileSchema,
    handler: async ({ context, user, body }) => ({
      body: await updateProfile(context, user.id, body),
    }),
  }),
];
