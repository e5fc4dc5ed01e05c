import { randomUUID } from "node:crypto";
import { getRequestUser } from "./auth";
import { createErrorResponse, createTestState, http } from "./http";

const OPEN_STATES = ["submitted", "assigned", "in_progress"];

export const requestsState = createTestState(() => ({
  /** `RequestDetail` records, in the order in which they are listed to every caller. */
  requests: [],
  /** Newest first. */
  messages: [],
}));

export function findRequest(requestId) {
  return requestsState.requests.find(({ id }) => id === requestId);
}

/** Sets the state and returns the event that records the change. */
export function setRequestState(request, toState, at = new Date().toISOString()) {
  const fromState = request.events.at(-1)?.toState ?? null;
  const event = { id: randomUUID(), requestId: request.id, fromState, toState, actorId: null, at };
  Object.assign(request, { state: toState, updatedAt: at, events: [...request.events, event] });
  return event;
}

export function buildBeneficiary(overrides = {}) {
  return {
    id: randomUUID(),
    language: "fr",
    fullName: "Aïcha Ngono",
    region: "littoral",
    town: "Douala",
    category: "returnee",
    gender: null,
    birthYear: 1996,
    educationLevel: null,
    experienceYears: null,
    sectors: [],
    skills: [],
    photoId: null,
    ...overrides,
  };
}

/** Returns the stored record, which a test may change. For staff, pass `beneficiary` and `allowedActions`. */
export function addRequest(overrides = {}) {
  const request = {
    id: randomUUID(),
    theme: "stability",
    description: "I need help finding a room for my family.",
    contactChannel: "in_app",
    contactPhone: null,
    notifyOnReply: false,
    state: "submitted",
    advisorId: null,
    advisorName: null,
    beneficiary: null,
    questionnaireResults: null,
    lastMessage: null,
    unreadCount: 0,
    waitingSince: null,
    allowedActions: ["reply", "edit_photos", "cancel"],
    events: [],
    photos: [],
    createdAt: "2025-12-08T12:00:00.000Z",
    ...overrides,
  };
  setRequestState(request, request.state, request.updatedAt ?? request.createdAt);
  requestsState.requests.push(request);
  return request;
}

/** The default author is the request's advisor. */
export function addMessage(request, overrides = {}) {
  const message = {
    id: randomUUID(),
    requestId: request.id,
    authorId: request.advisorId,
    authorName: request.advisorName,
    body: "Can I call you tomorrow?",
    internal: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
  requestsState.messages.unshift(message);
  if (!message.internal)
    Object.assign(request, { lastMessage: message, updatedAt: message.createdAt });
  return message;
}

function createPage(records, query) {
  const startIndex = records.findIndex(({ id }) => id === query.get("cursor")) + 1;
  const endIndex = startIndex + Number(query.get("limit") ?? 20);
  const items = records.slice(startIndex, endIndex);
  return { items, nextCursor: endIndex < records.length ? items.at(-1).id : null };
}

function matchesFilters({ state, theme }, query) {
  const states = query.get("state") === "open" ? OPEN_STATES : [query.get("state") ?? state];
  return states.includes(state) && (query.get("theme") ?? theme) === theme;
}

async function storePostedMessage({ request, params, response }, fields = {}) {
  const { id: authorId, staffName: authorName } = getRequestUser(request);
  const body = await request.json();
  const storedMessage = requestsState.messages.find(({ id }) => id === body.id);
  if (storedMessage) return response(200).json(storedMessage);
  const message = addMessage(findRequest(params.id), { authorId, authorName, ...body, ...fields });
  return response(201).json(message);
}

export const requestsHandlers = [
  http.get("/requests", ({ query, response }) => {
    const records = requestsState.requests.filter((record) => matchesFilters(record, query));
    return response(200).json(createPage(records, query));
  }),
  http.post("/requests", async ({ request, response }) => {
    const body = await request.json();
    const storedRequest = findRequest(body.id);
    if (storedRequest) return response(200).json(storedRequest);
    return response(201).json(addRequest({ ...body, createdAt: new Date().toISOString() }));
  }),
  http.get("/requests/{id}", ({ params, response }) => {
    // `/requests/counts` falls through to the staff handlers.
    if (params.id === "counts") return undefined;
    const record = findRequest(params.id);
    return record ? response(200).json(record) : createErrorResponse(404, "not_found");
  }),
  http.post("/requests/{id}/state", async ({ request, params, response }) => {
    const record = findRequest(params.id);
    setRequestState(record, (await request.json()).state);
    return response(200).json(Object.assign(record, { allowedActions: [] }));
  }),
  http.get("/requests/{id}/messages", ({ params, query, response }) => {
    const messages = requestsState.messages.filter(({ requestId }) => requestId === params.id);
    return response(200).json(createPage(messages, query));
  }),
  http.post("/requests/{id}/messages", (input) => storePostedMessage(input)),
  http.post("/requests/{id}/calls", (input) =>
    storePostedMessage(input, { body: "We talked about your request on the phone." }),
  ),
  http.put("/requests/{id}/read-marker", ({ params, response }) => {
    findRequest(params.id).unreadCount = 0;
    return response(204).empty();
  }),
];
