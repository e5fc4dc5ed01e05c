import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { readdir, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { createUser } from "../../dev/factories.ts";
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/domain/calendar.ts";
import { deleteOrphanPhotoFiles } from "../../src/modules/photos/jobs.ts";
import { SAMPLE_JPEG } from "../support/requests.ts";
import { getStatusAndCode } from "../support/responses.ts";
import { setUpTestServer } from "../support/testServer.ts";
import { createRequestOwner, expectFilesToMatchRows, setStoredFilesAge } from "./support.ts";

const server = setUpTestServer();

/** Moves the directory away, because permission bits do not stop root. */
async function runWithoutStorage(action) {
  const movedDirectory = `${server.storageDirectory}-moved`;
  await rename(server.storageDirectory, movedDirectory);
  try {
    return await action();
  } finally {
    await rename(movedDirectory, server.storageDirectory);
  }
}

async function writeUnreferencedFile(fileName = `${randomUUID()}.full.jpg`) {
  const path = join(server.storageDirectory, fileName);
  await writeFile(path, "");
  onTestFinished(() => rm(path, { force: true }));
  return path;
}

describe("photo storage", () => {
  it("names no file after the client's photo id", async () => {
    const { body: photo } = await (await createRequestOwner(server)).uploadPhoto().expect(201);
    expect((await readdir(server.storageDirectory)).join()).not.toContain(photo.id);
  });

  it("answers 503 and stores no row when the directory is unwritable", async () => {
    const { uploadPhoto, listPhotos } = await createRequestOwner(server);
    expect(getStatusAndCode(await runWithoutStorage(uploadPhoto))).toEqual([
      503,
      "service_unavailable",
    ]);
    expect(await listPhotos()).toEqual([]);
  });

  it("accepts the retry once the directory is writable again", async () => {
    const { uploadPhoto } = await createRequestOwner(server);
    const photoId = randomUUID();
    await runWithoutStorage(() => uploadPhoto(SAMPLE_JPEG, photoId));
    expect((await uploadPhoto(SAMPLE_JPEG, photoId)).status).toBe(201);
  });

  it("answers a read with 503 when the directory is unavailable", async () => {
    const { client, uploadPhoto } = await createRequestOwner(server);
    const { body: photo } = await uploadPhoto();
    const response = await runWithoutStorage(() => client.get(`/photos/${photo.id}`));
    expect(getStatusAndCode(response)).toEqual([503, "service_unavailable"]);
  });

  it("deletes the image when its thumbnail cannot be written", async () => {
    const { photoStorage } = server.context;
    const writeToDisk = photoStorage.writeFile;
    vi.spyOn(photoStorage, "writeFile")
      .mockImplementationOnce(writeToDisk)
      .mockRejectedValueOnce(new Error("ENOSPC"));
    await (await createRequestOwner(server)).uploadPhoto().expect(503);
    await expectFilesToMatchRows(server);
  });

  it("writes both files before the row is visible", async () => {
    const { uploadPhoto, listPhotos } = await createRequestOwner(server);
    const { photoStorage } = server.context;
    const writeToDisk = photoStorage.writeFile;
    const rowCounts = [];
    vi.spyOn(photoStorage, "writeFile").mockImplementation(async (fileName, content) => {
      await writeToDisk(fileName, content);
      rowCounts.push((await listPhotos()).length);
    });
    await uploadPhoto().expect(201);
    expect(rowCounts).toEqual([0, 0]);
  });
});

describe("deleteOrphanPhotoFiles on a new database", () => {
  const emptyServer = setUpTestServer();

  it("keeps every file while there is no user", async () => {
    const path = await writeUnreferencedFile();
    await setStoredFilesAge(server, HOUR_MS);
    await deleteOrphanPhotoFiles({
      ...emptyServer.context,
      photoStorage: server.context.photoStorage,
    });
    expect(existsSync(path)).toBe(true);
  });
});

describe("deleteOrphanPhotoFiles", () => {
  beforeAll(() =>
    createUser(server.context, { createdAt: addMilliseconds(server.clock.now(), -DAY_MS) }),
  );

  it("keeps a file that is older than every user", async () => {
    const path = await writeUnreferencedFile();
    await setStoredFilesAge(server, 2 * DAY_MS);
    await deleteOrphanPhotoFiles(server.context);
    expect(existsSync(path)).toBe(true);
  });

  it("deletes more than one batch of old orphans and keeps the files that have a row", async () => {
    await (await createRequestOwner(server)).uploadPhoto();
    await Promise.all(Array.from({ length: 510 }, () => writeUnreferencedFile()));
    await setStoredFilesAge(server, HOUR_MS);
    await deleteOrphanPhotoFiles(server.context);
    await expectFilesToMatchRows(server);
  });

  it("completes a deletion that stopped before the files", async () => {
    const { client, uploadPhoto, getPhotoPath } = await createRequestOwner(server);
    const { body: photo } = await uploadPhoto();
    await runWithoutStorage(() => client.delete(getPhotoPath(photo.id)).expect(204));
    await setStoredFilesAge(server, HOUR_MS);
    await deleteOrphanPhotoFiles(server.context);
    await expectFilesToMatchRows(server);
  });

  it("succeeds when two processes run it at once", async () => {
    const path = await writeUnreferencedFile();
    await setStoredFilesAge(server, HOUR_MS);
    await Promise.all([
      deleteOrphanPhotoFiles(server.context),
      deleteOrphanPhotoFiles(server.context),
    ]);
    expect(existsSync(path)).toBe(false);
  });

  it("keeps the file of an upload that has not committed yet", async () => {
    const path = await writeUnreferencedFile();
    await setStoredFilesAge(server, 10 * MINUTE_MS);
    await deleteOrphanPhotoFiles(server.context);
    expect(existsSync(path)).toBe(true);
  });

  it("keeps a file that the server did not write", async () => {
    const path = await writeUnreferencedFile("backup.log");
    await setStoredFilesAge(server, HOUR_MS);
    await deleteOrphanPhotoFiles(server.context);
    expect(existsSync(path)).toBe(true);
  });
});
