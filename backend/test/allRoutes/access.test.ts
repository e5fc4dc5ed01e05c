import { expect, it } from "vitest";
import { createScenario } from "../../dev/routeCases/scenario.ts";
import { createValidInput } from "../../dev/routeCases/validInputs.ts";
import openApiDocument from "../../openapi.json" with { type: "json" };
import { signAccessToken } from "../../src/modules/auth/tokens.ts";
import { openSocket } from "../support/socketClient.ts";
import { setUpTestServer } from "../support/testServer.ts";
import { callRoute } from "./callRoute.ts";

const server = setUpTestServer();

// Each row has one outcome for each caller, in this order.
const CALLERS = [
  "anonymous",
  "owner",
  "otherBeneficiary",
  "assignedAdvisor",
  "otherAdvisor",
  "coordinator",
];
const OK = "2xx";
const PUBLIC = [OK, OK, OK, OK, OK, OK];
const SIGNED_IN = [401, OK, OK, OK, OK, OK];
const BENEFICIARIES = [401, OK, OK, 403, 403, 403];
const OWNER = [401, OK, 404, 403, 403, 403];
const REQUEST_READERS = [401, OK, 404, OK, 404, OK];
const COORDINATORS = [401, 403, 403, 403, 403, OK];

const EXPECTED_OUTCOMES = {
  "GET /health": PUBLIC,
  "GET /config": PUBLIC,
  "POST /auth/request-code": PUBLIC,
  "POST /auth/verify": PUBLIC,
  "POST /auth/refresh": PUBLIC,
  "POST /auth/sign-out": PUBLIC,
  "GET /me": SIGNED_IN,
  "PATCH /me": SIGNED_IN,
  "GET /catalog": PUBLIC,
  "GET /me/profile": BENEFICIARIES,
  "PATCH /me/profile": BENEFICIARIES,
  "GET /me/recommendations": BENEFICIARIES,
  "GET /me/strong-match-count": BENEFICIARIES,
  "GET /opportunities/markers": BENEFICIARIES,
  "GET /opportunities": BENEFICIARIES,
  "GET /opportunities/details": BENEFICIARIES,
  "GET /opportunities/{id}": BENEFICIARIES,
  "GET /coordinator/opportunities": COORDINATORS,
  "POST /coordinator/opportunities": COORDINATORS,
  "GET /coordinator/opportunities/{id}": COORDINATORS,
  "PUT /coordinator/opportunities/{id}": COORDINATORS,
  "DELETE /coordinator/opportunities/{id}": COORDINATORS,
  "POST /coordinator/opportunities/{id}/publish": COORDINATORS,
  "POST /coordinator/opportunities/{id}/close": COORDINATORS,
  "GET /geocode": SIGNED_IN,
  "GET /geocode/towns": SIGNED_IN,
  "GET /geocode/regions": COORDINATORS,
  "GET /me/favourites": BENEFICIARIES,
  "PUT /me/favourites/{opportunityId}": BENEFICIARIES,
  "DELETE /me/favourites/{opportunityId}": BENEFICIARIES,
  "GET /me/applications": BENEFICIARIES,
  "POST /me/applications": BENEFICIARIES,
  "PATCH /me/applications/{opportunityId}": OWNER,
  "DELETE /me/applications/{opportunityId}": BENEFICIARIES,
  "GET /me/questionnaire-results": BENEFICIARIES,
  "POST /me/questionnaire-results": BENEFICIARIES,
  "GET /requests": SIGNED_IN,
  "POST /requests": BENEFICIARIES,
  "GET /requests/counts": SIGNED_IN,
  "GET /requests/{id}": REQUEST_READERS,
  "POST /requests/{id}/state": [401, 409, 404, OK, 404, 403],
  "POST /requests/{id}/assignment": COORDINATORS,
  "GET /coordinator/unassigned-requests": COORDINATORS,
  "GET /requests/{id}/messages": REQUEST_READERS,
  "POST /requests/{id}/messages": [401, OK, 404, OK, 404, 403],
  "POST /requests/{id}/calls": [401, 403, 403, OK, 404, 403],
  "PUT /requests/{id}/read-marker": REQUEST_READERS,
  "PUT /requests/{id}/photos/{photoId}": OWNER,
  "DELETE /requests/{id}/photos/{photoId}": OWNER,
  "GET /me/profile/photo": BENEFICIARIES,
  "PUT /me/profile/photo": BENEFICIARIES,
  "DELETE /me/profile/photo": BENEFICIARIES,
  "GET /photos/{photoId}": REQUEST_READERS,
  "GET /coordinator/staff": COORDINATORS,
  "POST /coordinator/staff": COORDINATORS,
  "PATCH /coordinator/staff/{id}": COORDINATORS,
  "GET /coordinator/advisors": COORDINATORS,
  "GET /me/access-log": BENEFICIARIES,
  "POST /me/identifier/request-code": SIGNED_IN,
  "PUT /me/identifier": SIGNED_IN,
  "GET /me/export": BENEFICIARIES,
  "POST /me/deletion": BENEFICIARIES,
  "DELETE /me/deletion": BENEFICIARIES,
  "GET /coordinator/deletions": COORDINATORS,
  "POST /coordinator/deletions/{userId}/confirm": COORDINATORS,
};

it("has a row for every route in openapi.json", () => {
  const routes = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(EXPECTED_OUTCOMES).sort()).toEqual(routes.sort());
});

it.each(Object.entries(EXPECTED_OUTCOMES))(
  "controls access to %s",
  async (route, expectedOutcomes) => {
    const outcomes = CALLERS.map(async (caller) => {
      const scenario = await createScenario(server);
      const response = await callRoute(
        server,
        route,
        scenario[caller],
        await createValidInput(route, scenario),
      );
      return response.ok ? OK : response.status;
    });
    expect(await Promise.all(outcomes)).toEqual(expectedOutcomes);
  },
);

async function joinRequestRoom(user, requestId) {
  const socket = openSocket(server, user && (await signAccessToken(server.context, user)));
  return new Promise((resolve) => {
    socket.on("connect_error", (error) => resolve(error.message));
    socket.emit("request:join", { requestId }, ({ ok }) => resolve(ok));
  });
}

it("controls access to a request's socket room", async () => {
  const scenario = await createScenario(server);
  const outcomes = await Promise.all(
    CALLERS.map((caller) => joinRequestRoom(scenario[caller], scenario.request.id)),
  );
  expect(outcomes).toEqual(["unauthenticated", true, false, true, false, true]);
});
