import { randomUUID } from "node:crypto";
import { getRequestUser } from "./auth";
import { createErrorResponse, createTestState, http } from "./http";
import { findOpportunity, presentCard } from "./opportunities";

/** Each record holds its `userId` and the `opportunity` record from `addOpportunity`. */
export const trackerState = createTestState(() => ({ applications: [], favourites: [] }));

export function addApplication(user, opportunity, overrides = {}) {
  const { createdAt = new Date().toISOString(), status = "applied" } = overrides;
  const application = {
    id: randomUUID(),
    userId: user.id,
    opportunity,
    status,
    note: null,
    interviewAt: null,
    interviewLocation: null,
    reminderEnabled: true,
    history: [{ status, at: createdAt }],
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
  trackerState.applications.push(application);
  return application;
}

export function addFavourite(user, opportunity, createdAt = new Date().toISOString()) {
  const favourite = { userId: user.id, opportunity, createdAt };
  trackerState.favourites.push(favourite);
  return favourite;
}

function presentRecord({ userId, opportunity, ...fields }) {
  return { ...fields, opportunity: presentCard(opportunity) };
}

function listRecords(records, request) {
  return records.filter(({ userId }) => userId === getRequestUser(request).id);
}

function findRecord(records, request, opportunityId) {
  return listRecords(records, request).find(({ opportunity }) => opportunity.id === opportunityId);
}

function removeRecord(records, request, opportunityId) {
  const record = findRecord(records, request, opportunityId);
  if (record) records.splice(records.indexOf(record), 1);
}

export const trackerHandlers = [
  http.get("/me/favourites", ({ request, response }) =>
    response(200).json({ items: listRecords(trackerState.favourites, request).map(presentRecord) }),
  ),
  http.put("/me/favourites/{opportunityId}", async ({ request, params, response }) => {
    const { occurredAt } = await request.json();
    const existingFavourite = findRecord(trackerState.favourites, request, params.opportunityId);
    if (existingFavourite) return response(200).json(presentRecord(existingFavourite));
    const favourite = addFavourite(
      getRequestUser(request),
      findOpportunity(params.opportunityId),
      occurredAt,
    );
    return response(201).json(presentRecord(favourite));
  }),
  http.delete("/me/favourites/{opportunityId}", ({ request, params, response }) => {
    removeRecord(trackerState.favourites, request, params.opportunityId);
    return response(204).empty();
  }),
  http.get("/me/applications", ({ request, response }) =>
    response(200).json({
      items: listRecords(trackerState.applications, request).map(presentRecord),
    }),
  ),
  http.post("/me/applications", async ({ request, response }) => {
    const { opportunityId, occurredAt } = await request.json();
    const existingApplication = findRecord(trackerState.applications, request, opportunityId);
    if (existingApplication) return response(200).json(presentRecord(existingApplication));
    const application = addApplication(getRequestUser(request), findOpportunity(opportunityId), {
      createdAt: occurredAt,
    });
    return response(201).json(presentRecord(application));
  }),
  http.patch("/me/applications/{opportunityId}", async ({ request, params, response }) => {
    const { occurredAt, ...changes } = await request.json();
    const application = findRecord(trackerState.applications, request, params.opportunityId);
    if (!application) return createErrorResponse(404, "not_found");
    if (changes.status && changes.status !== application.status)
      application.history.push({ status: changes.status, at: occurredAt });
    return response(200).json(
      presentRecord(Object.assign(application, changes, { updatedAt: occurredAt })),
    );
  }),
  http.delete("/me/applications/{opportunityId}", ({ request, params, response }) => {
    removeRecord(trackerState.applications, request, params.opportunityId);
    return response(204).empty();
  }),
];
