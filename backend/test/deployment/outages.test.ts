import { rename, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { expect, it } from "vitest";
import { createHttpClient, sendMessage, uploadPhoto } from "./support/clients.ts";
import { createAssignedRequest, createDeployment } from "./support/deployment.ts";
import { listenUntilTestEnds } from "./support/processes.ts";
import { startMysql } from "./support/services.ts";

// Each test checks the error during an outage, then that the same server process recovers.

function describeResponse({ status, body }) {
  return [status, body.code];
}

async function requestCode(server, identifier) {
  const client = await createHttpClient(server);
  return client.post("/auth/request-code").send({ identifier, language: "fr" });
}

it("survives a MySQL restart", async () => {
  const mysql = await startMysql();
  const deployment = await createDeployment({ mysqlUrl: mysql.url });
  const server = await deployment.startServer();
  const { beneficiary, request } = await createAssignedRequest(deployment);
  const client = await createHttpClient(server);
  const callRoutes = () =>
    Promise.all([
      client.get("/health"),
      sendMessage(server, beneficiary, request),
      requestCode(server, "aicha@sanaga.example"),
    ]);
  await callRoutes();

  await mysql.stop();
  expect((await callRoutes()).map(describeResponse)).toEqual(
    Array(3).fill([503, "service_unavailable"]),
  );

  await mysql.start();
  await expect.poll(async () => (await client.get("/health")).status).toBe(200);
  expect((await callRoutes()).map(({ status }) => status)).toEqual([200, 201, 202]);
});

it("survives a stalled SMTP server", async () => {
  const deployment = await createDeployment();
  const server = await deployment.startServer();

  deployment.smtp.isStalled = true;
  expect(describeResponse(await requestCode(server, "aicha@sanaga.example"))).toEqual([
    503,
    "delivery_failed",
  ]);

  deployment.smtp.isStalled = false;
  expect((await requestCode(server, "aicha@sanaga.example")).status).toBe(202);
});

it("survives a stalled SMS gateway", async () => {
  let isStalled = true;
  const gatewayPort = await listenUntilTestEnds(
    createServer((_request, response) => isStalled || response.writeHead(202).end()),
  );
  const deployment = await createDeployment({
    variables: { KANNEL_URL: `http://127.0.0.1:${gatewayPort}/cgi-bin/sendsms` },
  });
  const server = await deployment.startServer();

  expect(describeResponse(await requestCode(server, "650635999"))).toEqual([
    503,
    "delivery_failed",
  ]);

  isStalled = false;
  expect((await requestCode(server, "650635999")).status).toBe(202);
});

it("survives an unwritable photo directory", async () => {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  const { beneficiary, request } = await createAssignedRequest(deployment);
  const storageDirectory = deployment.environment.STORAGE_DIRECTORY;

  // File modes do not restrict root, so a regular file takes the directory's path.
  await rename(storageDirectory, `${storageDirectory}.moved`);
  await writeFile(storageDirectory, "");
  expect(describeResponse(await uploadPhoto(server, beneficiary, request))).toEqual([
    503,
    "service_unavailable",
  ]);

  await rm(storageDirectory);
  await rename(`${storageDirectory}.moved`, storageDirectory);
  expect((await uploadPhoto(server, beneficiary, request)).status).toBe(201);
});
