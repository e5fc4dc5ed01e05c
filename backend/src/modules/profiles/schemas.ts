import { z } from "zod";
import type { ProfileRow } from "../../db/tables/profiles.ts";
import {
  categorySchema,
  educationLevelSchema,
  genderSchema,
  opportunityTypeSchema,
  regionSchema,
} from "../../domain/enums.ts";
import { LIMITS } from "../../domain/limits.ts";
import { createTextSchema } from "../../domain/text.ts";
import { timestampSchema, uuidSchema } from "../../http/schemas.ts";
import { sectorListSchema, skillListSchema } from "../catalog/schemas.ts";

/** Bounds a list of enum values before its duplicates are removed. */
const MAX_PREFERENCE_LIST_LENGTH = 20;

export const profileSchema = z
  .object({
    userId: uuidSchema,
    fullName: z.string(),
    category: categorySchema,
    gender: genderSchema.or(z.null()),
    birthYear: z.int(),
    guardianConsent: z.boolean(),
    region: regionSchema,
    town: z.string().nullable(),
    photoId: uuidSchema.nullable(),
    educationLevel: educationLevelSchema.or(z.null()),
    experienceYears: z.int().nullable(),
    sectors: z.array(z.string()),
    skills: z.array(z.string()),
    preferredTypes: z.array(opportunityTypeSchema),
    preferredRegions: z.array(regionSchema),
    updatedAt: timestampSchema,
  })
  .meta({ id: "Profile" });
export type Profile = z.infer<typeof profileSchema>;

function createPreferenceListSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Value[]> {
  return z
    .array(valueSchema)
    .max(MAX_PREFERENCE_LIST_LENGTH)
    .transform((values) => [...new Set(values)]);
}

/** The fields that the first save must hold. The upper bound of `birthYear` depends on the clock: see `ageRules.ts`. */
export const requiredFieldsSchema = z.object({
  fullName: createTextSchema(LIMITS.fullName),
  category: categorySchema,
  birthYear: z.int().min(LIMITS.minBirthYear),
  region: regionSchema,
});

export const updateProfileBodySchema = requiredFieldsSchema
  .extend({
    gender: genderSchema.or(z.null()),
    guardianConsent: z.boolean(),
    town: createTextSchema(LIMITS.town)
      .nullable()
      .transform((town) => (town === "" ? null : town)),
    educationLevel: educationLevelSchema.or(z.null()),
    experienceYears: z
      .int()
      .min(LIMITS.experienceYears.min)
      .max(LIMITS.experienceYears.max)
      .nullable(),
    sectors: sectorListSchema,
    skills: skillListSchema,
    preferredTypes: createPreferenceListSchema(opportunityTypeSchema),
    preferredRegions: createPreferenceListSchema(regionSchema),
  })
  .partial()
  .meta({ id: "UpdateProfileBody" });
export type UpdateProfileBody = z.infer<typeof updateProfileBodySchema>;

export function presentProfile(profile: ProfileRow, photoId: string | null): Profile {
  const { guardianConsentAt, ...fields } = profile;
  return { ...fields, guardianConsent: guardianConsentAt !== null, photoId };
}
