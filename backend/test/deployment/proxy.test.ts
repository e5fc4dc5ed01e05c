import { expect, it } from "vitest";
import { createRequestScenario, sendMessage, uploadPhoto } from "../support/requests.ts";
import { signIn } from "../support/signIn.ts";
import { subscribeToMessages } from "../support/socketClient.ts";
import { createAnonymousClient } from "../support/testServer.ts";
import { createDeployment } from "./support/deployment.ts";
import { startProxy } from "./support/services.ts";

/** Returns the proxy, which the client helpers accept as a server. */
async function startProxiedServer() {
  const { port, context, sentMessages } = await (await createDeployment()).startServer();
  return { ...(await startProxy(port)), context, sentMessages };
}

it("sends one HSTS header", async () => {
  const response = await createAnonymousClient(await startProxiedServer()).get("/config");
  expect(response.headers["strict-transport-security"]).toBe("max-age=31536000; includeSubDomains");
});

it("signs in with an e-mailed code", async () => {
  const { user } = await signIn(await startProxiedServer(), "aicha@sanaga.example");
  expect(user.identifier).toBe("aicha@sanaga.example");
});

it("passes a photo upload", async () => {
  const { owner, path } = await createRequestScenario(await startProxiedServer());
  expect((await uploadPhoto(owner, path)).status).toBe(201);
});

it("upgrades a WebSocket and delivers a reply", async () => {
  const proxy = await startProxiedServer();
  const { owner, advisor, request, path } = await createRequestScenario(proxy);
  const receivedBodies = await subscribeToMessages(proxy, owner.user, request);
  await sendMessage(advisor, path, { body: "Bonjour Aïcha" });
  await expect.poll(() => receivedBodies).toEqual(["Bonjour Aïcha"]);
});
