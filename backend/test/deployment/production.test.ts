import { execFileSync } from "node:child_process";
import { expect, it } from "vitest";
import { findUserByIdentifier } from "../../src/modules/users/repository.ts";
import { getLastCode, requestCode, signIn } from "../support/signIn.ts";
import { openSocket, waitForEvent } from "../support/socketClient.ts";
import { createAnonymousClient } from "../support/testServer.ts";
import { createDeployment } from "./support/deployment.ts";
import { DEPLOY_DIRECTORY, startRedis } from "./support/services.ts";

const IDENTIFIER = "aicha@sanaga.example";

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
  const { url } = await (await createDeployment()).startServer();
  expect((await createAnonymousClient({ url }).get("/config")).body.code).toBe("tls_required");
});

it("rejects a socket handshake that did not arrive over TLS", async () => {
  const { url } = await (await createDeployment()).startServer();
  const error = await waitForEvent(openSocket({ url }, undefined), "connect_error");
  expect(error.type).toBe("TransportError");
});

it("finishes a request in progress on SIGTERM, then exits with status 0", async () => {
  const deployment = await createDeployment({ variables: { REDIS_URL: (await startRedis()).url } });
  const server = await deployment.startServer();
  deployment.smtp.isStalled = true;
  const responseStatus = requestCode(server, IDENTIFIER).then(({ status }) => status);
  await expect.poll(() => deployment.smtp.connectionCount).toBe(1);

  const exitCode = server.stop("SIGTERM");
  await expect.poll(() => server.output).toContain("Server stopping");
  deployment.smtp.sendGreeting();

  expect([await responseStatus, await exitCode]).toEqual([202, 0]);
});

it("logs a sign-in as JSON without its identifier, code or tokens", async () => {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  const session = await signIn(server, IDENTIFIER);
  await createAnonymousClient(server).get("/me").auth(session.accessToken, { type: "bearer" });
  await server.stop("SIGTERM");

  const entries = server.output
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ route: "/me", status: 200, requestId: expect.any(String) }),
  );
  expect(
    [IDENTIFIER, `"${getLastCode(server)}`, session.accessToken, session.refreshToken].filter(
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
