import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { buildOpportunity, buildProfile } from "../../dev/factories.ts";
import {
  createScoringOpportunity,
  createScoringProfile,
  explainMatch,
} from "../../src/modules/matching/matchScore.ts";
import {
  computeExpectedScore,
  opportunityArbitrary,
  profileArbitrary,
  PROPERTY_OPTIONS,
  SKILLS,
} from "./arbitraries.ts";

/** Without fields, the profile and the opportunity have nothing in common. */
function computeMatch(profileFields, opportunityFields) {
  const now = new Date();
  return explainMatch(
    createScoringProfile(buildProfile(now, "user", { region: "north", ...profileFields })),
    createScoringOpportunity(buildOpportunity(now, opportunityFields)),
  );
}

function assertForAllPairs(assertion) {
  fc.assert(fc.property(profileArbitrary, opportunityArbitrary, assertion), PROPERTY_OPTIONS);
}

describe("match score", () => {
  it.each([
    [0, "nothing in common", {}, {}],
    [30, "a preferred type", { preferredTypes: ["job"] }, { type: "job" }],
    [25, "the home region", { region: "west" }, { region: "west" }],
    [25, "a preferred region", { preferredRegions: ["west"] }, { region: "west" }],
    [
      25,
      "a home region that is also preferred",
      { region: "west", preferredRegions: ["west"] },
      { region: "west" },
    ],
    [30, "all skills", { skills: ["welding", "sales"] }, { skills: ["welding"] }],
    [
      8,
      "one skill of four, rounded up from 7.5",
      { skills: ["welding"] },
      { skills: SKILLS.slice(0, 4) },
    ],
    [0, "an opportunity without skills", { skills: ["welding"] }, { skills: [] }],
    [
      30,
      "a custom skill in another case and without accents",
      { skills: ["Élevage d’escargots"] },
      { skills: ["elevage d'ESCARGOTS"] },
    ],
    [10, "two shared sectors", { sectors: ["trade", "health"] }, { sectors: ["trade", "health"] }],
    [
      5,
      "exactly the minimum education",
      { educationLevel: "secondary" },
      { minEducation: "secondary" },
    ],
    [
      0,
      "education below the minimum",
      { educationLevel: "secondary" },
      { minEducation: "vocational" },
    ],
    [
      0,
      "education without a stated minimum",
      { educationLevel: "master_plus" },
      { minEducation: null },
    ],
    [0, "a minimum without a profile level", { educationLevel: null }, { minEducation: "none" }],
  ])("is %i for %s", (expectedScore, _description, profileFields, opportunityFields) => {
    expect(computeMatch(profileFields, opportunityFields).score).toBe(expectedScore);
  });

  it("equals the specification's formula", () => {
    assertForAllPairs((profile, opportunity) => {
      expect(computeMatch(profile, opportunity).score).toBe(
        computeExpectedScore(profile, opportunity),
      );
    });
  });

  it("is the sum of the displayed points", () => {
    assertForAllPairs((profile, opportunity) => {
      const { score, points } = computeMatch(profile, opportunity);
      expect(Object.values(points).reduce((sum, value) => sum + value)).toBe(score);
    });
  });

  it("gives no factor more than its maximum", () => {
    assertForAllPairs((profile, opportunity) => {
      const { points, maxPoints } = computeMatch(profile, opportunity);
      for (const factor of Object.keys(points))
        expect(points[factor]).toBeLessThanOrEqual(maxPoints[factor]);
    });
  });

  it("never decreases when the profile gains a skill", () => {
    assertForAllPairs((profile, opportunity) => {
      const extendedProfile = { ...profile, skills: [...profile.skills, "welding"] };
      expect(computeMatch(extendedProfile, opportunity).score).toBeGreaterThanOrEqual(
        computeMatch(profile, opportunity).score,
      );
    });
  });
});
