import { HttpResponse } from "msw";
import { createOpenApiHttp } from "openapi-msw";
import type { paths } from "../../../src/api/schema";

export const API_URL = "https://api.sanaga.test";

export const http = createOpenApiHttp<paths>({ baseUrl: API_URL });

export function createErrorResponse(status, code, fields?) {
  return HttpResponse.json({ code, message: code, fields }, { status });
}

/** Returns an object that is reset to `createInitialState()` before each test. */
export function createTestState<State extends object>(createInitialState: () => State): State {
  const state = createInitialState();
  beforeEach(() => {
    Object.assign(state, createInitialState());
  });
  return state;
}
