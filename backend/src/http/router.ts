import { Router } from "express";
import type { AppContext } from "../context.ts";
import { ApiError } from "./errors.ts";
import type { Route } from "./route.ts";

export function createRouter(routes: Route[], context: AppContext): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      // The phone's HTTP cache is not encrypted. The app stores bodies and ETags itself.
      response.set("Cache-Control", "no-store");
      const result = await route.handleRequest(request, context);
      response.status(result?.status ?? route.statuses?.[0] ?? 200);
      if (!result) response.end();
      else if (route.responseContentType)
        response.type(route.responseContentType).send(result.body);
      else response.json(result.body);
    });
  }
  router.use(() => {
    throw new ApiError("not_found", "No route matches the method and path.");
  });
  return router;
}
