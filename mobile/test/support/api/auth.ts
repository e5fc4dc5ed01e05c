import { randomUUID } from "node:crypto";
import { createErrorResponse, createTestState, http } from "./http";

export const VALID_CODE = "012345";

export const authState = createTestState(() => ({
  users: [],
  usersByAccessToken: new Map(),
  usersByRefreshToken: new Map(),
  config: {
    agencyName: "Agence Horizon",
    privacyContact: "privacy@horizon.example",
    signInChannels: ["phone", "email"],
    emergencyNumbers: { police: "117", gendarmerie: "113", fire: "118", helpline: "1511" },
  },
}));

export function addUser(overrides = {}) {
  const user = {
    id: randomUUID(),
    identifier: `+23767000000${authState.users.length + 1}`,
    role: "beneficiary",
    language: "en",
    personalisationEnabled: true,
    staffName: null,
    staffThemes: [],
    consentAt: "2027-01-04T09:00:00.000Z",
    deletionRequestedAt: null,
    createdAt: "2027-01-04T09:00:00.000Z",
    ...overrides,
  };
  authState.users.push(user);
  return user;
}

export function createSession(user, refreshToken = randomUUID()) {
  const claims = { sub: user.id, role: user.role, iat: 0, exp: 900 };
  const accessToken = `header.${Buffer.from(JSON.stringify(claims)).toString("base64url")}.${randomUUID()}`;
  authState.usersByAccessToken.set(accessToken, user);
  authState.usersByRefreshToken.set(refreshToken, user);
  return { accessToken, refreshToken, user };
}

export function getRequestUser(request) {
  return authState.usersByAccessToken.get(
    request.headers.get("Authorization")?.replace("Bearer ", ""),
  );
}

export const authHandlers = [
  http.get("/config", ({ response }) => response(200).json(authState.config)),
  http.post("/auth/request-code", ({ response }) => response(202).empty()),
  http.post("/auth/verify", async ({ request, response }) => {
    const { identifier, code, language } = await request.json();
    if (code !== VALID_CODE) return createErrorResponse(401, "invalid_code");
    const user = authState.users.find((candidate) => candidate.identifier === identifier);
    return response(200).json(createSession(user ?? addUser({ identifier, language })));
  }),
  http.post("/auth/refresh", async ({ request, response }) => {
    const { refreshToken } = await request.json();
    const user = authState.usersByRefreshToken.get(refreshToken);
    return user
      ? response(200).json(createSession(user, refreshToken))
      : createErrorResponse(401, "unauthenticated");
  }),
  http.post("/auth/sign-out", async ({ request, response }) => {
    authState.usersByRefreshToken.delete((await request.json()).refreshToken);
    return response(204).empty();
  }),
  http.get("/me", ({ request, response }) => response(200).json(getRequestUser(request))),
  http.patch("/me", async ({ request, response }) =>
    response(200).json(Object.assign(getRequestUser(request), await request.json())),
  ),
];
