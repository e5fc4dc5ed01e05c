import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { buildProfile } from "../../dev/factories.ts";
import { isProfileEmpty } from "../../src/modules/profiles/isProfileEmpty.ts";

it("counts a profile with step 1 alone as empty", () => {
  expect(isProfileEmpty(buildProfile(new Date(), randomUUID(), { gender: "female" }))).toBe(true);
});

it.each([
  { educationLevel: "none" },
  { experienceYears: 0 },
  { sectors: ["construction"] },
  { skills: ["welding"] },
  { preferredTypes: ["job"] },
  { preferredRegions: ["centre"] },
])("does not count a profile with %j as empty", (fields) => {
  expect(isProfileEmpty(buildProfile(new Date(), randomUUID(), fields))).toBe(false);
});
