import { beforeEach, describe, expect, it } from "vitest";
import { createOpportunity, createProfile, createUser } from "../../dev/factories.ts";
import { createQuestionnaireResult } from "../../dev/questionnaireFactories.ts";
import { createRequest } from "../../dev/requestFactories.ts";
import { users } from "../../src/db/tables/users.ts";
import { DAY_MS } from "../../src/domain/calendar.ts";
import { createSession } from "../../src/modules/auth/sessionService.ts";
import { getSortedStatuses } from "../support/responses.ts";
import { refreshSession } from "../support/signIn.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();
let coordinator;

// The rule about the last coordinator depends on every account in the database.
beforeEach(async () => {
  await server.context.database.delete(users);
  coordinator = await createActor(server, { role: "coordinator", staffName: "Mireille" });
});

function addMember(overrides = {}) {
  return coordinator.client.post("/coordinator/staff").send({
    identifier: "clarisse@sanaga.example",
    fullName: "Clarisse Mballa",
    role: "advisor",
    themes: ["wellbeing"],
    ...overrides,
  });
}

function updateMember(user, changes, actor = coordinator) {
  return actor.client.patch(`/coordinator/staff/${user.id}`).send(changes);
}

async function createAdvisor(staffName, staffThemes, requestStates = []) {
  const advisor = await createUser(server.context, { role: "advisor", staffName, staffThemes });
  const owner = await createUser(server.context);
  for (const state of requestStates)
    await createRequest(server.context, owner, { advisorId: advisor.id, state });
  return advisor;
}

describe("adding staff", () => {
  it("creates an account with a normalised identifier", async () => {
    const { body } = await addMember({ identifier: " Clarisse@Sanaga.example " }).expect(201);
    expect(body).toMatchObject({
      identifier: "clarisse@sanaga.example",
      role: "advisor",
      themes: ["wellbeing"],
      isActive: true,
      hasSignedIn: false,
    });
  });

  it("converts an account that has no profile", async () => {
    const { user, client } = await createActor(server);
    await addMember({ identifier: user.authId }).expect(201);
    expect((await client.get("/me")).body).toMatchObject({ id: user.id, role: "advisor" });
  });

  it("converts an account that has a favourite and an application but no profile", async () => {
    const { user, client } = await createActor(server);
    const { id: opportunityId } = await createOpportunity(server.context);
    await client.put(`/me/favourites/${opportunityId}`).expect(201);
    await client.post("/me/applications").send({ opportunityId }).expect(201);
    expect((await addMember({ identifier: user.authId })).status).toBe(201);
  });

  it.each([
    [6, 200],
    [7, 401],
  ])(
    "answers the refresh of a converted account after %i idle days with %i",
    async (idleDayCount, expectedStatus) => {
      const user = await createUser(server.context);
      const session = await createSession(server.context, user);
      await addMember({ identifier: user.authId }).expect(201);
      server.clock.advanceTime(idleDayCount * DAY_MS);
      expect((await refreshSession(server, session)).status).toBe(expectedStatus);
    },
  );

  it.each([
    ["a profile", createProfile],
    ["a support request", createRequest],
    ["a questionnaire result", createQuestionnaireResult],
  ])("rejects an account that has %s", async (_description, createRecord) => {
    const user = await createUser(server.context);
    await createRecord(server.context, user);
    expect((await addMember({ identifier: user.authId })).body.code).toBe("identifier_in_use");
  });

  it("rejects an account whose deletion is pending", async () => {
    const user = await createUser(server.context, { deletionRequestedAt: new Date() });
    expect((await addMember({ identifier: user.authId })).body.code).toBe("identifier_in_use");
  });

  it("accepts one of two simultaneous additions of an identifier", async () => {
    const responses = await Promise.all([addMember(), addMember()]);
    expect(getSortedStatuses(responses)).toEqual([201, 409]);
  });
});

describe("editing staff", () => {
  it("changes only the given fields", async () => {
    const advisor = await createAdvisor("Paul", ["wellbeing"]);
    const { body } = await updateMember(advisor, { fullName: "Paul Etoundi" }).expect(200);
    expect(body).toMatchObject({ fullName: "Paul Etoundi", themes: ["wellbeing"], isActive: true });
  });

  it("answers 404 for a beneficiary's id", async () => {
    const beneficiary = await createUser(server.context);
    expect((await updateMember(beneficiary, { role: "coordinator" })).status).toBe(404);
  });

  it("ends a deactivated member's access at once", async () => {
    const { user, client } = await createActor(server, { role: "advisor" });
    await updateMember(user, { isActive: false });
    expect((await client.get("/requests")).status).toBe(401);
  });

  it("does not restore old refresh tokens on reactivation", async () => {
    const advisor = await createAdvisor("Paul", []);
    const session = await createSession(server.context, advisor);
    await updateMember(advisor, { isActive: false });
    await updateMember(advisor, { isActive: true });
    expect((await refreshSession(server, session)).status).toBe(401);
  });

  it.each([{ isActive: false }, { role: "advisor" }])(
    "rejects %j for the last active coordinator",
    async (changes) => {
      await createUser(server.context, { role: "coordinator", isActive: false });
      const { body } = await updateMember(coordinator.user, changes).expect(409);
      expect(body.code).toBe("invalid_transition");
    },
  );

  it("keeps one coordinator when two deactivate each other simultaneously", async () => {
    const otherCoordinator = await createActor(server, { role: "coordinator" });
    const responses = await Promise.all([
      updateMember(otherCoordinator.user, { isActive: false }),
      updateMember(coordinator.user, { isActive: false }, otherCoordinator),
    ]);
    expect(getSortedStatuses(responses)).toEqual([200, expect.toBeOneOf([401, 409])]);
  });
});

describe("listing staff", () => {
  it("puts deactivated members last and omits beneficiaries", async () => {
    await createUser(server.context, { role: "advisor", staffName: "Alain", isActive: false });
    await createAdvisor("Paul", []);
    const { body } = await coordinator.client.get("/coordinator/staff");
    expect(body.items.map(({ fullName }) => fullName)).toEqual(["Mireille", "Paul", "Alain"]);
  });

  it("orders active advisors by theme, then by open load", async () => {
    await createAdvisor("Alain", ["stability"]);
    await createAdvisor("Brenda", ["wellbeing"], ["assigned", "in_progress"]);
    await createAdvisor("Clarisse", ["wellbeing"], ["assigned", "resolved", "closed"]);
    await createUser(server.context, { role: "advisor", isActive: false });
    const { body } = await coordinator.client.get("/coordinator/advisors?theme=wellbeing");
    expect(
      body.items.map(({ fullName, openRequestCount }) => [fullName, openRequestCount]),
    ).toEqual([
      ["Clarisse", 1],
      ["Brenda", 2],
      ["Alain", 0],
    ]);
  });
});
