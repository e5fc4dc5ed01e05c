import { ROLES } from "../../domain/enums.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { presentUser, updateUserBodySchema, userSchema } from "./schemas.ts";
import { updateUserSettings } from "./service.ts";

export const userRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/me",
    operationId: "getCurrentUser",
    summary: "Read the signed-in account",
    roles: ROLES,
    response: userSchema,
    handler: ({ user }) => ({ body: presentUser(user) }),
  }),
  defineRoute({
    method: "patch",
    path: "/me",
    operationId: "updateCurrentUser",
    summary: "Change the language or the personalisation setting",
    roles: ROLES,
    allowsReadOnlyAccount: true,
    body: updateUserBodySchema,
    response: userSchema,
    handler: async ({ context, user, body }) => ({
      body: await updateUserSettings(context, user, body),
    }),
  }),
];
