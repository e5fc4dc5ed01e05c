import { defineRoute, type Route } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import {
  addStaffBodySchema,
  advisorListQuerySchema,
  staffListSchema,
  staffMemberSchema,
  updateStaffBodySchema,
} from "./schemas.ts";
import { addStaffMember, listAdvisors, listStaff, updateStaffMember } from "./service.ts";

export const staffRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/coordinator/staff",
    operationId: "listStaff",
    summary: "List advisors and coordinators",
    roles: ["coordinator"],
    response: staffListSchema,
    handler: async ({ context }) => ({ body: { items: await listStaff(context) } }),
  }),
  defineRoute({
    method: "post",
    path: "/coordinator/staff",
    operationId: "addStaffMember",
    summary: "Add an advisor or a coordinator",
    roles: ["coordinator"],
    body: addStaffBodySchema,
    response: staffMemberSchema,
    statuses: [201],
    handler: async ({ context, body }) => ({ body: await addStaffMember(context, body) }),
  }),
  defineRoute({
    method: "patch",
    path: "/coordinator/staff/:id",
    operationId: "updateStaffMember",
    summary: "Edit, deactivate or reactivate a staff member",
    roles: ["coordinator"],
    params: idParamsSchema,
    body: updateStaffBodySchema,
    response: staffMemberSchema,
    handler: async ({ context, params, body }) => ({
      body: await updateStaffMember(context, params.id, body),
    }),
  }),
  defineRoute({
    method: "get",
    path: "/coordinator/advisors",
    operationId: "listAdvisors",
    summary: "List active advisors: those of the theme first, then by open load",
    roles: ["coordinator"],
    query: advisorListQuerySchema,
    response: staffListSchema,
    handler: async ({ context, query }) => ({
      body: { items: await listAdvisors(context, query.theme) },
    }),
  }),
];
