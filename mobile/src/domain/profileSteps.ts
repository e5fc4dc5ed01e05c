import type { ProfileFieldName, ProfileValues } from "./profileForm";

export const PROFILE_STEPS = [1, 2, 3] as const;
export type ProfileStep = (typeof PROFILE_STEPS)[number];

/** The key of each step's strings. */
export const STEP_NAMES = { 1: "identity", 2: "background", 3: "skills" } as const;

export const STEP_FIELDS: Record<ProfileStep, ProfileFieldName[]> = {
  1: ["fullName", "category", "region", "birthYear", "guardianConsent", "town", "gender"],
  2: ["educationLevel", "experienceYears", "sectors"],
  3: ["skills", "preferredTypes", "preferredRegions"],
};

const RECOMMENDED_FIELDS = [
  "educationLevel",
  "experienceYears",
  "sectors",
  "skills",
  "preferredTypes",
] as const;
type RecommendedFieldName = (typeof RECOMMENDED_FIELDS)[number];

function isValueEmpty(value: unknown): boolean {
  return Array.isArray(value) ? value.length === 0 : value === null;
}

function isFieldMissing(profile: ProfileValues, name: RecommendedFieldName): boolean {
  // A user without work experience has no past sector.
  if (name === "sectors" && profile.experienceYears === 0) return false;
  return isValueEmpty(profile[name]);
}

/** Returns the fields that `step` still needs in order to count as complete. */
export function listMissingFields(
  profile: ProfileValues,
  step: ProfileStep,
): RecommendedFieldName[] {
  return RECOMMENDED_FIELDS.filter(
    (name) => STEP_FIELDS[step].includes(name) && isFieldMissing(profile, name),
  );
}

export function findIncompleteStep(profile: ProfileValues | null): ProfileStep | undefined {
  return PROFILE_STEPS.find(
    (step) => profile === null || listMissingFields(profile, step).length > 0,
  );
}

/** True until a field of step 2 or 3 has a value. The server ranks nothing for an empty profile. */
export function isProfileEmpty(profile: ProfileValues | null): boolean {
  return (
    profile === null ||
    [...STEP_FIELDS[2], ...STEP_FIELDS[3]].every((name) => isValueEmpty(profile[name]))
  );
}

export function hasFieldOfStep(changes: Partial<ProfileValues>, step: ProfileStep): boolean {
  return STEP_FIELDS[step].some((name) => name in changes);
}

/** Returns the fields of `step` whose value differs from `baseline`. */
export function pickChangedFields<Values extends ProfileValues>(
  step: ProfileStep,
  values: Values,
  baseline: ProfileValues,
): Partial<Values> {
  const changedNames = STEP_FIELDS[step].filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(baseline[name]),
  );
  return Object.fromEntries(changedNames.map((name) => [name, values[name]])) as Partial<Values>;
}
