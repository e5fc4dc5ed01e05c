import { ROLES } from "../../domain/enums.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { TOWNS } from "./gazetteer.ts";
import { geocodeAddress } from "./geocodeAddress.ts";
import { findRegionsNear } from "./regions.ts";
import {
  coordinatesQuerySchema,
  geocodeQuerySchema,
  geocodeResultSchema,
  regionListSchema,
  townListSchema,
} from "./schemas.ts";

export const geocodingRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/geocode",
    operationId: "geocodeAddress",
    summary: "List the gazetteer's localities that an address may mean, best first",
    roles: ROLES,
    query: geocodeQuerySchema,
    response: geocodeResultSchema,
    handler: ({ query }) => ({ body: geocodeAddress(query.query) }),
  }),
  defineRoute({
    method: "get",
    path: "/geocode/towns",
    operationId: "listTowns",
    summary: "List the gazetteer's towns, regional capitals first",
    roles: ROLES,
    response: townListSchema,
    handler: () => ({ body: { items: TOWNS } }),
  }),
  defineRoute({
    method: "get",
    path: "/geocode/regions",
    operationId: "listRegionsNear",
    summary: "List the regions within 5 km of a point, nearest first; none outside Cameroon",
    roles: ["coordinator"],
    query: coordinatesQuerySchema,
    response: regionListSchema,
    handler: ({ query }) => ({ body: { items: findRegionsNear(query) } }),
  }),
];
