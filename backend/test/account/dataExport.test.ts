import { beforeAll, expect, it } from "vitest";
import { setUpTestServer } from "../support/testServer.ts";
import { createPopulatedAccount } from "./populatedAccount.ts";

const server = setUpTestServer();
let account;
let otherAccount;
let dataExport;

beforeAll(async () => {
  otherAccount = await createPopulatedAccount(server);
  account = await createPopulatedAccount(server);
  dataExport = (await account.client.get("/me/export").expect(200)).body;
});

function isExported(value) {
  return JSON.stringify(dataExport).includes(value);
}

it("holds every value of the user except the internal note", () => {
  expect(Object.values(account.values).filter((value) => !isExported(value))).toEqual([
    account.values.internalNote,
  ]);
});

it("holds no value of another user", () => {
  expect(
    [otherAccount.requestId, ...Object.values(otherAccount.values)].filter(isExported),
  ).toEqual([]);
});

it("holds the consent with its time and version", () => {
  expect(dataExport.account).toMatchObject({
    consentAt: account.user.consentAt.toISOString(),
    consentVersion: "1",
  });
});

it("holds questionnaire answers with their result", () => {
  expect(dataExport.questionnaireResults).toMatchObject([
    { kind: "wellbeing", answers: Array(10).fill(2), score: 25, band: "low" },
  ]);
});

it("names the opportunity of a favourite", () => {
  expect(dataExport.favourites).toMatchObject([
    { opportunity: { titleEn: "Welder and delivery driver" } },
  ]);
});

it("holds the history of an application", () => {
  expect(dataExport.applications).toMatchObject([
    { history: [{ status: "applied" }, { status: "interview" }] },
  ]);
});

it("holds the events of a request in order", () => {
  expect(dataExport.requests[0].events.map((event) => event.toState)).toEqual([
    "submitted",
    "assigned",
    "in_progress",
  ]);
});

it("gives messages no sequence number, whose gaps would reveal an internal note", () => {
  expect(dataExport.requests[0].messages).toEqual([
    { authorName: "Clarisse Mballa", body: account.values.reply, createdAt: expect.any(String) },
    { authorName: null, body: account.values.message, createdAt: expect.any(String) },
  ]);
});

it("lists the profile photo and the request photo", () => {
  expect(dataExport.photos.map((photo) => photo.requestId)).toEqual([null, account.requestId]);
});

it("lists staff reads", () => {
  expect(dataExport.accessLog).toContainEqual(
    expect.objectContaining({ staffName: "Clarisse Mballa", resource: "questionnaire_results" }),
  );
});
