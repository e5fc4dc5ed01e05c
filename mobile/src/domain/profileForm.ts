import { z } from "zod";
import { ENUM_VALUES, LIMITS } from "../api/constants";
import { getToday } from "./deadline";
import { hasValidLength } from "./text";

const categorySchema = z.enum(ENUM_VALUES.Category);
const regionSchema = z.enum(ENUM_VALUES.Region);

/** The shape of the form's values and of its stored drafts, complete or not. */
export const profileValuesSchema = z.object({
  fullName: z.string(),
  category: categorySchema.nullable(),
  region: regionSchema.nullable(),
  birthYear: z.number().nullable(),
  guardianConsent: z.boolean(),
  town: z.string().nullable(),
  gender: z.enum(ENUM_VALUES.Gender).nullable(),
  educationLevel: z.enum(ENUM_VALUES.EducationLevel).nullable(),
  experienceYears: z.number().nullable(),
  sectors: z.array(z.string()),
  skills: z.array(z.string()),
  preferredTypes: z.array(z.enum(ENUM_VALUES.OpportunityType)),
  preferredRegions: z.array(regionSchema),
});
export type ProfileValues = z.infer<typeof profileValuesSchema>;
export type ProfileFieldName = keyof ProfileValues;

export const EMPTY_PROFILE_VALUES: ProfileValues = {
  fullName: "",
  category: null,
  region: null,
  birthYear: null,
  guardianConsent: false,
  town: null,
  gender: null,
  educationLevel: null,
  experienceYears: null,
  sectors: [],
  skills: [],
  preferredTypes: [],
  preferredRegions: [],
};

export function getCurrentYear(): number {
  return Number(getToday().slice(0, 4));
}

export function needsGuardianConsent(birthYear: number | null): boolean {
  return birthYear !== null && getCurrentYear() - birthYear <= LIMITS.guardianConsentMaxAge;
}

/** The rules that every saved profile meets. */
export const validProfileSchema = profileValuesSchema.extend({
  fullName: z
    .string()
    .trim()
    .refine((name) => hasValidLength(name, LIMITS.fullName)),
  category: categorySchema.nullable().pipe(categorySchema),
  region: regionSchema.nullable().pipe(regionSchema),
  birthYear: z.number().nullable().pipe(z.number()),
  town: z
    .string()
    .trim()
    .refine((town) => hasValidLength(town, LIMITS.town))
    .nullable(),
});
export type ValidProfileValues = z.infer<typeof validProfileSchema>;

/** Adds the rule that depends on today's date. */
export const identityStepSchema = validProfileSchema.refine(
  ({ birthYear, guardianConsent }) => guardianConsent || !needsGuardianConsent(birthYear),
  // `when` runs the check even if another field is invalid, so that all errors show together.
  { path: ["guardianConsent"], when: () => true },
);
