import { readdir } from "node:fs/promises";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createRequest } from "../../dev/requestFactories.ts";
import { HOUR_MS } from "../../src/domain/calendar.ts";
import { jobs } from "../../src/jobs/index.ts";
import { setStoredFilesAge } from "../photos/support.ts";
import { signIn } from "../support/signIn.ts";
import { connectSocket, waitForEvent } from "../support/socketClient.ts";
import { createAnonymousClient, setUpTestServer } from "../support/testServer.ts";
import { createEmptyAccount, createPopulatedAccount, eraseAccount } from "./populatedAccount.ts";

const server = setUpTestServer();

async function runQuery(statement, parameters = []) {
  const [rows] = await server.context.database.$client.query(statement, parameters);
  return rows;
}

/** Reads the table list from the database, so a new table is searched without a change here. */
async function readAllTables() {
  const tables = await runQuery(
    "select table_name as name from information_schema.tables where table_schema = database()",
  );
  return Promise.all(
    tables.map(async ({ name }) => ({ name, rows: await runQuery("select * from ??", [name]) })),
  );
}

function findValues(content, values) {
  const text = JSON.stringify(content);
  return values.filter((value) => text.includes(value));
}

async function listStoredFiles() {
  return (await readdir(server.storageDirectory, { recursive: true })).sort();
}

describe("the populated account", () => {
  it("has a row in every table", async () => {
    await createPopulatedAccount(server);
    const emptyTables = (await readAllTables()).filter(({ rows }) => rows.length === 0);
    expect(emptyTables).toEqual([]);
  });

  it("has each of its values in the database", async () => {
    const values = Object.values((await createPopulatedAccount(server)).values);
    expect(findValues(await readAllTables(), values)).toEqual(values);
  });
});

describe("erasure", () => {
  it("leaves the id, name, identifier and typed text in no column of any table", async () => {
    const account = await createPopulatedAccount(server);
    await eraseAccount(account);
    expect(
      findValues(await readAllTables(), [account.user.id, ...Object.values(account.values)]),
    ).toEqual([]);
  });

  it("leaves the name, identifier and typed text in no log line", async () => {
    const account = await createPopulatedAccount(server);
    await eraseAccount(account);
    expect(server.logLines.join("")).toContain("/me/deletion");
    expect(findValues(server.logLines, Object.values(account.values))).toEqual([]);
  });

  it("logs the id of the erased account", async () => {
    const account = await createPopulatedAccount(server);
    await eraseAccount(account);
    expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ msg: "Account erased", userId: account.user.id }),
    );
  });

  it("leaves no stored file of the user", async () => {
    await createPopulatedAccount(server);
    const otherUsersFiles = await listStoredFiles();
    const account = await createPopulatedAccount(server);
    expect(await listStoredFiles()).toHaveLength(otherUsersFiles.length + 4);
    await eraseAccount(account);
    expect(await listStoredFiles()).toEqual(otherUsersFiles);
  });

  it("has the scheduled jobs remove the files that were not deleted after the commit", async () => {
    const otherUsersFiles = await listStoredFiles();
    const account = await createPopulatedAccount(server);
    const deleteFile = vi
      .spyOn(server.context.photoStorage, "deleteFile")
      .mockRejectedValue(new Error("EIO"));
    await eraseAccount(account);
    deleteFile.mockRestore();
    server.clock.advanceTime(2 * HOUR_MS);
    await setStoredFilesAge(server, HOUR_MS);

    for (const job of jobs) await job.run(server.context);

    expect(await listStoredFiles()).toEqual(otherUsersFiles);
  });

  it("erases nothing when its last statement fails", async () => {
    const { user, client, coordinator } = await createPopulatedAccount(server);
    await client.post("/me/deletion").expect(200);
    const { exportedAt, ...expectedData } = (await client.get("/me/export")).body;
    const expectedFiles = await listStoredFiles();
    await runQuery(
      "create table user_references (user_id char(36) character set ascii collate ascii_bin primary key, foreign key (user_id) references users (id))",
    );
    onTestFinished(() => runQuery("drop table user_references"));
    await runQuery("insert into user_references values (?)", [user.id]);

    await coordinator.client.post(`/coordinator/deletions/${user.id}/confirm`).expect(500);

    expect((await client.get("/me/export")).body).toMatchObject(expectedData);
    expect(await listStoredFiles()).toEqual(expectedFiles);
  });

  it("keeps another user's data", async () => {
    const otherValues = Object.values((await createPopulatedAccount(server)).values);
    await eraseAccount(await createPopulatedAccount(server));
    expect(findValues(await readAllTables(), otherValues)).toEqual(otherValues);
  });

  it("shows the advisor the request's theme without the user", async () => {
    const account = await createPopulatedAccount(server);
    await eraseAccount(account);
    const { body } = await account.advisor.client.get(`/requests/${account.requestId}`).expect(200);
    expect(body).toMatchObject({
      theme: "wellbeing",
      beneficiary: null,
      description: "",
      contactPhone: null,
      photos: [],
    });
  });

  it("closes an open request, with no actor", async () => {
    const account = await createEmptyAccount(server);
    const request = await createRequest(server.context, account.user, { state: "in_progress" });
    await eraseAccount(account);
    const { body } = await account.coordinator.client.get(`/requests/${request.id}`).expect(200);
    expect(body.state).toBe("closed");
    expect(body.events.at(-1)).toMatchObject({ toState: "closed", actorId: null });
  });

  it.each(["resolved", "cancelled"])("keeps the state and dates of a %s request", async (state) => {
    const account = await createEmptyAccount(server);
    const createdAt = "2026-03-02T08:00:00.000Z";
    const request = await createRequest(server.context, account.user, {
      state,
      createdAt: new Date(createdAt),
    });
    await eraseAccount(account);
    const { body } = await account.coordinator.client.get(`/requests/${request.id}`).expect(200);
    expect(body).toMatchObject({
      state,
      createdAt,
      updatedAt: createdAt,
      description: "",
    });
  });

  it("answers the access token with account_erased", async () => {
    const account = await createEmptyAccount(server);
    await eraseAccount(account);
    expect(await account.client.get("/me")).toMatchObject({
      status: 401,
      body: { code: "account_erased" },
    });
  });

  it("answers the refresh token with account_erased", async () => {
    const account = await createEmptyAccount(server);
    await eraseAccount(account);
    const response = await createAnonymousClient(server)
      .post("/auth/refresh")
      .send({ refreshToken: account.refreshToken });
    expect(response).toMatchObject({ status: 401, body: { code: "account_erased" } });
  });

  it("disconnects the user's socket", async () => {
    const account = await createEmptyAccount(server);
    const disconnection = waitForEvent(await connectSocket(server, account.user), "disconnect");
    await eraseAccount(account);
    expect(await disconnection).toBe("io server disconnect");
  });

  it("gives the same identifier a new, empty account", async () => {
    const account = await createPopulatedAccount(server);
    await eraseAccount(account);

    const { accessToken } = await signIn(server, account.values.identifier);

    const { body } = await createAnonymousClient(server)
      .get("/me/export")
      .auth(accessToken, { type: "bearer" });
    expect(body.account.id).not.toBe(account.user.id);
    expect(body).toMatchObject({
      profile: null,
      favourites: [],
      applications: [],
      questionnaireResults: [],
      requests: [],
      photos: [],
      accessLog: [],
    });
  });
});
