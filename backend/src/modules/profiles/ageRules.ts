import type { ProfileRow } from "../../db/tables/profiles.ts";
import { getDoualaDate } from "../../domain/calendar.ts";
import { LIMITS } from "../../domain/limits.ts";
import { ApiError, createValidationError } from "../../http/errors.ts";

/** Throws `validation_failed` under the minimum age, and `consent_required` for a possible minor without consent. */
export function assertAgeRules(profile: ProfileRow, now: Date): void {
  const currentYear = Number(getDoualaDate(now).slice(0, 4));
  const ageAtYearEnd = currentYear - profile.birthYear;
  if (ageAtYearEnd < LIMITS.minAge) {
    throw createValidationError({ birthYear: `must be at most ${currentYear - LIMITS.minAge}` });
  }
  if (ageAtYearEnd <= LIMITS.guardianConsentMaxAge && profile.guardianConsentAt === null) {
    throw new ApiError(
      "consent_required",
      `guardianConsent must be true when birthYear is ${currentYear - LIMITS.guardianConsentMaxAge} or later.`,
      { fields: { guardianConsent: "must be true" } },
    );
  }
}
