import type { AppContext } from "../../context.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { isProfileEmpty } from "../profiles/isProfileEmpty.ts";
import { findProfile } from "../profiles/repository.ts";
import { createScoringProfile, type ScoringProfile } from "./matchScore.ts";

/** Returns null when no score may be computed: personalisation is off, or the profile is empty. */
export async function loadScoringProfile(
  { database }: AppContext,
  user: UserRow,
): Promise<ScoringProfile | null> {
  if (!user.personalisationEnabled) return null;
  const profile = await findProfile(database, user.id);
  return profile && !isProfileEmpty(profile) ? createScoringProfile(profile) : null;
}
