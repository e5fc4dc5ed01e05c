import { ROLES } from "../../domain/enums.ts";
import { pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { postMessage, recordCall } from "./messageService.ts";
import {
  createMessageBodySchema,
  readMarkerBodySchema,
  recordCallBodySchema,
  requestMessagePageSchema,
  requestMessageSchema,
} from "./schemas.ts";
import { listMessages, markThreadRead } from "./threadService.ts";

export const messageRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/requests/:id/messages",
    operationId: "listRequestMessages",
    summary: "List a request's messages, newest first",
    roles: ROLES,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: requestMessagePageSchema,
    handler: async ({ context, user, params, query }) => ({
      body: await listMessages(context, user, params.id, query),
    }),
  }),
  defineRoute({
    method: "post",
    path: "/requests/:id/messages",
    operationId: "createRequestMessage",
    summary: "Send a message or add an internal note",
    roles: ROLES,
    params: idParamsSchema,
    body: createMessageBodySchema,
    response: requestMessageSchema,
    statuses: [201, 200],
    handler: async ({ context, user, params, body }) => {
      const { message, isCreated } = await postMessage(context, user, params.id, body);
      return { status: isCreated ? 201 : 200, body: message };
    },
  }),
  defineRoute({
    method: "post",
    path: "/requests/:id/calls",
    operationId: "recordRequestCall",
    summary: "Record a phone call as a reply",
    roles: ["advisor"],
    params: idParamsSchema,
    body: recordCallBodySchema,
    response: requestMessageSchema,
    statuses: [201, 200],
    handler: async ({ context, user, params, body }) => {
      const { message, isCreated } = await recordCall(context, user, params.id, body.id);
      return { status: isCreated ? 201 : 200, body: message };
    },
  }),
  defineRoute({
    method: "put",
    path: "/requests/:id/read-marker",
    operationId: "markRequestRead",
    summary: "Mark the thread as read up to a message",
    roles: ROLES,
    params: idParamsSchema,
    body: readMarkerBodySchema.optional(),
    statuses: [204],
    handler: ({ context, user, params, body }) =>
      markThreadRead(context, user, params.id, body?.messageId),
  }),
];
