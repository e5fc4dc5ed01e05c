import supertest from "supertest";
import type { Route } from "../../src/http/route.ts";

export interface RouteInput {
  params?: Record<string, string>;
  query?: Record<string, string | number>;
  body?: object;
  photo?: Buffer;
}

/** Returns the method and the OpenAPI path, such as `GET /requests/{id}`. */
export function getRouteName({ method, path }: Route): string {
  return `${method.toUpperCase()} ${path.replace(/:(\w+)/g, "{$1}")}`;
}

/** The request is sent when it is awaited. It is anonymous when `accessToken` is undefined. */
export function buildRouteRequest(
  serverUrl: string,
  routeName: string,
  accessToken: string | undefined,
  { params = {}, query = {}, body, photo }: RouteInput,
): supertest.Test {
  const [method, pathTemplate] = routeName.split(" ") as [string, string];
  const path = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) => {
    if (params[name] === undefined) throw new Error(`${routeName} needs params.${name}.`);
    return encodeURIComponent(params[name]);
  });
  const client = supertest(serverUrl);
  const request = client[method.toLowerCase() as Route["method"]](path).query(query);
  if (accessToken) request.auth(accessToken, { type: "bearer" });
  return photo ? request.attach("photo", photo, "photo.jpg") : request.send(body);
}
