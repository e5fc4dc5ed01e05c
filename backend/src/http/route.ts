import type { Request } from "express";
import type { z } from "zod";
import type { AppContext } from "../context.ts";
import type { UserRow } from "../db/tables/users.ts";
import type { Role } from "../domain/enums.ts";
import { authoriseRequest } from "./authorisation.ts";
import { parseInput } from "./validation.ts";

type SuccessStatus = 200 | 201 | 202 | 204;

interface RouteDescription<Params, Query, Body, ResponseBody> {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In Express syntax: `/requests/:id`. */
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Documents a multipart body with the file field `photo`, which the handler reads from `request`. */
  acceptsPhoto?: boolean;
  response?: z.ZodType<ResponseBody>;
  /** Defaults to `application/json`; with `image/jpeg` the response body is a Buffer. */
  responseContentType?: "image/jpeg";
  /** The first is used when the handler returns no `status`. Defaults to `[200]`. */
  statuses?: [SuccessStatus, ...SuccessStatus[]];
}

export interface AccessRule {
  roles: readonly Role[];
  /** Lets an account with a pending deletion call this write route. */
  allowsReadOnlyAccount?: boolean;
}

interface RouteInput<Params, Query, Body> {
  context: AppContext;
  request: Request;
  params: Params;
  query: Query;
  body: Body;
}

interface RouteResult<ResponseBody> {
  status?: SuccessStatus;
  body: ResponseBody;
}

type Handler<Input, ResponseBody> = (
  input: Input,
) => Promise<RouteResult<NoInfer<ResponseBody>> | void> | RouteResult<NoInfer<ResponseBody>>;

export interface Route
  extends RouteDescription<unknown, unknown, unknown, unknown>, Partial<AccessRule> {
  handleRequest(request: Request, context: AppContext): Promise<RouteResult<unknown> | void>;
}

function parseRouteInput<Params, Query, Body>(
  description: RouteDescription<Params, Query, Body, unknown>,
  request: Request,
  context: AppContext,
): RouteInput<Params, Query, Body> {
  // A part without a schema is undefined, which is also the default of its type parameter.
  return {
    context,
    request,
    params: (description.params && parseInput(description.params, request.params)) as Params,
    query: (description.query && parseInput(description.query, request.query)) as Query,
    body: (description.body && parseInput(description.body, request.body)) as Body,
  };
}

/** Defines a route that needs a bearer token of one of `roles`. */
export function defineRoute<
  Params = undefined,
  Query = undefined,
  Body = undefined,
  ResponseBody = undefined,
>(
  definition: RouteDescription<Params, Query, Body, ResponseBody> &
    AccessRule & {
      handler: Handler<RouteInput<Params, Query, Body> & { user: UserRow }, ResponseBody>;
    },
): Route {
  return {
    ...definition,
    async handleRequest(request, context) {
      const user = await authoriseRequest(context, request, definition);
      return definition.handler({ ...parseRouteInput(definition, request, context), user });
    },
  };
}

export function definePublicRoute<
  Params = undefined,
  Query = undefined,
  Body = undefined,
  ResponseBody = undefined,
>(
  definition: RouteDescription<Params, Query, Body, ResponseBody> & {
    handler: Handler<RouteInput<Params, Query, Body>, ResponseBody>;
  },
): Route {
  return {
    ...definition,
    handleRequest: async (request, context) =>
      definition.handler(parseRouteInput(definition, request, context)),
  };
}
