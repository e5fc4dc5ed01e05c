import { randomUUID } from "node:crypto";
import { EMPTY_FORM_VALUES } from "../../../src/screens/offers/formValues";
import { createTestState, http } from "./http";

export const offerState = createTestState(() => ({ offers: [] }));

export function addOffer(overrides = {}) {
  const offer = {
    ...EMPTY_FORM_VALUES,
    id: randomUUID(),
    titleEn: "Welder",
    organiser: "Ateliers du Wouri",
    status: "open",
    version: 1,
    favouriteCount: 0,
    applicationCount: 0,
    ...overrides,
  };
  offerState.offers.unshift(offer);
  return offer;
}

function findOffer(id) {
  return offerState.offers.find((offer) => offer.id === id);
}

export const offersHandlers = [
  http.get("/coordinator/opportunities", ({ query, response }) => {
    const items = offerState.offers.filter(
      (offer) =>
        (query.get("status") ?? offer.status) === offer.status &&
        offer.titleEn.includes(query.get("query") ?? ""),
    );
    return response(200).json({ items, nextCursor: null });
  }),
  http.post("/coordinator/opportunities", async ({ request, response }) => {
    const body = await request.json();
    const storedOffer = findOffer(body.id);
    return storedOffer
      ? response(200).json(storedOffer)
      : response(201).json(addOffer({ ...body, status: "draft" }));
  }),
  http.get("/coordinator/opportunities/{id}", ({ params, response }) =>
    response(200).json(findOffer(params.id)),
  ),
  http.put("/coordinator/opportunities/{id}", async ({ params, request, response }) =>
    response(200).json(Object.assign(findOffer(params.id), await request.json())),
  ),
  http.delete("/coordinator/opportunities/{id}", ({ params, response }) => {
    offerState.offers = offerState.offers.filter(({ id }) => id !== params.id);
    return response(204).empty();
  }),
  http.post("/coordinator/opportunities/{id}/publish", ({ params, response }) =>
    response(200).json(Object.assign(findOffer(params.id), { status: "open" })),
  ),
  http.post("/coordinator/opportunities/{id}/close", ({ params, response }) =>
    response(200).json(Object.assign(findOffer(params.id), { status: "closed" })),
  ),
];
