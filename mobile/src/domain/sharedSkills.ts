import type { Schemas } from "../api/types";

/** Returns the skills of the opportunity that are also in the profile. */
export function getSharedSkills({
  match,
  skills,
  missingSkills,
}: Schemas["OpportunityDetail"]): string[] {
  if (!match) return [];
  return skills.filter((skill) => !missingSkills.some((missing) => missing.skill === skill));
}
