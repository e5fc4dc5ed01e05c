import { createAnonymousClient } from "./testServer.ts";

export function requestCode(server, identifier, language = "fr") {
  return createAnonymousClient(server).post("/auth/request-code").send({ identifier, language });
}

export function verifyCode(server, identifier, code, overrides = {}) {
  return createAnonymousClient(server)
    .post("/auth/verify")
    .send({ identifier, code, language: "fr", privacyConsent: true, ...overrides });
}

/** Returns the code in the latest message that holds one. */
export function getLastCode({ sentMessages }) {
  return sentMessages.flatMap(({ text }) => text.match(/^\d{6}(?= )/m) ?? []).at(-1);
}

/** Returns the session. */
export async function signIn(server, identifier) {
  await requestCode(server, identifier, "en").expect(202);
  return (await verifyCode(server, identifier, getLastCode(server)).expect(200)).body;
}

export function refreshSession(server, { refreshToken }) {
  return createAnonymousClient(server).post("/auth/refresh").send({ refreshToken });
}
