import { randomInt, randomUUID } from "node:crypto";
import { createOpportunity, createProfile } from "../../dev/factories.ts";
import { createPhoto } from "../../dev/photoFactories.ts";
import { createSession } from "../../src/modules/auth/sessionService.ts";
import { createActor, createAnonymousClient } from "../support/testServer.ts";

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

async function addRequestWithThread({ client, advisor, coordinator, values }) {
  const requestId = randomUUID();
  const path = `/requests/${requestId}`;
  const { description, contactPhone } = values;
  await client
    .post("/requests")
    .send({ id: requestId, theme: "wellbeing", contactChannel: "phone", description, contactPhone })
    .expect(201);
  await coordinator.client
    .post(`${path}/assignment`)
    .send({ advisorId: advisor.user.id })
    .expect(200);
  const reply = { id: randomUUID(), body: values.reply };
  await advisor.client.post(`${path}/messages`).send(reply).expect(201);
  await advisor.client
    .post(`${path}/messages`)
    .send({ id: randomUUID(), body: values.internalNote, internal: true })
    .expect(201);
  await client.put(`${path}/read-marker`).send({ messageId: reply.id }).expect(204);
  await client
    .post(`${path}/messages`)
    .send({ id: randomUUID(), body: values.message })
    .expect(201);
  await advisor.client.get(path).expect(200);
  return requestId;
}

/** Creates a beneficiary with a record of every kind, and the staff who handle their request. */
export async function createPopulatedAccount(server) {
  const values = createPersonalValues();
  const advisor = await createActor(server, { role: "advisor", staffName: "Clarisse Mballa" });
  const coordinator = await createActor(server, { role: "coordinator" });
  const { user, client } = await createActor(server, { authId: values.identifier });
  const { accessToken, refreshToken } = await createSession(server.context, user);
  await createAnonymousClient(server)
    .post("/auth/request-code")
    .send({ identifier: values.identifier, language: "fr" })
    .expect(202);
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
  const requestId = await addRequestWithThread({ client, advisor, coordinator, values });
  await createPhoto(server.context, user, null);
  await createPhoto(server.context, user, requestId);
  return { user, client, accessToken, refreshToken, advisor, coordinator, requestId, values };
}

export async function eraseAccount({ user, client, coordinator }) {
  await client.post("/me/deletion").expect(200);
  await coordinator.client.post(`/coordinator/deletions/${user.id}/confirm`).expect(204);
}
