import { createHash } from "node:crypto";
import { onlineManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";
import { getResponse, http, HttpResponse, matchRequestUrl } from "msw";
import { setupServer } from "msw/native";
import { getRequestUser } from "./auth";
import { handlers } from "./handlers";
import { API_URL, createErrorResponse, createTestState } from "./http";

const PUBLIC_PATH_PATTERN = /^\/(auth\/|config$)/;

export const serverState = createTestState(() => ({
  isOnline: true,
  /** `{ method, path, query, body, userId, status }` for each request that reached the server. */
  requests: [],
  unhandledRequests: [],
  overrides: [],
}));

async function applyEtag(request, response) {
  if (request.method !== "GET" || response.status !== 200) return response;
  const etag = `"${createHash("sha1")
    .update(await response.clone().text())
    .digest("hex")}"`;
  if (request.headers.get("If-None-Match") === etag) return new HttpResponse(null, { status: 304 });
  response.headers.set("ETag", etag);
  return response;
}

async function runHandlers(request) {
  const { pathname } = new URL(request.url);
  if (!PUBLIC_PATH_PATTERN.test(pathname) && !getRequestUser(request))
    return createErrorResponse(401, "unauthenticated");
  const response = await getResponse(handlers, request);
  if (response) return applyEtag(request, response);
  serverState.unhandledRequests.push(`${request.method} ${request.url}`);
  return createErrorResponse(404, "not_found");
}

function consumeOverride(request) {
  const override = serverState.overrides.find(({ route, remainingCount }) => {
    const [method, path] = route.split(" ");
    return (
      remainingCount > 0 &&
      method === request.method &&
      matchRequestUrl(new URL(request.url), API_URL + path).matches
    );
  });
  if (override) override.remainingCount -= 1;
  return override;
}

async function recordRequest(request) {
  const url = new URL(request.url);
  const text = request.headers.get("Content-Type")?.includes("json")
    ? await request.clone().text()
    : "";
  const record = {
    method: request.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body: text ? JSON.parse(text) : undefined,
    userId: getRequestUser(request)?.id,
  };
  serverState.requests.push(record);
  return record;
}

export const apiServer = setupServer(
  http.all("*", async ({ request }) => {
    if (!serverState.isOnline) return HttpResponse.error();
    const record = await recordRequest(request);
    const override = consumeOverride(request);
    const response = await (override
      ? override.resolve(() => runHandlers(request))
      : runHandlers(request));
    record.status = response.status;
    return response;
  }),
);

/**
 * Replaces the next `count` responses of `route`, such as "POST /requests/:id/messages".
 * `resolve` receives a function that runs the normal handler.
 */
export function overrideRoute(route, resolve, count = Infinity) {
  serverState.overrides.unshift({ route, resolve, remainingCount: count });
}

export function refuseRoute(route, status, code, count = Infinity) {
  overrideRoute(route, () => createErrorResponse(status, code), count);
}

/** The server handles each request to `route`, and the app gets a network error. */
export function dropResponses(route, count = Infinity) {
  overrideRoute(route, (runHandler) => runHandler().then(() => HttpResponse.error()), count);
}

export function clearOverrides() {
  serverState.overrides = [];
}

/** `route` is a method and a literal path, such as "PATCH /me". */
export function getRequests(route) {
  return serverState.requests.filter(({ method, path }) => `${method} ${path}` === route);
}

export function setOnline(isOnline) {
  serverState.isOnline = isOnline;
  act(() => onlineManager.setOnline(isOnline));
}
