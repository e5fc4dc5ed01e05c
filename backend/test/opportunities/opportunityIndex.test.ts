import { describe, expect, it } from "vitest";
import { createOpportunity } from "../../dev/factories.ts";
import { createOpportunityIndex } from "../../src/modules/opportunities/opportunityIndex.ts";
import { setUpOpportunityServer } from "./support.ts";

const server = setUpOpportunityServer();

describe("opportunity index", () => {
  it("shares one load between concurrent calls", async () => {
    const index = createOpportunityIndex(server.context);

    const [first, second] = await Promise.all([index.getContent(), index.getContent()]);

    expect(first).toBe(second);
  });

  it("keeps an unchanged entry when another opportunity is published", async () => {
    const index = createOpportunityIndex(server.context);
    await createOpportunity(server.context);
    const [unchangedEntry] = (await index.getContent()).opportunities;

    await createOpportunity(server.context);

    const entries = (await index.getContent()).opportunities;
    expect(entries).toHaveLength(2);
    expect(entries).toContain(unchangedEntry);
  });

  it("loads again after a failed load", async () => {
    const index = createOpportunityIndex(server.context);
    const pool = server.context.database.$client;
    const { id } = await createOpportunity(server.context);
    await pool.query("RENAME TABLE opportunities TO unavailable_opportunities");
    await expect(index.getContent()).rejects.toThrow();
    await pool.query("RENAME TABLE unavailable_opportunities TO opportunities");

    expect((await index.getContent()).opportunities).toMatchObject([{ id }]);
  });
});
