import { isAxiosError } from "axios";
import { ENUM_VALUES } from "./constants";
import type { Schemas } from "./types";

export type ErrorCode = Schemas["ErrorCode"] | "network_error" | "timeout";

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    /** Null when no response arrived. */
    readonly status: number | null,
    readonly fields: Record<string, string> = {},
  ) {
    super(`API request failed with code ${code} and status ${status}.`);
    this.name = "ApiError";
  }
}

/** For a response from the reverse proxy, which has no error code. */
function inferErrorCode(status: number): ErrorCode {
  if (status === 413) return "payload_too_large";
  return status === 429 ? "rate_limited" : "service_unavailable";
}

/** Converts an axios error to an ApiError and returns any other value unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas["ErrorBody"]> | null>(error) || error.code === "ERR_CANCELED")
    return error;
  if (!error.response)
    return new ApiError(error.code === "ETIMEDOUT" ? "timeout" : "network_error", null);
  const { status, data } = error.response;
  const code = ENUM_VALUES.ErrorCode.find((knownCode) => knownCode === data?.code);
  return new ApiError(code ?? inferErrorCode(status), status, data?.fields);
}

/** The result is also the key of the message to show: `errors.<code>`. */
export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : "internal_error";
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function isTokenError(error: unknown): boolean {
  return ["unauthenticated", "account_erased"].includes(getErrorCode(error));
}
