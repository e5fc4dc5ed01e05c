import { setImmediate } from "node:timers/promises";
import { ApiError } from "../../src/api/errors";

export const ERRORS = {
  network: new ApiError("network_error", null),
  timeout: new ApiError("timeout", null),
  unauthenticated: new ApiError("unauthenticated", 401),
  rateLimited: new ApiError("rate_limited", 429),
  server: new ApiError("internal_error", 500),
  refusal: new ApiError("opportunity_closed", 409),
};

export function buildWrite(id, overrides = {}) {
  return {
    id,
    type: "test.write",
    payload: {},
    channel: "data",
    recordKey: id,
    createsRecord: false,
    createdAt: "2027-01-04T09:00:00.000Z",
    status: "pending",
    serverErrorCount: 0,
    ...overrides,
  };
}

/** Uses Node's real timer module, which Jest's fake timers do not replace. */
export function flushMicrotasks() {
  return setImmediate();
}
