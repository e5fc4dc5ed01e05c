import type { ProfileRow } from "../../db/tables/profiles.ts";

/** A profile is empty until it holds something from step 2 or step 3. */
export function isProfileEmpty(profile: ProfileRow): boolean {
  const lists = [profile.sectors, profile.skills, profile.preferredTypes, profile.preferredRegions];
  return (
    profile.educationLevel === null &&
    profile.experienceYears === null &&
    lists.every((list) => list.length === 0)
  );
}
