import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import {
  createOpportunityBodySchema,
  listQuerySchema,
  managedOpportunitySchema,
  managedOpportunitySummarySchema,
  updateOpportunityBodySchema,
} from "./schemas.ts";
import {
  closeOpportunity,
  createDraft,
  deleteDraft,
  editOpportunity,
  getManagedOpportunity,
  listManagedOpportunities,
  publishOpportunity,
} from "./service.ts";

export const opportunityAdminRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/coordinator/opportunities",
    operationId: "listManagedOpportunities",
    summary: "Search opportunities of any status, newest first",
    roles: ["coordinator"],
    query: listQuerySchema,
    response: createPageSchema(managedOpportunitySummarySchema, "ManagedOpportunityPage"),
    handler: async ({ context, query }) => ({
      body: await listManagedOpportunities(context, query),
    }),
  }),
  defineRoute({
    method: "post",
    path: "/coordinator/opportunities",
    operationId: "createOpportunity",
    summary: "Create a draft",
    roles: ["coordinator"],
    body: createOpportunityBodySchema,
    response: managedOpportunitySchema,
    statuses: [201, 200],
    async handler({ context, user, body }) {
      const { isCreated, opportunity } = await createDraft(context, user, body);
      return { status: isCreated ? 201 : 200, body: opportunity };
    },
  }),
  defineRoute({
    method: "get",
    path: "/coordinator/opportunities/:id",
    operationId: "getManagedOpportunity",
    summary: "Read every field of an opportunity",
    roles: ["coordinator"],
    params: idParamsSchema,
    response: managedOpportunitySchema,
    handler: async ({ context, params }) => ({
      body: await getManagedOpportunity(context, params.id),
    }),
  }),
  defineRoute({
    method: "put",
    path: "/coordinator/opportunities/:id",
    operationId: "editOpportunity",
    summary: "Replace the fields of an opportunity",
    roles: ["coordinator"],
    params: idParamsSchema,
    body: updateOpportunityBodySchema,
    response: managedOpportunitySchema,
    handler: async ({ context, params, body }) => ({
      body: await editOpportunity(context, params.id, body),
    }),
  }),
  defineRoute({
    method: "delete",
    path: "/coordinator/opportunities/:id",
    operationId: "deleteOpportunityDraft",
    summary: "Delete a draft",
    roles: ["coordinator"],
    params: idParamsSchema,
    statuses: [204],
    handler: ({ context, params }) => deleteDraft(context, params.id),
  }),
  defineRoute({
    method: "post",
    path: "/coordinator/opportunities/:id/publish",
    operationId: "publishOpportunity",
    summary: "Publish a draft or a closed opportunity",
    roles: ["coordinator"],
    params: idParamsSchema,
    response: managedOpportunitySchema,
    handler: async ({ context, params }) => ({
      body: await publishOpportunity(context, params.id),
    }),
  }),
  defineRoute({
    method: "post",
    path: "/coordinator/opportunities/:id/close",
    operationId: "closeOpportunity",
    summary: "Close a published opportunity",
    roles: ["coordinator"],
    params: idParamsSchema,
    response: managedOpportunitySchema,
    handler: async ({ context, params }) => ({ body: await closeOpportunity(context, params.id) }),
  }),
];
