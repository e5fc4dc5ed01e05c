import { execFileSync } from "node:child_process";
import { chmod, readdir, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, it } from "vitest";
import { getDatabaseName } from "../../src/db/connection.ts";
import { createRequestScenario, sendMessage, uploadPhoto } from "../support/requests.ts";
import { createClient } from "../support/testServer.ts";
import { createDeployment } from "./support/deployment.ts";
import { createTemporaryDirectory } from "./support/processes.ts";
import { DEPLOY_DIRECTORY } from "./support/services.ts";

function runBackupScript({ environment }, scriptArguments, variables = {}) {
  const url = new URL(environment.DATABASE_URL);
  const env = {
    PATH: process.env.PATH,
    MYSQL_HOST: url.hostname,
    MYSQL_TCP_PORT: url.port || "3306",
    MYSQL_PWD: decodeURIComponent(url.password),
    DATABASE_USER: url.username,
    DATABASE_NAME: getDatabaseName(url.href),
    STORAGE_DIRECTORY: environment.STORAGE_DIRECTORY,
    ...variables,
  };
  execFileSync(join(DEPLOY_DIRECTORY, "backup.sh"), scriptArguments, { env, stdio: "pipe" });
}

async function createPopulatedDeployment() {
  const deployment = await createDeployment();
  const { owner, path } = await createRequestScenario(await deployment.startServer());
  await sendMessage(owner, path, { body: "Merci à vous 🙏" });
  const { body: photo } = await uploadPhoto(owner, path);
  const backupDirectory = join(await createTemporaryDirectory(), "backup");
  return { deployment, backupDirectory, owner, path, photoPath: `/photos/${photo.id}` };
}

it("restores messages and photos into a new deployment", async () => {
  const { deployment, backupDirectory, owner, path, photoPath } = await createPopulatedDeployment();
  const originalPhoto = await owner.client.get(photoPath).expect(200);
  const restored = await createDeployment();

  runBackupScript(deployment, ["create", backupDirectory]);
  runBackupScript(restored, ["restore", backupDirectory]);

  const client = await createClient(await restored.startServer(), owner.user);
  expect((await client.get(`${path}/messages`)).body.items).toMatchObject([
    { body: "Merci à vous 🙏" },
  ]);
  expect((await client.get(photoPath)).body).toEqual(originalPhoto.body);
});

it("restores a photo as private when the backup's copy is world-readable", async () => {
  const { deployment, backupDirectory } = await createPopulatedDeployment();
  runBackupScript(deployment, ["create", backupDirectory]);
  const [fileName] = await readdir(join(backupDirectory, "photos"));
  await chmod(join(backupDirectory, "photos", fileName), 0o644);
  const restored = await createDeployment();

  runBackupScript(restored, ["restore", backupDirectory]);

  const { mode } = await stat(join(restored.environment.STORAGE_DIRECTORY, fileName));
  expect(mode & 0o777).toBe(0o600);
});

it("completes a backup while photos are being deleted", async () => {
  const { deployment, backupDirectory } = await createPopulatedDeployment();
  // This `cp` deletes its source argument, then runs the real one.
  const binDirectory = await createTemporaryDirectory();
  await writeFile(join(binDirectory, "cp"), '#!/bin/sh\nrm "$2"\nexec /bin/cp "$@"\n', {
    mode: 0o755,
  });

  runBackupScript(deployment, ["create", backupDirectory], {
    PATH: `${binDirectory}:${process.env.PATH}`,
  });

  expect(await readdir(backupDirectory, { recursive: true })).toEqual([
    "database.sql.gz",
    "photos",
  ]);
});
