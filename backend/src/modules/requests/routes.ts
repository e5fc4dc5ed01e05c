import { ROLES } from "../../domain/enums.ts";
import { pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { assignRequest } from "./assignmentService.ts";
import { getRequestDetail } from "./detailService.ts";
import { getRequestCounts, listRequests, listUnassignedRequests } from "./listService.ts";
import { messageRoutes } from "./messageRoutes.ts";
import {
  assignRequestBodySchema,
  changeStateBodySchema,
  createRequestBodySchema,
  requestCountsQuerySchema,
  requestCountsSchema,
  requestDetailSchema,
  requestListQuerySchema,
  requestPageSchema,
} from "./schemas.ts";
import { changeRequestState } from "./stateService.ts";
import { submitRequest } from "./submissionService.ts";

/** Matched in order: `/requests/counts` must precede `/requests/:id`. */
export const requestRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/requests",
    operationId: "listRequests",
    summary: "List readable requests: longest-waiting first for staff, otherwise latest first",
    roles: ROLES,
    query: requestListQuerySchema,
    response: requestPageSchema,
    handler: async ({ context, user, query }) => ({
      body: await listRequests(context, user, query),
    }),
  }),
  defineRoute({
    method: "post",
    path: "/requests",
    operationId: "createRequest",
    summary: "Submit a support request",
    roles: ["beneficiary"],
    body: createRequestBodySchema,
    response: requestDetailSchema,
    statuses: [201, 200],
    handler: async ({ context, user, body }) => {
      const { request, isCreated } = await submitRequest(context, user, body);
      return { status: isCreated ? 201 : 200, body: request };
    },
  }),
  defineRoute({
    method: "get",
    path: "/requests/counts",
    operationId: "getRequestCounts",
    summary: "Count readable requests by state, and unassigned requests",
    roles: ROLES,
    query: requestCountsQuerySchema,
    response: requestCountsSchema,
    handler: async ({ context, user, query }) => ({
      body: await getRequestCounts(context, user, query.theme),
    }),
  }),
  defineRoute({
    method: "get",
    path: "/requests/:id",
    operationId: "getRequest",
    summary: "Read a request with its events and photos",
    roles: ROLES,
    params: idParamsSchema,
    response: requestDetailSchema,
    handler: async ({ context, user, params }) => ({
      body: await getRequestDetail(context, user, params.id),
    }),
  }),
  defineRoute({
    method: "post",
    path: "/requests/:id/state",
    operationId: "changeRequestState",
    summary: "Cancel, resolve or close a request",
    roles: ["beneficiary", "advisor"],
    params: idParamsSchema,
    body: changeStateBodySchema,
    response: requestDetailSchema,
    handler: async ({ context, user, params, body }) => ({
      body: await changeRequestState(context, user, params.id, body),
    }),
  }),
  defineRoute({
    method: "post",
    path: "/requests/:id/assignment",
    operationId: "assignRequest",
    summary: "Assign or reassign a request",
    roles: ["coordinator"],
    params: idParamsSchema,
    body: assignRequestBodySchema,
    response: requestDetailSchema,
    handler: async ({ context, user, params, body }) => ({
      body: await assignRequest(context, user, params.id, body.advisorId),
    }),
  }),
  defineRoute({
    method: "get",
    path: "/coordinator/unassigned-requests",
    operationId: "listUnassignedRequests",
    summary: "List open requests without an active advisor, oldest first",
    roles: ["coordinator"],
    query: pageQuerySchema,
    response: requestPageSchema,
    handler: async ({ context, user, query }) => ({
      body: await listUnassignedRequests(context, user, query),
    }),
  }),
  ...messageRoutes,
];
