import { beforeEach } from "vitest";
import { createProfile } from "../../dev/factories.ts";
import { opportunities } from "../../src/db/tables/opportunities.ts";
import { incrementOpportunitySetVersion } from "../../src/modules/opportunities/repository.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

export async function closeAllOpportunities({ context }) {
  await context.database.update(opportunities).set({ status: "closed" });
  await incrementOpportunitySetVersion(context.database);
}

/** A test server on which each test starts without open opportunities. */
export function setUpOpportunityServer() {
  const server = setUpTestServer();
  beforeEach(() => closeAllOpportunities(server));
  return server;
}

/** A beneficiary in Littoral who looks for a job and has the skills `welding` and `driving`. */
export async function createWelder(server, userOverrides = {}) {
  const actor = await createActor(server, userOverrides);
  await createProfile(server.context, actor.user, {
    region: "littoral",
    preferredTypes: ["job"],
    skills: ["welding", "driving"],
  });
  return actor;
}

export async function listIds(client, path, query = {}) {
  const { body } = await client.get(path).query(query).expect(200);
  return body.items.map((item) => item.id);
}
