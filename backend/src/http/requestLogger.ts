import { randomUUID } from "node:crypto";
import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";
import { serialiseError } from "../logger.ts";

/** Logs the route pattern, never the URL, headers or IP address: those hold personal data. */
function describeExchange(
  request: Request,
  response: Response,
  { responseTime }: { responseTime: number },
): object {
  const route = request.route as { path: string } | undefined;
  return { method: request.method, route: route?.path, status: response.statusCode, responseTime };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: { req: () => undefined, err: serialiseError },
    customAttributeKeys: { reqId: "requestId" },
    customSuccessObject: describeExchange,
    customErrorObject: (request, response, _error, entry) =>
      describeExchange(request, response, entry),
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader("X-Request-Id", requestId);
      return requestId;
    },
  });
}
