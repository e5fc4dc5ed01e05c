import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createQuestionnaireResult } from "../../dev/questionnaireFactories.ts";
import { createRequest } from "../../dev/requestFactories.ts";
import { accessLog } from "../../src/db/tables/accessLog.ts";
import { MINUTE_MS } from "../../src/domain/calendar.ts";
import { createRequestScenario, getBody } from "../support/requests.ts";
import { setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

async function listLoggedReads(request) {
  const rows = await server.context.database
    .select()
    .from(accessLog)
    .where(eq(accessLog.requestId, request.id))
    .orderBy(accessLog.id);
  return rows.map(({ staffId, resource }) => [staffId, resource]);
}

describe("the access log", () => {
  it("records each resource in an advisor's read of the detail", async () => {
    const { owner, advisor, request, path } = await createRequestScenario(server);
    await createQuestionnaireResult(server.context, owner.user);
    await getBody(advisor, path);
    expect(await listLoggedReads(request)).toEqual([
      [advisor.user.id, "request"],
      [advisor.user.id, "profile"],
      [advisor.user.id, "questionnaire_results"],
    ]);
  });

  it("records a staff read of the messages", async () => {
    const { coordinator, request, path } = await createRequestScenario(server);
    await getBody(coordinator, `${path}/messages`);
    expect(await listLoggedReads(request)).toEqual([[coordinator.user.id, "request"]]);
  });

  it("does not record the owner's reads", async () => {
    const { owner, request, path } = await createRequestScenario(server);
    for (const url of ["/requests", path, `${path}/messages`]) await getBody(owner, url);
    expect(await listLoggedReads(request)).toEqual([]);
  });
});

describe("a row of a staff list", () => {
  it.each(["/requests", "/coordinator/unassigned-requests"])("is recorded for %s", async (url) => {
    const { coordinator, request } = await createRequestScenario(server, { advisorId: null });
    await getBody(coordinator, url);
    expect(await listLoggedReads(request)).toEqual([[coordinator.user.id, "request"]]);
  });

  it("is recorded for each staff member who sees it", async () => {
    const { advisor, coordinator, request } = await createRequestScenario(server);
    await getBody(advisor, "/requests");
    await getBody(coordinator, "/requests");
    expect(await listLoggedReads(request)).toEqual([
      [advisor.user.id, "request"],
      [coordinator.user.id, "request"],
    ]);
  });

  it.each([
    ["once on one day in Douala", "2027-01-05T23:55:00Z", 1],
    ["again after midnight in Douala", "2027-01-05T22:55:00Z", 2],
  ])("is recorded %s", async (_description, firstReadAt, expectedCount) => {
    server.clock.setTime(firstReadAt);
    const { advisor, request } = await createRequestScenario(server);
    await getBody(advisor, "/requests");
    server.clock.advanceTime(10 * MINUTE_MS);
    await getBody(advisor, "/requests");
    expect(await listLoggedReads(request)).toHaveLength(expectedCount);
  });

  it("is not recorded when it is beyond the page", async () => {
    const { owner, advisor } = await createRequestScenario(server);
    const answeredRequest = await createRequest(server.context, owner.user, {
      advisorId: advisor.user.id,
      state: "in_progress",
    });
    await getBody(advisor, "/requests?limit=1");
    expect(await listLoggedReads(answeredRequest)).toEqual([]);
  });
});
