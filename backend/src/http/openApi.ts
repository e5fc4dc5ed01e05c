import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodRequestBody,
} from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { enumSchemas } from "../domain/enums.ts";
import { LIMITS } from "../domain/limits.ts";
import { socketPayloadSchemas } from "../realtime/schemas.ts";
import { errorBodySchema } from "./errors.ts";
import type { Route } from "./route.ts";

const binarySchema = z.string().meta({ format: "binary" });

function describeRequestBody(route: Route): ZodRequestBody | undefined {
  if (route.acceptsPhoto) {
    return {
      required: true,
      content: { "multipart/form-data": { schema: z.object({ photo: binarySchema }) } },
    };
  }
  if (!route.body) return undefined;
  return {
    required: !route.body.safeParse(undefined).success,
    content: { "application/json": { schema: route.body } },
  };
}

function describeResponses(route: Route): RouteConfig["responses"] {
  const content = route.responseContentType
    ? { [route.responseContentType]: { schema: binarySchema } }
    : route.response && { "application/json": { schema: route.response } };
  const statuses = route.statuses ?? [200];
  return {
    ...Object.fromEntries(statuses.map((status) => [status, { description: "Success", content }])),
    default: { description: "Error", content: { "application/json": { schema: errorBodySchema } } },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "bearerToken", {
    type: "http",
    scheme: "bearer",
    bearerFormat: "JWT",
  });
  for (const route of routes) {
    registry.registerPath({
      method: route.method,
      path: route.path.replace(/:(\w+)/g, "{$1}"),
      operationId: route.operationId,
      summary: route.summary,
      description: route.roles && `Roles: ${route.roles.join(", ")}.`,
      security: route.roles ? [{ bearerToken: [] }] : [],
      request: { params: route.params, query: route.query, body: describeRequestBody(route) },
      responses: describeResponses(route),
    });
  }
  return new OpenApiGeneratorV31([
    ...enumSchemas,
    ...socketPayloadSchemas,
    ...registry.definitions,
  ]).generateDocument({
    openapi: "3.1.0",
    info: { title: "Sanaga API", version: "1.0.0" },
    "x-limits": LIMITS,
  });
}
