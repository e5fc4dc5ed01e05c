import { buildRouteRequest } from "../../dev/routeCases/routeRequest.ts";
import { signAccessToken } from "../../src/modules/auth/tokens.ts";

/** `route` is a method and an OpenAPI path. An undefined `user` calls anonymously. */
export async function callRoute(server, route, user, input) {
  const accessToken = user && (await signAccessToken(server.context, user));
  return buildRouteRequest(server.url, route, accessToken, input);
}
