import { execFileSync } from "node:child_process";
import { io } from "socket.io-client";
import supertest from "supertest";
import { expect, it } from "vitest";
import { findUserByIdentifier } from "../../src/modules/users/repository.ts";
import { createHttpClient } from "./support/clients.ts";
import { createDeployment } from "./support/deployment.ts";
import { DEPLOY_DIRECTORY, startRedis } from "./support/services.ts";

const CODE_REQUEST = { identifier: "aicha@sanaga.example", language: "en" };

it("stops at start-up with the name of a weak variable", async () => {
  const deployment = await createDeployment({ variables: { JWT_SECRET: "secret" } });
  await expect(deployment.runScript("dist/main.js")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("JWT_SECRET"),
  });
});

it("creates the first coordinator from the command line", async () => {
  const deployment = await createDeployment();
  await deployment.runScript(
    "dist/cli/createCoordinator.js",
    "--identifier",
    "6 50 63 59 99",
    "--name",
    "Mireille Abena",
  );
  expect(await findUserByIdentifier(deployment.context.database, "+237650635999")).toMatchObject({
    role: "coordinator",
    staffName: "Mireille Abena",
  });
});

it("names an invalid create-coordinator option", async () => {
  const deployment = await createDeployment();
  await expect(
    deployment.runScript(
      "dist/cli/createCoordinator.js",
      "--identifier",
      "123",
      "--name",
      "Mireille",
    ),
  ).rejects.toMatchObject({
    stderr: expect.stringContaining("valid e-mail address or phone number"),
  });
});

it("rejects a request that did not arrive over TLS", async () => {
  const server = await (await createDeployment()).startServer();
  expect((await supertest(server.url).get("/config")).body.code).toBe("tls_required");
});

it("rejects a socket handshake that did not arrive over TLS", async () => {
  const server = await (await createDeployment()).startServer();
  const socket = io(server.url, { transports: ["websocket"], reconnection: false });
  const error = await new Promise((resolve) => socket.on("connect_error", resolve));
  expect(error.type).toBe("TransportError");
});

it("finishes a request in progress on SIGTERM, then exits with status 0", async () => {
  const deployment = await createDeployment({ variables: { REDIS_URL: (await startRedis()).url } });
  const server = await deployment.startServer();
  const client = await createHttpClient(server);
  deployment.smtp.isStalled = true;
  const responseStatus = client
    .post("/auth/request-code")
    .send(CODE_REQUEST)
    .then(({ status }) => status);
  await expect.poll(() => deployment.smtp.connectionCount).toBe(1);

  const exitCode = server.stop("SIGTERM");
  await expect.poll(() => server.output).toContain("Server stopping");
  deployment.smtp.sendGreeting();

  expect([await responseStatus, await exitCode]).toEqual([202, 0]);
});

it("logs a sign-in as JSON without its identifier, code or tokens", async () => {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  const client = await createHttpClient(server);
  await client.post("/auth/request-code").send(CODE_REQUEST);
  const code = deployment.smtp.messages[0].match(/(\d{6}) is your/)[1];
  const { body: session } = await client
    .post("/auth/verify")
    .send({ ...CODE_REQUEST, code, privacyConsent: true });
  await client.get("/me").auth(session.accessToken, { type: "bearer" });
  await server.stop("SIGTERM");

  const entries = server.output
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ route: "/me", status: 200, requestId: expect.any(String) }),
  );
  expect(
    [CODE_REQUEST.identifier, `"${code}`, session.accessToken, session.refreshToken].filter(
      (secret) => server.output.includes(secret),
    ),
  ).toEqual([]);
});

it("has a valid Compose file that publishes only the proxy's port", () => {
  const requiredNames = [
    "MYSQL_PASSWORD",
    "JWT_SECRET",
    "AGENCY_NAME",
    "PRIVACY_CONTACT",
    "SMTP_URL",
    "MAIL_FROM",
  ];
  const env = {
    ...process.env,
    ...Object.fromEntries(requiredNames.map((name) => [name, "value"])),
  };
  const { services } = JSON.parse(
    execFileSync(
      "docker-compose",
      ["--env-file", ".env.example", "--profile", "tools", "config", "--format", "json"],
      { cwd: DEPLOY_DIRECTORY, env },
    ),
  );
  expect(Object.keys(services).filter((name) => services[name].ports)).toEqual(["proxy"]);
});
