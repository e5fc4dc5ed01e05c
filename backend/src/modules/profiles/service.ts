import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/connection.ts";
import type { ProfileRow } from "../../db/tables/profiles.ts";
import { ApiError } from "../../http/errors.ts";
import { parseInput } from "../../http/validation.ts";
import { lockExistingUser } from "../users/lockExistingUser.ts";
import { findProfilePhotoId } from "../photos/repository.ts";
import { assertAgeRules } from "./ageRules.ts";
import { findProfile, upsertProfile } from "./repository.ts";
import {
  presentProfile,
  requiredFieldsSchema,
  type Profile,
  type UpdateProfileBody,
} from "./schemas.ts";

export async function getProfile({ database }: AppContext, userId: string): Promise<Profile> {
  const profile = await findProfile(database, userId);
  if (!profile) throw new ApiError("not_found", "The account has no profile yet.");
  return presentProfile(profile, await findProfilePhotoId(database, userId));
}

/** Throws `validation_failed` when `body` lacks a required field. */
function buildInitialProfile(userId: string, body: UpdateProfileBody, now: Date): ProfileRow {
  return {
    ...parseInput(requiredFieldsSchema, body),
    userId,
    gender: null,
    guardianConsentAt: null,
    town: null,
    educationLevel: null,
    experienceYears: null,
    sectors: [],
    skills: [],
    preferredTypes: [],
    preferredRegions: [],
    updatedAt: now,
  };
}

function applyChanges(profile: ProfileRow, body: UpdateProfileBody, now: Date): ProfileRow {
  const { guardianConsent = profile.guardianConsentAt !== null, ...fields } = body;
  const guardianConsentAt = guardianConsent ? (profile.guardianConsentAt ?? now) : null;
  return { ...profile, ...fields, guardianConsentAt, updatedAt: now };
}

export function updateProfile(
  { database, clock }: AppContext,
  userId: string,
  body: UpdateProfileBody,
): Promise<Profile> {
  return runTransaction(database, async (transaction) => {
    // The lock keeps concurrent saves of different fields from overwriting each other.
    await lockExistingUser(transaction, userId);

    const now = clock.now();
    const storedProfile = await findProfile(transaction, userId);
    const profile = applyChanges(
      storedProfile ?? buildInitialProfile(userId, body, now),
      body,
      now,
    );
    assertAgeRules(profile, now);
    await upsertProfile(transaction, profile);
    return presentProfile(profile, await findProfilePhotoId(transaction, userId));
  });
}
