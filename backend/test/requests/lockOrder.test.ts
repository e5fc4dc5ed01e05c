import { expect, it } from "vitest";
import { runTransaction } from "../../src/db/connection.ts";
import { lockUser } from "../../src/modules/users/repository.ts";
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

/** Queues the calls in order behind a lock on the row of `user`, then releases it. Returns their statuses. */
async function runBehindUserLock(user, calls) {
  const statuses = [];
  await runTransaction(server.context.database, async (transaction) => {
    await lockUser(transaction, user.id);
    for (const call of calls) {
      statuses.push(call.then(({ status }) => status));
      await expect.poll(countBlockedQueries, { timeout: 20_000 }).toBe(statuses.length);
    }
  });
  return Promise.all(statuses);
}

it("stores a reply and the beneficiary's first read marker without a deadlock", async () => {
  const { owner, advisor, path } = await createRequestScenario(server);
  const calls = [sendMessage(advisor, path), owner.client.put(`${path}/read-marker`)];
  expect(await runBehindUserLock(owner.user, calls)).toEqual([201, 204]);
});
