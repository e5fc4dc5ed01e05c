import { defineRoute, type Route } from "../../http/route.ts";
import { markerListSchema } from "./schemas.ts";
import { listMarkers } from "./service.ts";

export const markerRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/opportunities/markers",
    operationId: "listMarkers",
    summary: "List the position of every open opportunity",
    roles: ["beneficiary"],
    response: markerListSchema,
    handler: async ({ context }) => ({ body: { items: await listMarkers(context) } }),
  }),
];
