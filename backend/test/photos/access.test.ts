import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createPhoto } from "../../dev/photoFactories.ts";
import { createRequest } from "../../dev/requestFactories.ts";
import { accessLog } from "../../src/db/tables/accessLog.ts";
import { createActor, createAnonymousClient, setUpTestServer } from "../support/testServer.ts";
import { createRequestOwner } from "./support.ts";

const server = setUpTestServer();

async function createPhotoScenario(kind = "request") {
  const assignedAdvisor = await createActor(server, { role: "advisor" });
  const owner = await createRequestOwner(server, { advisorId: assignedAdvisor.user.id });
  const requestId = kind === "request" ? owner.request.id : null;
  const photo = await createPhoto(server.context, owner.user, requestId, "portrait");
  return {
    path: `/photos/${photo.id}`,
    owner,
    assignedAdvisor,
    coordinator: await createActor(server, { role: "coordinator" }),
    otherAdvisor: await createActor(server, { role: "advisor" }),
    otherBeneficiary: await createActor(server),
    anonymous: { client: createAnonymousClient(server) },
  };
}

function listAccessLog({ user }) {
  return server.context.database
    .select()
    .from(accessLog)
    .where(eq(accessLog.beneficiaryId, user.id));
}

describe.each(["request", "profile"])("reading a %s photo", (kind) => {
  it.each([
    ["owner", 200],
    ["assignedAdvisor", 200],
    ["coordinator", 200],
    ["otherAdvisor", 404],
    ["otherBeneficiary", 404],
    ["anonymous", 401],
  ])("answers %s with %i", async (actorName, expectedStatus) => {
    const scenario = await createPhotoScenario(kind);
    expect((await scenario[actorName].client.get(scenario.path)).status).toBe(expectedStatus);
  });

  it("ends an advisor's access on reassignment", async () => {
    const { path, owner, assignedAdvisor, otherAdvisor, coordinator } =
      await createPhotoScenario(kind);
    await coordinator.client
      .post(`/requests/${owner.request.id}/assignment`)
      .send({ advisorId: otherAdvisor.user.id });
    expect((await assignedAdvisor.client.get(path)).status).toBe(404);
  });

  it("records a staff read in the access log", async () => {
    const { path, owner, assignedAdvisor } = await createPhotoScenario(kind);
    await assignedAdvisor.client.get(path).query({ size: "thumbnail" });
    expect(await listAccessLog(owner)).toMatchObject([
      { staffId: assignedAdvisor.user.id, resource: "photo", requestId: owner.request.id },
    ]);
  });
});

describe("GET /photos/:photoId", () => {
  it("hides a request's photo from the advisor of the owner's other request", async () => {
    const { path, owner, otherAdvisor } = await createPhotoScenario();
    await createRequest(server.context, owner.user, { advisorId: otherAdvisor.user.id });
    expect((await otherAdvisor.client.get(path)).status).toBe(404);
  });

  it("hides the profile photo of a beneficiary without requests from coordinators", async () => {
    const photo = await createPhoto(server.context, (await createActor(server)).user, null);
    const { client } = await createActor(server, { role: "coordinator" });
    expect((await client.get(`/photos/${photo.id}`)).status).toBe(404);
  });

  it("answers somebody else's photo exactly as a missing one", async () => {
    const { path, otherBeneficiary } = await createPhotoScenario();
    const missingResponse = await otherBeneficiary.client.get(`/photos/${randomUUID()}`);
    expect((await otherBeneficiary.client.get(path)).body).toEqual(missingResponse.body);
  });

  it("does not log the owner's own read", async () => {
    const { path, owner } = await createPhotoScenario();
    await owner.client.get(path).expect(200);
    expect(await listAccessLog(owner)).toEqual([]);
  });

  it("serves a JPEG that no cache may store", async () => {
    const { path, owner } = await createPhotoScenario();
    const { headers } = await owner.client.get(path);
    expect(headers).toMatchObject({ "content-type": "image/jpeg", "cache-control": "no-store" });
  });
});
