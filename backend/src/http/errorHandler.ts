import type { ErrorRequestHandler } from "express";
import { ApiError } from "./errors.ts";

/** mysql2 sets `fatal` on connection failures; Drizzle wraps that error as `cause`. */
function isDatabaseConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return ("fatal" in error && error.fatal === true) || isDatabaseConnectionError(error.cause);
}

/** Express and its body parser set `status` on the errors that they raise. */
function getErrorStatus(error: unknown): number {
  return error instanceof Error && "status" in error && typeof error.status === "number"
    ? error.status
    : 500;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseConnectionError(error))
    return new ApiError("service_unavailable", "The database is unavailable.");
  const status = getErrorStatus(error);
  if (status === 413)
    return new ApiError("payload_too_large", "The request body exceeds the size limit.");
  if (status < 500)
    return new ApiError("malformed_body", "The request body or URL cannot be parsed.");
  return new ApiError("internal_error", "Unexpected server error.");
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const { status, code, message, fields, retryAfterSeconds } = convertToApiError(error);
  if (status >= 500) request.log.error({ err: error }, "Request failed");
  if (retryAfterSeconds !== undefined) response.set("Retry-After", String(retryAfterSeconds));
  response.status(status).json({ code, message, fields });
};
