import { expect, it } from "vitest";
import {
  createHttpClient,
  sendMessage,
  subscribeToMessages,
  uploadPhoto,
} from "./support/clients.ts";
import { createAssignedRequest, createDeployment } from "./support/deployment.ts";
import { startProxy } from "./support/services.ts";

async function startProxiedDeployment() {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  return { deployment, proxy: { ...(await startProxy(server.port)), context: deployment.context } };
}

it("sends one HSTS header", async () => {
  const { proxy } = await startProxiedDeployment();
  const response = await (await createHttpClient(proxy)).get("/config");
  expect(response.headers["strict-transport-security"]).toBe("max-age=31536000; includeSubDomains");
});

it("signs in with an e-mailed code", async () => {
  const { deployment, proxy } = await startProxiedDeployment();
  const client = await createHttpClient(proxy);
  const codeRequest = { identifier: "aicha@sanaga.example", language: "en" };
  await client.post("/auth/request-code").send(codeRequest);
  const code = deployment.smtp.messages[0].match(/(\d{6}) is your/)[1];

  const response = await client
    .post("/auth/verify")
    .send({ ...codeRequest, code, privacyConsent: true });

  expect(response.body.user.identifier).toBe(codeRequest.identifier);
});

it("passes a photo upload", async () => {
  const { deployment, proxy } = await startProxiedDeployment();
  const { beneficiary, request } = await createAssignedRequest(deployment);
  expect((await uploadPhoto(proxy, beneficiary, request)).status).toBe(201);
});

it("upgrades a WebSocket and delivers a reply", async () => {
  const { deployment, proxy } = await startProxiedDeployment();
  const { beneficiary, advisor, request } = await createAssignedRequest(deployment);
  const receivedBodies = await subscribeToMessages(proxy, beneficiary, request);
  await sendMessage(proxy, advisor, request, "Bonjour Aïcha");
  await expect.poll(() => receivedBodies).toEqual(["Bonjour Aïcha"]);
});
