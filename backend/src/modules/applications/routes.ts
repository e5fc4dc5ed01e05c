import { defineRoute, type Route } from "../../http/route.ts";
import {
  applicationListSchema,
  applicationSchema,
  createApplicationBodySchema,
  opportunityIdParamsSchema,
  updateApplicationBodySchema,
} from "./schemas.ts";
import {
  createApplication,
  listApplications,
  removeApplication,
  updateApplication,
} from "./service.ts";

export const applicationRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/me/applications",
    operationId: "listApplications",
    summary: "List all applications with their history, newest first",
    roles: ["beneficiary"],
    response: applicationListSchema,
    handler: async ({ context, user }) => ({
      body: { items: await listApplications(context, user) },
    }),
  }),
  defineRoute({
    method: "post",
    path: "/me/applications",
    operationId: "createApplication",
    summary: "Mark an open opportunity as applied",
    roles: ["beneficiary"],
    body: createApplicationBodySchema,
    response: applicationSchema,
    statuses: [201, 200],
    async handler({ context, user, body }) {
      const { application, isCreated } = await createApplication(context, user, body);
      return { status: isCreated ? 201 : 200, body: application };
    },
  }),
  defineRoute({
    method: "patch",
    path: "/me/applications/:opportunityId",
    operationId: "updateApplication",
    summary: "Change the status, note or interview of an application",
    roles: ["beneficiary"],
    params: opportunityIdParamsSchema,
    body: updateApplicationBodySchema,
    response: applicationSchema,
    handler: async ({ context, user, params, body }) => ({
      body: await updateApplication(context, user, params.opportunityId, body),
    }),
  }),
  defineRoute({
    method: "delete",
    path: "/me/applications/:opportunityId",
    operationId: "removeApplication",
    summary: "Remove an application and its history, if it exists",
    roles: ["beneficiary"],
    params: opportunityIdParamsSchema,
    statuses: [204],
    handler: ({ context, user, params }) => removeApplication(context, user, params.opportunityId),
  }),
];
