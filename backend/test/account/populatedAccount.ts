import { randomInt, randomUUID } from "node:crypto";
import { createOpportunity, createProfile } from "../../dev/factories.ts";
import { createPhoto } from "../../dev/photoFactories.ts";
import { createSession } from "../../src/modules/auth/sessionService.ts";
import { assignAdvisor, sendMessage, submitRequest } from "../support/requests.ts";
import { requestCode } from "../support/signIn.ts";
import { createActor } from "../support/testServer.ts";

function createPhoneNumber() {
  return `+23767${randomInt(1_000_000, 10_000_000)}`;
}

/** Values that occur in one account only, so a search for them finds that account's data. */
function createPersonalValues() {
  const suffix = randomUUID().slice(0, 8);
  return {
    identifier: createPhoneNumber(),
    contactPhone: createPhoneNumber(),
    fullName: `Rosine ${suffix}`,
    town: `Village ${suffix}`,
    customSkill: `Vannerie ${suffix}`,
    applicationNote: `Dossier déposé ${suffix}`,
    interviewLocation: `Bureau ${suffix}`,
    description: `Je dors mal depuis mon retour ${suffix}`,
    message: `Appelez après 9 h ${suffix}`,
    reply: `Bonjour Madame ${suffix}`,
    internalNote: `Voir le partenaire ${suffix}`,
  };
}

async function addTrackerRecords(server, client, values) {
  const { id: opportunityId } = await createOpportunity(server.context);
  await client.put(`/me/favourites/${opportunityId}`).send({}).expect(201);
  await client.post("/me/applications").send({ opportunityId }).expect(201);
  await client
    .patch(`/me/applications/${opportunityId}`)
    .send({
      status: "interview",
      note: values.applicationNote,
      interviewLocation: values.interviewLocation,
    })
    .expect(200);
}

async function addRequestWithThread({ owner, advisor, coordinator, values }) {
  const { description, contactPhone } = values;
  const { body: request } = await submitRequest(owner, {
    theme: "wellbeing",
    contactChannel: "phone",
    description,
    contactPhone,
  }).expect(201);
  const path = `/requests/${request.id}`;
  await assignAdvisor(coordinator, path, advisor).expect(200);
  const { body: reply } = await sendMessage(advisor, path, { body: values.reply }).expect(201);
  await sendMessage(advisor, path, { body: values.internalNote, internal: true }).expect(201);
  await owner.client.put(`${path}/read-marker`).send({ messageId: reply.id }).expect(204);
  await sendMessage(owner, path, { body: values.message }).expect(201);
  await advisor.client.get(path).expect(200);
  return request.id;
}

/** Creates a signed-in beneficiary, and a coordinator who can confirm their deletion. */
export async function createEmptyAccount(server, userOverrides = {}) {
  const { user, client } = await createActor(server, userOverrides);
  const { refreshToken } = await createSession(server.context, user);
  const coordinator = await createActor(server, { role: "coordinator" });
  return { user, client, refreshToken, coordinator };
}

/** Creates a beneficiary with a record of every kind, and the staff who handle their request. */
export async function createPopulatedAccount(server) {
  const values = createPersonalValues();
  const account = await createEmptyAccount(server, { authId: values.identifier });
  const { user, client, coordinator } = account;
  const advisor = await createActor(server, { role: "advisor", staffName: "Clarisse Mballa" });
  await requestCode(server, values.identifier).expect(202);
  await createProfile(server.context, user, {
    fullName: values.fullName,
    town: values.town,
    skills: [values.customSkill],
  });
  await addTrackerRecords(server, client, values);
  await client
    .post("/me/questionnaire-results")
    .send({
      id: randomUUID(),
      kind: "wellbeing",
      answers: Array(10).fill(2),
      healthDataConsent: true,
    })
    .expect(201);
  const requestId = await addRequestWithThread({ owner: account, advisor, coordinator, values });
  await createPhoto(server.context, user, null);
  await createPhoto(server.context, user, requestId);
  return { ...account, advisor, requestId, values };
}

export async function eraseAccount({ user, client, coordinator }) {
  await client.post("/me/deletion").expect(200);
  await coordinator.client.post(`/coordinator/deletions/${user.id}/confirm`).expect(204);
}
