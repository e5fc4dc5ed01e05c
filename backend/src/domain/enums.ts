import { z } from "zod";

export const ROLES = ["beneficiary", "advisor", "coordinator"] as const;
export const roleSchema = z.enum(ROLES).meta({ id: "Role" });
export type Role = z.infer<typeof roleSchema>;

export const LANGUAGES = ["fr", "en"] as const;
export const languageSchema = z.enum(LANGUAGES).meta({ id: "Language" });
export type Language = z.infer<typeof languageSchema>;

export const REGIONS = [
  "adamawa",
  "centre",
  "east",
  "far_north",
  "littoral",
  "north",
  "north_west",
  "south",
  "south_west",
  "west",
] as const;
export const regionSchema = z.enum(REGIONS).meta({ id: "Region" });
export type Region = z.infer<typeof regionSchema>;

export const CATEGORIES = ["returnee", "idp", "diaspora", "expatriate"] as const;
export const categorySchema = z.enum(CATEGORIES).meta({ id: "Category" });

export const GENDERS = ["female", "male", "other"] as const;
export const genderSchema = z.enum(GENDERS).meta({ id: "Gender" });

/** In ascending order: the index of a level is its rank. */
export const EDUCATION_LEVELS = [
  "none",
  "primary",
  "secondary",
  "vocational",
  "bachelor",
  "master_plus",
] as const;
export const educationLevelSchema = z.enum(EDUCATION_LEVELS).meta({ id: "EducationLevel" });
export type EducationLevel = z.infer<typeof educationLevelSchema>;

export const OPPORTUNITY_TYPES = ["job", "internship", "training", "entrepreneurship"] as const;
export const opportunityTypeSchema = z.enum(OPPORTUNITY_TYPES).meta({ id: "OpportunityType" });
export type OpportunityType = z.infer<typeof opportunityTypeSchema>;

export const OPPORTUNITY_STATUSES = ["draft", "open", "closed"] as const;
export const opportunityStatusSchema = z
  .enum(OPPORTUNITY_STATUSES)
  .meta({ id: "OpportunityStatus" });
export type OpportunityStatus = z.infer<typeof opportunityStatusSchema>;

export const APPLICATION_STATUSES = [
  "applied",
  "interview",
  "accepted",
  "rejected",
  "withdrawn",
] as const;
export const applicationStatusSchema = z
  .enum(APPLICATION_STATUSES)
  .meta({ id: "ApplicationStatus" });
export type ApplicationStatus = z.infer<typeof applicationStatusSchema>;

/** The theme of a support request, and the kind of a questionnaire. */
export const THEMES = ["wellbeing", "stability", "soft_skills"] as const;
export const themeSchema = z.enum(THEMES).meta({ id: "Theme" });
export type Theme = z.infer<typeof themeSchema>;

export const SCORE_BANDS = ["low", "medium", "high"] as const;
export const scoreBandSchema = z.enum(SCORE_BANDS).meta({ id: "ScoreBand" });
export type ScoreBand = z.infer<typeof scoreBandSchema>;

export const CONTACT_CHANNELS = ["in_app", "phone", "sms"] as const;
export const contactChannelSchema = z.enum(CONTACT_CHANNELS).meta({ id: "ContactChannel" });

export const REQUEST_STATES = [
  "submitted",
  "assigned",
  "in_progress",
  "resolved",
  "closed",
  "cancelled",
] as const;
export const requestStateSchema = z.enum(REQUEST_STATES).meta({ id: "RequestState" });
export type RequestState = z.infer<typeof requestStateSchema>;

export const enumSchemas = [
  roleSchema,
  languageSchema,
  regionSchema,
  categorySchema,
  genderSchema,
  educationLevelSchema,
  opportunityTypeSchema,
  opportunityStatusSchema,
  applicationStatusSchema,
  themeSchema,
  scoreBandSchema,
  contactChannelSchema,
  requestStateSchema,
];
