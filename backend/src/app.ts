import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";
import type { AppContext, Dependencies } from "./context.ts";
import { handleError } from "./http/errorHandler.ts";
import { ApiError } from "./http/errors.ts";
import { createRequestLogger } from "./http/requestLogger.ts";
import { createRouter } from "./http/router.ts";
import { isForwardedOverTls } from "./http/tls.ts";
import { createOpportunityIndex } from "./modules/opportunities/opportunityIndex.ts";
import { createSocketServer, registerSocketHandlers } from "./realtime/socketServer.ts";
import { routes } from "./routes.ts";

const MAX_JSON_BODY_SIZE = "100kb";
/** Long enough for a 1 MB photo on a 2G connection. */
const REQUEST_TIMEOUT_MS = 600_000;

export interface App {
  context: AppContext;
  /** Resolves to the bound port, which differs from `port` when that is 0. */
  listen(port: number, host: string): Promise<number>;
  /** Disconnects sockets, stops listening, and gives requests in progress `gracePeriodMs` to finish. */
  close(gracePeriodMs: number): Promise<void>;
}

function createExpressApp(context: AppContext): Express {
  const { requiresTls, isTrustedProxy } = context.settings;
  const app = express();
  app.set("trust proxy", isTrustedProxy);
  for (const handler of context.middleware ?? []) app.use(handler);
  app.use(createRequestLogger(context.logger));
  app.use(
    helmet({
      contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
      // These concern HTML documents and plug-ins, and would add 190 bytes to each response.
      crossOriginOpenerPolicy: false,
      originAgentCluster: false,
      xDnsPrefetchControl: false,
      xDownloadOptions: false,
      xPermittedCrossDomainPolicies: false,
      xXssProtection: false,
    }),
  );
  app.use((request, _response, next) => {
    if (requiresTls && request.path !== "/health" && !isForwardedOverTls(request, isTrustedProxy)) {
      throw new ApiError(
        "tls_required",
        "The request did not arrive over TLS through a proxy in TRUST_PROXY.",
      );
    }
    next();
  });
  app.use(compression());
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(createRouter(routes, context));
  app.use(handleError);
  return app;
}

export function createApp(dependencies: Dependencies): App {
  const context: AppContext = {
    ...dependencies,
    socketServer: createSocketServer(dependencies),
    opportunityIndex: createOpportunityIndex(dependencies),
  };
  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    createExpressApp(context),
  );
  context.socketServer.attach(httpServer);
  registerSocketHandlers(context);

  return {
    context,
    async listen(port, host) {
      await once(httpServer.listen(port, host), "listening");
      return (httpServer.address() as AddressInfo).port;
    },
    async close(gracePeriodMs) {
      const timer = setTimeout(() => httpServer.closeAllConnections(), gracePeriodMs);
      await context.socketServer.close();
      clearTimeout(timer);
    },
  };
}
