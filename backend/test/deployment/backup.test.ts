import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { expect, it } from "vitest";
import { getDatabaseName } from "../../src/db/connection.ts";
import { createHttpClient, sendMessage, uploadPhoto } from "./support/clients.ts";
import { createAssignedRequest, createDeployment } from "./support/deployment.ts";
import { createTemporaryDirectory } from "./support/processes.ts";
import { DEPLOY_DIRECTORY } from "./support/services.ts";

function runBackupScript({ environment }, ...scriptArguments) {
  const url = new URL(environment.DATABASE_URL);
  const env = {
    PATH: process.env.PATH,
    MYSQL_HOST: url.hostname,
    MYSQL_TCP_PORT: url.port || "3306",
    MYSQL_PWD: decodeURIComponent(url.password),
    DATABASE_USER: url.username,
    DATABASE_NAME: getDatabaseName(url.href),
    STORAGE_DIRECTORY: environment.STORAGE_DIRECTORY,
  };
  execFileSync(join(DEPLOY_DIRECTORY, "backup.sh"), scriptArguments, { env });
}

it("restores messages and photos into a new deployment", async () => {
  const original = await createDeployment();
  const originalServer = await original.startServer();
  const { beneficiary, request } = await createAssignedRequest(original);
  await sendMessage(originalServer, beneficiary, request, "Merci à vous 🙏");
  const { body: photo } = await uploadPhoto(originalServer, beneficiary, request);
  const originalPhoto = await (
    await createHttpClient(originalServer, beneficiary)
  )
    .get(`/photos/${photo.id}`)
    .expect(200);
  const backupDirectory = join(await createTemporaryDirectory(), "backup");
  const restored = await createDeployment();

  runBackupScript(original, "create", backupDirectory);
  runBackupScript(restored, "restore", backupDirectory);

  const client = await createHttpClient(await restored.startServer(), beneficiary);
  expect((await client.get(`/requests/${request.id}/messages`)).body.items).toMatchObject([
    { body: "Merci à vous 🙏" },
  ]);
  expect((await client.get(`/photos/${photo.id}`)).body).toEqual(originalPhoto.body);
});
