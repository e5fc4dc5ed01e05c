import { expect, it, vi } from "vitest";
import { createOpportunity } from "../../dev/factories.ts";
import { runTransaction } from "../../src/db/connection.ts";
import { deleteUser } from "../../src/modules/deletions/repository.ts";
import { createRequestScenario, submitRequest } from "../support/requests.ts";
import { getStatusAndCode } from "../support/responses.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

/** The next request authenticates first, then finds its user gone inside its transaction. */
function deleteUserBeforeNextTransaction(user) {
  const { database } = server.context;
  vi.spyOn(database, "transaction").mockImplementationOnce(async (callback) => {
    await runTransaction(database, (transaction) => deleteUser(transaction, user.id));
    return runTransaction(database, callback);
  });
}

it.each([
  ["a favourite", ({ client }, opportunityId) => client.put(`/me/favourites/${opportunityId}`)],
  [
    "an application",
    ({ client }, opportunityId) => client.post("/me/applications").send({ opportunityId }),
  ],
  ["a support request", (actor) => submitRequest(actor)],
  ["a profile", ({ client }) => client.patch("/me/profile").send({ town: "Kribi" })],
])(
  "answers account_erased when an erasure commits before the write of %s",
  async (_record, sendWrite) => {
    const actor = await createActor(server);
    const opportunity = await createOpportunity(server.context);
    deleteUserBeforeNextTransaction(actor.user);
    expect(getStatusAndCode(await sendWrite(actor, opportunity.id))).toEqual([
      401,
      "account_erased",
    ]);
  },
);

it("answers a staff read when an erasure commits before its access log entry", async () => {
  const { owner, advisor, path } = await createRequestScenario(server);
  deleteUserBeforeNextTransaction(owner.user);
  expect((await advisor.client.get(path)).status).toBe(200);
});
