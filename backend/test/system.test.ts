import { describe, expect, it, vi } from "vitest";
import { parseProxyTrust } from "../src/http/tls.ts";
import { getConfig } from "../src/modules/system/service.ts";
import { getStatusAndCode } from "./support/responses.ts";
import { createActor, createAnonymousClient, setUpTestServer } from "./support/testServer.ts";

describe("HTTP layer", () => {
  const server = setUpTestServer();

  it("answers /health with 200", async () => {
    const response = await createAnonymousClient(server).get("/health");
    expect(response.status).toBe(200);
  });

  it("publishes the emergency numbers", async () => {
    const response = await createAnonymousClient(server).get("/config");
    expect(response.body.emergencyNumbers.police).toBe("117");
  });

  it("offers phone and e-mail with an SMS gateway", async () => {
    const response = await createAnonymousClient(server).get("/config");
    expect(response.body.signInChannels).toEqual(["phone", "email"]);
  });

  it("offers e-mail only without an SMS gateway", () => {
    expect(getConfig({ ...server.context, smsSender: null }).signInChannels).toEqual(["email"]);
  });

  it.each([
    ["malformed JSON", '{"identifier":', 400, "malformed_body"],
    ["a JSON array", "[]", 422, "validation_failed"],
    ["an empty body", "", 422, "validation_failed"],
    [
      "oversized JSON",
      JSON.stringify({ identifier: "a".repeat(200_000) }),
      413,
      "payload_too_large",
    ],
  ])("rejects %s", async (_description, body, expectedStatus, expectedCode) => {
    const response = await createAnonymousClient(server)
      .post("/auth/request-code")
      .type("json")
      .send(body);
    expect(getStatusAndCode(response)).toEqual([expectedStatus, expectedCode]);
  });

  it("answers an unknown path with not_found", async () => {
    const response = await createAnonymousClient(server).get("/missing");
    expect(getStatusAndCode(response)).toEqual([404, "not_found"]);
  });

  it("answers 304 to the ETag of an unchanged resource", async () => {
    const { client } = await createActor(server);
    const { headers } = await client.get("/me");
    const response = await client.get("/me").set("If-None-Match", headers.etag);
    expect(response.status).toBe(304);
  });

  async function getLogLine(url) {
    const { headers } = await createAnonymousClient(server).get(url);
    return vi.waitUntil(() =>
      server.logLines.find((line) => line.includes(headers["x-request-id"])),
    );
  }

  it("logs the route pattern and status under the request id", async () => {
    expect(JSON.parse(await getLogLine("/config"))).toMatchObject({
      route: "/config",
      status: 200,
    });
  });

  it("does not log the query string", async () => {
    expect(await getLogLine("/config?query=private-text")).not.toContain("private-text");
  });
});

describe("with TLS required", () => {
  const server = setUpTestServer({
    settings: { requiresTls: true, isTrustedProxy: parseProxyTrust("loopback") },
  });

  it("rejects a plain HTTP request", async () => {
    const response = await createAnonymousClient(server).get("/config");
    expect(getStatusAndCode(response)).toEqual([403, "tls_required"]);
  });

  it("accepts a request that a trusted proxy received over TLS", async () => {
    const response = await createAnonymousClient(server)
      .get("/config")
      .set("X-Forwarded-Proto", "https");
    expect(response.status).toBe(200);
  });

  it("answers /health over plain HTTP", async () => {
    const response = await createAnonymousClient(server).get("/health");
    expect(response.status).toBe(200);
  });
});
