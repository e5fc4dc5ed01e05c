import { definePublicRoute, type Route } from "../../http/route.ts";
import { CATALOG } from "./catalog.ts";
import { catalogSchema } from "./schemas.ts";

export const catalogRoutes: Route[] = [
  definePublicRoute({
    method: "get",
    path: "/catalog",
    operationId: "getCatalog",
    summary: "List the sectors and skills, with their labels and aliases",
    response: catalogSchema,
    handler: () => ({ body: CATALOG }),
  }),
];
