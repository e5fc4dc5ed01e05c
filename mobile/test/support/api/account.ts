import { getRequestUser, VALID_CODE } from "./auth";
import { createErrorResponse, createTestState, http } from "./http";

export const accountState = createTestState(() => ({
  accessLog: [],
  pendingDeletions: [],
  pageLength: 20,
}));

function getPage(items, cursor) {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + accountState.pageLength;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

export const accountHandlers = [
  http.get("/me/access-log", ({ query, response }) =>
    response(200).json(getPage(accountState.accessLog, query.get("cursor"))),
  ),
  http.get("/me/export", ({ request, response }) =>
    response(200).json({
      exportedAt: new Date().toISOString(),
      controller: { agencyName: "Agence Horizon", privacyContact: "privacy@horizon.example" },
      account: getRequestUser(request),
      sessions: [],
      profile: null,
      favourites: [],
      applications: [],
      questionnaireResults: [],
      requests: [],
      photos: [],
      accessLog: [],
    }),
  ),
  http.post("/me/identifier/request-code", ({ response }) => response(202).empty()),
  http.put("/me/identifier", async ({ request, response }) => {
    const { identifier, code } = await request.json();
    if (code !== VALID_CODE) return createErrorResponse(401, "invalid_code");
    return response(200).json(Object.assign(getRequestUser(request), { identifier }));
  }),
  http.post("/me/deletion", ({ request, response }) =>
    response(200).json(
      Object.assign(getRequestUser(request), { deletionRequestedAt: new Date().toISOString() }),
    ),
  ),
  http.delete("/me/deletion", ({ request, response }) =>
    response(200).json(Object.assign(getRequestUser(request), { deletionRequestedAt: null })),
  ),
  http.get("/coordinator/deletions", ({ query, response }) =>
    response(200).json({
      ...getPage(accountState.pendingDeletions, query.get("cursor")),
      totalCount: accountState.pendingDeletions.length,
    }),
  ),
  http.post("/coordinator/deletions/{userId}/confirm", ({ params, response }) => {
    accountState.pendingDeletions = accountState.pendingDeletions.filter(
      ({ userId }) => userId !== params.userId,
    );
    return response(204).empty();
  }),
];
