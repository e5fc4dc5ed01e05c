import { definePublicRoute, type Route } from "../../http/route.ts";
import { configSchema, healthSchema } from "./schemas.ts";
import { checkDatabaseConnection, getConfig } from "./service.ts";

export const systemRoutes: Route[] = [
  definePublicRoute({
    method: "get",
    path: "/health",
    operationId: "getHealth",
    summary: "Answer 200, or 503 without the database",
    response: healthSchema,
    async handler({ context }) {
      await checkDatabaseConnection(context);
      return { body: { status: "ok" as const } };
    },
  }),
  definePublicRoute({
    method: "get",
    path: "/config",
    operationId: "getConfig",
    summary: "Read the agency's public settings",
    response: configSchema,
    handler: ({ context }) => ({ body: getConfig(context) }),
  }),
];
