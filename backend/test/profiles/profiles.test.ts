import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createProfile } from "../../dev/factories.ts";
import { createPhoto } from "../../dev/photoFactories.ts";
import { getStatusAndCode } from "../support/responses.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

const IDENTITY = {
  fullName: "Aïcha Ngono",
  category: "returnee",
  birthYear: 1996,
  region: "littoral",
};

const server = setUpTestServer();

async function createActorWithProfile(profileOverrides = {}) {
  const actor = await createActor(server);
  await createProfile(server.context, actor.user, profileOverrides);
  return actor;
}

describe("GET /me/profile", () => {
  it("answers 404 before the first save, even when another user has a profile", async () => {
    await createActorWithProfile();
    const { client } = await createActor(server);
    const response = await client.get("/me/profile");
    expect(getStatusAndCode(response)).toEqual([404, "not_found"]);
  });

  it("holds the id of the profile photo", async () => {
    const { client, user } = await createActorWithProfile();
    const { id: photoId } = await createPhoto(server.context, user, null);
    const response = await client.get("/me/profile");
    expect(response.body.photoId).toBe(photoId);
  });
});

describe("PATCH /me/profile", () => {
  it("creates a profile from step 1 alone", async () => {
    const { client } = await createActor(server);
    const response = await client.patch("/me/profile").send(IDENTITY);
    expect(response.body).toMatchObject({
      ...IDENTITY,
      educationLevel: null,
      skills: [],
      photoId: null,
    });
  });

  it("names the step 1 fields that a first save lacks", async () => {
    const { client } = await createActor(server);
    const response = await client
      .patch("/me/profile")
      .send({ fullName: "Aïcha", skills: ["welding"] });
    expect(Object.keys(response.body.fields)).toEqual(["category", "birthYear", "region"]);
  });

  it("stores every field", async () => {
    const { client } = await createActor(server);
    const fields = {
      ...IDENTITY,
      fullName: "😀".repeat(80),
      gender: "female",
      town: "Édéa",
      educationLevel: "vocational",
      experienceYears: 50,
      sectors: ["construction"],
      skills: ["welding", "Pilotage de drone"],
      preferredTypes: ["job", "training"],
      preferredRegions: ["west"],
    };
    await client.patch("/me/profile").send(fields);
    expect((await client.get("/me/profile")).body).toMatchObject(fields);
  });

  it("keeps the fields that the body omits", async () => {
    const { client } = await createActorWithProfile({ skills: ["welding"], town: "Douala" });
    const response = await client.patch("/me/profile").send({ experienceYears: 0 });
    expect(response.body).toMatchObject({
      experienceYears: 0,
      skills: ["welding"],
      town: "Douala",
    });
  });

  it.each([
    ["gender", null, null],
    ["town", "  ", null],
    ["skills", ["Soudure", "welder", "bendskin"], ["welding", "moto_taxi"]],
    ["sectors", ["BTP", "construction"], ["construction"]],
    ["preferredTypes", ["job", "job"], ["job"]],
  ])("stores %s %j as %j", async (name, value, expectedValue) => {
    const { client } = await createActorWithProfile({ gender: "female" });
    await client.patch("/me/profile").send({ [name]: value });
    expect((await client.get("/me/profile")).body[name]).toEqual(expectedValue);
  });

  it("keeps the changes of concurrent saves of different fields", async () => {
    const { client } = await createActorWithProfile();
    const bodies = [
      { skills: ["welding"] },
      { experienceYears: 3 },
      { town: "Kribi" },
      { gender: "male" },
    ];
    await Promise.all(bodies.map((body) => client.patch("/me/profile").send(body)));
    expect((await client.get("/me/profile")).body).toMatchObject(Object.assign({}, ...bodies));
  });

  it("accepts concurrent replays of the first save", async () => {
    const { client } = await createActor(server);
    const responses = await Promise.all(
      [1, 2, 3].map(() => client.patch("/me/profile").send(IDENTITY)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  it("ignores a userId in the body", async () => {
    const { client, user } = await createActorWithProfile();
    const response = await client.patch("/me/profile").send({ userId: randomUUID() });
    expect(response.body.userId).toBe(user.id);
  });

  it.each([
    ["fullName", " A "],
    ["fullName", "x".repeat(81)],
    ["fullName", null],
    ["category", "tourist"],
    ["birthYear", 1939],
    ["birthYear", 1996.5],
    ["birthYear", 1e15],
    ["region", "paris"],
    ["town", "x".repeat(81)],
    ["experienceYears", -1],
    ["experienceYears", 51],
    ["sectors", ["astronomy"]],
    ["skills", "welding"],
    ["preferredRegions", ["paris"]],
  ])("rejects %s %j with validation_failed", async (name, value) => {
    const { client } = await createActorWithProfile();
    const response = await client.patch("/me/profile").send({ [name]: value });
    expect(response.body.code).toBe("validation_failed");
    expect(Object.keys(response.body.fields)).toEqual([expect.stringContaining(name)]);
  });
});

describe("age rules", () => {
  /** It is already 2030 in Douala, and still 2029 in UTC. */
  async function createClientIn2030() {
    server.clock.setTime(new Date("2029-12-31T23:30:00Z"));
    return (await createActor(server)).client;
  }

  it("rejects a user who turns 14 this year", async () => {
    const client = await createClientIn2030();
    const response = await client
      .patch("/me/profile")
      .send({ ...IDENTITY, birthYear: 2016, guardianConsent: true });
    expect(response.body.fields).toEqual({ birthYear: "must be at most 2015" });
  });

  it.each([2015, 2012])("requires guardianConsent for birthYear %i", async (birthYear) => {
    const client = await createClientIn2030();
    const response = await client.patch("/me/profile").send({ ...IDENTITY, birthYear });
    expect(getStatusAndCode(response)).toEqual([422, "consent_required"]);
  });

  it("needs no guardianConsent from a user who turns 19 this year", async () => {
    const client = await createClientIn2030();
    const response = await client.patch("/me/profile").send({ ...IDENTITY, birthYear: 2011 });
    expect(response.status).toBe(200);
  });

  it("keeps a minor's guardianConsent for later saves", async () => {
    const client = await createClientIn2030();
    await client.patch("/me/profile").send({ ...IDENTITY, birthYear: 2015, guardianConsent: true });
    const response = await client.patch("/me/profile").send({ experienceYears: 1 });
    expect(response.body).toMatchObject({ guardianConsent: true, experienceYears: 1 });
  });

  it("requires guardianConsent when an adult's birthYear changes to a minor's", async () => {
    const client = await createClientIn2030();
    await client.patch("/me/profile").send(IDENTITY);
    const response = await client.patch("/me/profile").send({ birthYear: 2014 });
    expect(response.body.code).toBe("consent_required");
  });
});
