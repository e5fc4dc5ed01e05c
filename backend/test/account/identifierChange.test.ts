import { expect, it } from "vitest";
import { createUser } from "../../dev/factories.ts";
import { createRequest } from "../../dev/requestFactories.ts";
import { getStatusAndCode } from "../support/responses.ts";
import { getLastCode, signIn } from "../support/signIn.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();

async function requestIdentifierCode(client, identifier) {
  await client.post("/me/identifier/request-code").send({ identifier }).expect(202);
  return getLastCode(server);
}

async function changeIdentifier(client, identifier) {
  const code = await requestIdentifierCode(client, identifier);
  return client.put("/me/identifier").send({ identifier, code });
}

it.each([
  ["beneficiary", "+237671000001"],
  ["advisor", "new.address@sanaga.example"],
])("signs a %s in to the same account with %s", async (role, identifier) => {
  const { user, client } = await createActor(server, { role });
  await changeIdentifier(client, identifier);
  expect((await signIn(server, identifier)).user.id).toBe(user.id);
});

it("gives the next holder of the previous number a separate account", async () => {
  const { user, client } = await createActor(server, { authId: "+237671000002" });
  await changeIdentifier(client, "+237671000003");
  expect((await signIn(server, "+237671000002")).user.id).not.toBe(user.id);
});

it("sends the code to the normalised number, in the account's language", async () => {
  const { client } = await createActor(server, { language: "en" });
  await client
    .post("/me/identifier/request-code")
    .send({ identifier: "6 71 00 00 04" })
    .expect(202);
  expect(server.sentMessages.at(-1)).toEqual({
    to: "+237671000004",
    text: expect.stringContaining("is your Sanaga code"),
  });
});

it("keeps the identifier when the code was sent to another number", async () => {
  const { user, client } = await createActor(server);
  const code = await requestIdentifierCode(client, "+237671000005");
  const { body } = await client
    .put("/me/identifier")
    .send({ identifier: "+237671000006", code })
    .expect(401);
  expect(body.code).toBe("invalid_code");
  expect((await client.get("/me")).body.identifier).toBe(user.authId);
});

it("answers alike for a used and a free identifier until the code is correct", async () => {
  const { client } = await createActor(server);
  await createUser(server.context, { authId: "+237671000007" });

  async function attemptWithIncorrectCode(identifier) {
    const codeResponse = await client.post("/me/identifier/request-code").send({ identifier });
    const code = getLastCode(server) === "000000" ? "111111" : "000000";
    const changeResponse = await client.put("/me/identifier").send({ identifier, code });
    return [codeResponse, changeResponse].map(({ status, text }) => ({ status, text }));
  }

  expect(await attemptWithIncorrectCode("+237671000007")).toEqual(
    await attemptWithIncorrectCode("+237671000008"),
  );
});

it("refuses another account's identifier with identifier_in_use once the code is correct", async () => {
  const { client } = await createActor(server);
  const otherUser = await createUser(server.context);
  const response = await changeIdentifier(client, otherUser.authId);
  expect(getStatusAndCode(response)).toEqual([409, "identifier_in_use"]);
});

it("sends no code to the caller's current identifier", async () => {
  const { user, client } = await createActor(server);
  await client.post("/me/identifier/request-code").send({ identifier: user.authId }).expect(409);
  expect(server.sentMessages.filter((message) => message.to === user.authId)).toEqual([]);
});

it("accepts a replay of a completed change", async () => {
  const { client } = await createActor(server);
  const change = {
    identifier: "+237671000009",
    code: await requestIdentifierCode(client, "+237671000009"),
  };
  await client.put("/me/identifier").send(change).expect(200);
  const { body } = await client.put("/me/identifier").send(change).expect(200);
  expect(body.identifier).toBe("+237671000009");
});

it("moves a request's contact phone from the previous number to the new one", async () => {
  const { user, client } = await createActor(server, { authId: "+237671000010" });
  const request = await createRequest(server.context, user, {
    contactChannel: "sms",
    contactPhone: user.authId,
  });
  await changeIdentifier(client, "+237671000011");
  expect((await client.get(`/requests/${request.id}`)).body.contactPhone).toBe("+237671000011");
});

it("keeps a contact phone that was not the previous number", async () => {
  const { user, client } = await createActor(server, { authId: "+237671000012" });
  const request = await createRequest(server.context, user, {
    contactChannel: "phone",
    contactPhone: "+237699000000",
  });
  await changeIdentifier(client, "+237671000013");
  expect((await client.get(`/requests/${request.id}`)).body.contactPhone).toBe("+237699000000");
});

it("limits an account to ten codes an hour", async () => {
  const { client } = await createActor(server);
  for (let index = 0; index < 10; index += 1)
    await requestIdentifierCode(client, `limit${index}@sanaga.example`);
  const { body } = await client
    .post("/me/identifier/request-code")
    .send({ identifier: "limit10@sanaga.example" })
    .expect(429);
  expect(body.code).toBe("rate_limited");
});
