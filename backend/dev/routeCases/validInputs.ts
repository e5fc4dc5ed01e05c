import { randomUUID } from "node:crypto";
import { createOpportunity, createUser } from "../factories.ts";
import { createPhoto } from "../photoFactories.ts";
import { drawJpeg } from "../sampleImages.ts";
import { applications } from "../../src/db/tables/applications.ts";
import { storeCode } from "../../src/modules/auth/codeService.ts";
import { createSession } from "../../src/modules/auth/sessionService.ts";
import { saveFavourite } from "../../src/modules/favourites/service.ts";
import type { RouteInput } from "./routeRequest.ts";
import type { Scenario } from "./scenario.ts";

export type InputFactory = (scenario: Scenario) => RouteInput | Promise<RouteInput>;

const photo = await drawJpeg();

function createIdentifier(): string {
  return `${randomUUID()}@sanaga.example`;
}

async function createCodeInput({ context }: Scenario): Promise<RouteInput> {
  const body = {
    identifier: createIdentifier(),
    code: "012345",
    language: "fr",
    privacyConsent: true,
  };
  await storeCode(context, body.identifier, body.code);
  return { body };
}

async function createSessionInput({ context, owner }: Scenario): Promise<RouteInput> {
  return { body: { refreshToken: (await createSession(context, owner)).refreshToken } };
}

async function createApplicationInput({
  context,
  owner,
  opportunity,
}: Scenario): Promise<RouteInput> {
  const now = context.clock.now();
  await context.database.insert(applications).values({
    id: randomUUID(),
    userId: owner.id,
    opportunityId: opportunity.id,
    status: "applied",
    createdAt: now,
    updatedAt: now,
  });
  return { params: { opportunityId: opportunity.id }, body: { status: "interview" } };
}

const createFavouriteInput = ({ opportunity }: Scenario): RouteInput => ({
  params: { opportunityId: opportunity.id },
  body: {},
});
const createOpportunityInput = ({ opportunity }: Pick<Scenario, "opportunity">): RouteInput => ({
  params: { id: opportunity.id },
});
const createRequestInput = ({ request }: Scenario, body?: object): RouteInput => ({
  params: { id: request.id },
  body,
});

/** For each route that takes input, a function from a scenario to input that the route accepts. */
const INPUT_FACTORIES: Record<string, InputFactory> = {
  "POST /auth/request-code": createCodeInput,
  "POST /auth/verify": createCodeInput,
  "POST /auth/refresh": createSessionInput,
  "POST /auth/sign-out": createSessionInput,
  "PATCH /me": () => ({ body: { language: "en" } }),
  "POST /me/identifier/request-code": createCodeInput,
  "PUT /me/identifier": createCodeInput,
  "PATCH /me/profile": () => ({ body: { town: "Edéa" } }),
  "PUT /me/profile/photo": () => ({ photo }),
  "DELETE /me/profile/photo": async ({ context, owner }) => {
    await createPhoto(context, owner, null);
    return {};
  },
  "GET /me/strong-match-count": () => ({ query: { region: "littoral" } }),
  "GET /opportunities/details": ({ opportunity }) => ({ query: { ids: opportunity.id } }),
  "GET /opportunities/{id}": createOpportunityInput,
  "GET /geocode": () => ({ query: { query: "Douala" } }),
  "GET /geocode/regions": () => ({ query: { lat: 4, lng: 10 } }),
  "PUT /me/favourites/{opportunityId}": createFavouriteInput,
  "DELETE /me/favourites/{opportunityId}": async (scenario) => {
    await saveFavourite(scenario.context, scenario.owner, scenario.opportunity.id, undefined);
    return createFavouriteInput(scenario);
  },
  "POST /me/applications": ({ opportunity }) => ({ body: { opportunityId: opportunity.id } }),
  "PATCH /me/applications/{opportunityId}": createApplicationInput,
  "DELETE /me/applications/{opportunityId}": createApplicationInput,
  "POST /me/questionnaire-results": () => ({
    body: {
      id: randomUUID(),
      kind: "wellbeing",
      answers: Array(10).fill(3),
      healthDataConsent: true,
    },
  }),
  "POST /requests": () => ({
    body: {
      id: randomUUID(),
      theme: "stability",
      description: "I need help finding a room.",
      contactChannel: "in_app",
    },
  }),
  "GET /requests/{id}": createRequestInput,
  "GET /requests/{id}/messages": createRequestInput,
  "POST /requests/{id}/messages": (scenario) =>
    createRequestInput(scenario, { id: randomUUID(), body: "Bonjour" }),
  "POST /requests/{id}/calls": (scenario) => createRequestInput(scenario, { id: randomUUID() }),
  "POST /requests/{id}/state": (scenario) => createRequestInput(scenario, { state: "resolved" }),
  "POST /requests/{id}/assignment": (scenario) =>
    createRequestInput(scenario, { advisorId: scenario.otherAdvisor.id }),
  "PUT /requests/{id}/read-marker": (scenario) => createRequestInput(scenario, {}),
  "PUT /requests/{id}/photos/{photoId}": ({ request }) => ({
    params: { id: request.id, photoId: randomUUID() },
    photo,
  }),
  "DELETE /requests/{id}/photos/{photoId}": async ({ context, owner, request }) => ({
    params: { id: request.id, photoId: (await createPhoto(context, owner, request.id)).id },
  }),
  "GET /photos/{photoId}": async ({ context, owner, request }) => ({
    params: { photoId: (await createPhoto(context, owner, request.id)).id },
  }),
  "POST /coordinator/opportunities": () => ({
    body: { type: "job", titleFr: "Soudeur", lat: 4, lng: 10 },
  }),
  "GET /coordinator/opportunities/{id}": createOpportunityInput,
  "PUT /coordinator/opportunities/{id}": ({ opportunity }) => ({
    params: { id: opportunity.id },
    body: { ...opportunity, titleEn: "Metal worker", version: undefined },
  }),
  "DELETE /coordinator/opportunities/{id}": async ({ context }) =>
    createOpportunityInput({ opportunity: await createOpportunity(context, { status: "draft" }) }),
  "POST /coordinator/opportunities/{id}/publish": createOpportunityInput,
  "POST /coordinator/opportunities/{id}/close": createOpportunityInput,
  "GET /coordinator/advisors": () => ({ query: { theme: "stability" } }),
  "POST /coordinator/staff": () => ({
    body: { identifier: createIdentifier(), fullName: "Paul Etoundi", role: "advisor" },
  }),
  "PATCH /coordinator/staff/{id}": ({ otherAdvisor }) => ({
    params: { id: otherAdvisor.id },
    body: { themes: ["wellbeing"] },
  }),
  "POST /coordinator/deletions/{userId}/confirm": async ({ context }) => ({
    params: {
      userId: (await createUser(context, { deletionRequestedAt: context.clock.now() })).id,
    },
  }),
};

export async function createValidInput(route: string, scenario: Scenario): Promise<RouteInput> {
  return (await INPUT_FACTORIES[route]?.(scenario)) ?? {};
}
