import { pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { accessLogPageSchema } from "./schemas.ts";
import { listAccessLog } from "./service.ts";

export const accessLogRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/me/access-log",
    operationId: "listAccessLog",
    summary: "List staff reads of the caller's data, merged by day, newest first",
    roles: ["beneficiary"],
    query: pageQuerySchema,
    response: accessLogPageSchema,
    handler: async ({ context, user, query }) => ({
      body: await listAccessLog(context, user.id, query),
    }),
  }),
];
