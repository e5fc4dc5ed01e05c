import { ROLES } from "../../domain/enums.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { userSchema } from "../users/schemas.ts";
import { changeIdentifierBodySchema, requestIdentifierCodeBodySchema } from "./schemas.ts";
import { changeIdentifier, sendIdentifierCode } from "./service.ts";

export const identifierChangeRoutes: Route[] = [
  defineRoute({
    method: "post",
    path: "/me/identifier/request-code",
    operationId: "requestIdentifierCode",
    summary: "Send a code to a new phone number or e-mail address",
    roles: ROLES,
    body: requestIdentifierCodeBodySchema,
    statuses: [202],
    handler: ({ context, user, body, request }) =>
      sendIdentifierCode(context, user, body.identifier, request.ip),
  }),
  defineRoute({
    method: "put",
    path: "/me/identifier",
    operationId: "changeIdentifier",
    summary: "Replace the sign-in identifier, with the code sent to the new one",
    roles: ROLES,
    body: changeIdentifierBodySchema,
    response: userSchema,
    handler: async ({ context, user, body }) => ({
      body: await changeIdentifier(context, user, body),
    }),
  }),
];
