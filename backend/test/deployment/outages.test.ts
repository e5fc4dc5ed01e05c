import { rename, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { expect, it } from "vitest";
import { listenUntilTestEnds } from "../support/loopbackServer.ts";
import { createRequestScenario, sendMessage, uploadPhoto } from "../support/requests.ts";
import { getStatusAndCode } from "../support/responses.ts";
import { requestCode } from "../support/signIn.ts";
import { createAnonymousClient } from "../support/testServer.ts";
import { createDeployment } from "./support/deployment.ts";
import { startMysql } from "./support/services.ts";

// Each test checks the error during an outage, then that the same server process recovers.

const EMAIL_ADDRESS = "aicha@sanaga.example";
const PHONE_NUMBER = "650635999";

it("recovers from a MySQL restart", async () => {
  const mysql = await startMysql();
  const deployment = await createDeployment({ mysqlUrl: mysql.url });
  const server = await deployment.startServer();
  const { owner, path } = await createRequestScenario(server);
  const client = createAnonymousClient(server);
  const callRoutes = () =>
    Promise.all([
      client.get("/health"),
      sendMessage(owner, path),
      requestCode(server, EMAIL_ADDRESS),
    ]);
  await callRoutes();

  await mysql.stop();
  expect((await callRoutes()).map(getStatusAndCode)).toEqual(
    Array(3).fill([503, "service_unavailable"]),
  );

  await mysql.start();
  await expect.poll(async () => (await client.get("/health")).status).toBe(200);
  expect((await callRoutes()).map(({ status }) => status)).toEqual([200, 201, 202]);
});

it("recovers from a stalled SMTP server", async () => {
  const deployment = await createDeployment();
  const server = await deployment.startServer();

  deployment.smtp.isStalled = true;
  expect(getStatusAndCode(await requestCode(server, EMAIL_ADDRESS))).toEqual([
    503,
    "delivery_failed",
  ]);

  deployment.smtp.isStalled = false;
  expect((await requestCode(server, EMAIL_ADDRESS)).status).toBe(202);
});

it("recovers from a stalled SMS gateway", async () => {
  let isStalled = true;
  const gatewayPort = await listenUntilTestEnds(
    createServer((_request, response) => {
      if (!isStalled) response.writeHead(202).end();
    }),
  );
  const deployment = await createDeployment({
    variables: { KANNEL_URL: `http://127.0.0.1:${gatewayPort}/cgi-bin/sendsms` },
  });
  const server = await deployment.startServer();

  expect(getStatusAndCode(await requestCode(server, PHONE_NUMBER))).toEqual([
    503,
    "delivery_failed",
  ]);

  isStalled = false;
  expect((await requestCode(server, PHONE_NUMBER)).status).toBe(202);
});

it("recovers from an unwritable photo directory", async () => {
  const deployment = await createDeployment();
  const { owner, path } = await createRequestScenario(await deployment.startServer());
  const storageDirectory = deployment.environment.STORAGE_DIRECTORY;

  // File modes do not restrict root, so a regular file takes the directory's path.
  await rename(storageDirectory, `${storageDirectory}.moved`);
  await writeFile(storageDirectory, "");
  expect(getStatusAndCode(await uploadPhoto(owner, path))).toEqual([503, "service_unavailable"]);

  await rm(storageDirectory);
  await rename(`${storageDirectory}.moved`, storageDirectory);
  expect((await uploadPhoto(owner, path)).status).toBe(201);
});
