import { pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { userSchema } from "../users/schemas.ts";
import { pendingDeletionPageSchema, userIdParamsSchema } from "./schemas.ts";
import {
  eraseAccount,
  listPendingDeletions,
  requestDeletion,
  withdrawDeletion,
} from "./service.ts";

export const deletionRoutes: Route[] = [
  defineRoute({
    method: "post",
    path: "/me/deletion",
    operationId: "requestDeletion",
    summary: "Request the deletion of the account, which makes it read-only",
    roles: ["beneficiary"],
    response: userSchema,
    handler: async ({ context, user }) => ({ body: await requestDeletion(context, user) }),
  }),
  defineRoute({
    method: "delete",
    path: "/me/deletion",
    operationId: "withdrawDeletion",
    summary: "Withdraw the deletion request",
    roles: ["beneficiary"],
    allowsReadOnlyAccount: true,
    response: userSchema,
    handler: async ({ context, user }) => ({ body: await withdrawDeletion(context, user) }),
  }),
  defineRoute({
    method: "get",
    path: "/coordinator/deletions",
    operationId: "listPendingDeletions",
    summary: "List pending deletion requests, oldest first",
    roles: ["coordinator"],
    query: pageQuerySchema,
    response: pendingDeletionPageSchema,
    handler: async ({ context, query }) => ({ body: await listPendingDeletions(context, query) }),
  }),
  defineRoute({
    method: "post",
    path: "/coordinator/deletions/:userId/confirm",
    operationId: "confirmDeletion",
    summary: "Erase an account whose deletion is pending, and anonymise its requests",
    roles: ["coordinator"],
    params: userIdParamsSchema,
    statuses: [204],
    handler: ({ context, params }) => eraseAccount(context, params.userId),
  }),
];
