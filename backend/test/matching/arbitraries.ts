import fc from "fast-check";
import { buildOpportunity } from "../../dev/factories.ts";
import { EDUCATION_LEVELS, OPPORTUNITY_TYPES, REGIONS } from "../../src/domain/enums.ts";

export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };

// The value pools are small, so that shared skills and ties are frequent.
export const SKILLS = ["welding", "driving", "masonry", "sales", "cooking", "tiling", "baking"];
const SECTORS = ["trade", "construction", "transport"];

const regionArbitrary = fc.constantFrom(...REGIONS);
const educationArbitrary = fc.option(fc.constantFrom(...EDUCATION_LEVELS));

export const profileArbitrary = fc.record({
  region: regionArbitrary,
  educationLevel: educationArbitrary,
  sectors: fc.subarray(SECTORS),
  skills: fc.shuffledSubarray(SKILLS),
  preferredTypes: fc.subarray([...OPPORTUNITY_TYPES]),
  preferredRegions: fc.subarray([...REGIONS]),
});

export const opportunityArbitrary = fc
  .record({
    id: fc.uuid(),
    type: fc.constantFrom(...OPPORTUNITY_TYPES),
    region: regionArbitrary,
    minEducation: educationArbitrary,
    sectors: fc.subarray(SECTORS),
    skills: fc.shuffledSubarray(SKILLS),
    deadline: fc.constantFrom(null, "2030-01-05", "2030-02-01"),
    createdAt: fc.constantFrom(new Date("2027-01-01"), new Date("2027-01-02")),
  })
  .map((fields) => buildOpportunity(fields.createdAt, fields));

/** The specification's formula, written without any of the production code. */
export function computeExpectedScore(profile, opportunity) {
  const sharedSkills = opportunity.skills.filter((skill) => profile.skills.includes(skill));
  const acceptedLevels = opportunity.minEducation
    ? EDUCATION_LEVELS.slice(EDUCATION_LEVELS.indexOf(opportunity.minEducation))
    : [];
  let score = (30 * sharedSkills.length) / Math.max(1, opportunity.skills.length);
  if (profile.preferredTypes.includes(opportunity.type)) score += 30;
  if ([profile.region, ...profile.preferredRegions].includes(opportunity.region)) score += 25;
  if (opportunity.sectors.some((sector) => profile.sectors.includes(sector))) score += 10;
  if (acceptedLevels.includes(profile.educationLevel)) score += 5;
  return Math.round(score);
}
