import { eq } from "drizzle-orm";
import { expect, it, vi } from "vitest";
import { createUser } from "../../dev/factories.ts";
import { createRequest } from "../../dev/requestFactories.ts";
import { runTransaction } from "../../src/db/connection.ts";
import { supportRequests } from "../../src/db/tables/requests.ts";
import { users } from "../../src/db/tables/users.ts";
import { createRequestScenario, sendMessage } from "../support/requests.ts";
import { setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

/** In this small database, only a query that waits for a lock runs for a second. */
async function countBlockedQueries() {
  const [rows] = await server.context.database.$client.query(
    "select id from information_schema.processlist where db = database() and command = 'Query' and time >= 1",
  );
  return rows.length;
}

/**
 * Locks the row `id` of `table` and starts each call once the earlier ones have ended or are blocked.
 * Then releases the lock, and returns the statuses.
 */
async function runBehindRowLock(table, id, calls) {
  const statuses = [];
  let pendingCount = 0;
  await runTransaction(server.context.database, async (transaction) => {
    await transaction.select().from(table).where(eq(table.id, id)).for("update");
    for (const call of calls) {
      pendingCount += 1;
      statuses.push(call.then(({ status }) => status).finally(() => (pendingCount -= 1)));
      await vi.waitUntil(async () => (await countBlockedQueries()) === pendingCount, 20_000);
    }
  });
  return Promise.all(statuses);
}

it("stores a reply and the beneficiary's first read marker without a deadlock", async () => {
  const { owner, advisor, path } = await createRequestScenario(server);
  const calls = [sendMessage(advisor, path), owner.client.put(`${path}/read-marker`)];
  expect(await runBehindRowLock(users, owner.user.id, calls)).toEqual([201, 204]);
});

it("stores a reply, an inbox read and a change to the advisor's account without a deadlock", async () => {
  const { advisor, request, path } = await createRequestScenario(server);
  // The inbox lists this older request first.
  await createRequest(server.context, await createUser(server.context), {
    advisorId: advisor.user.id,
    createdAt: new Date("2027-01-01"),
  });
  const calls = [
    sendMessage(advisor, path),
    advisor.client.get("/requests"),
    advisor.client.patch("/me").send({ language: "en" }),
  ];
  expect(await runBehindRowLock(supportRequests, request.id, calls)).toEqual([201, 200, 200]);
});
