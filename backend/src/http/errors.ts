import { z } from "zod";

const STATUS_BY_ERROR_CODE = {
  malformed_body: 400,
  unauthenticated: 401,
  account_erased: 401,
  invalid_code: 401,
  expired_code: 401,
  forbidden: 403,
  tls_required: 403,
  not_found: 404,
  request_limit: 409,
  photo_limit: 409,
  opportunity_closed: 409,
  retake_cooldown: 409,
  invalid_transition: 409,
  account_read_only: 409,
  identifier_in_use: 409,
  edit_conflict: 409,
  payload_too_large: 413,
  validation_failed: 422,
  consent_required: 422,
  invalid_image: 422,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  delivery_failed: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: "ErrorCode" }),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: "ErrorBody" });

interface ApiErrorOptions extends ErrorOptions {
  /** Maps the path of each rejected field to the reason. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields?: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.name = "ApiError";
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createValidationError(fields: Record<string, string>): ApiError {
  return new ApiError("validation_failed", `Invalid fields: ${Object.keys(fields).join(", ")}.`, {
    fields,
  });
}
