import { z } from "zod";
import {
  educationLevelSchema,
  opportunityStatusSchema,
  opportunityTypeSchema,
  regionSchema,
} from "../../domain/enums.ts";
import { emailAddressSchema, phoneNumberSchema } from "../../domain/identifier.ts";
import { LIMITS } from "../../domain/limits.ts";
import { createTextSchema } from "../../domain/text.ts";
import { pageQuerySchema } from "../../http/pagination.ts";
import { timestampSchema, uuidSchema } from "../../http/schemas.ts";
import { sectorListSchema, skillListSchema } from "../catalog/schemas.ts";
import { opportunityDetailShape } from "../opportunities/schemas.ts";

const titleSchema = createTextSchema(LIMITS.opportunityTitle).default("");
const descriptionSchema = createTextSchema(LIMITS.opportunityDescription).default("");
const requirementsSchema = createTextSchema(LIMITS.opportunityRequirements).default("");
const howToApplySchema = createTextSchema(LIMITS.opportunityHowToApply).default("");
const deadlineSchema = z.iso
  .date()
  .refine((date) => date.startsWith("2"), "must be in the years 2000 to 2999");

const opportunityFieldsSchema = z.object({
  type: opportunityTypeSchema,
  titleFr: titleSchema,
  titleEn: titleSchema,
  descriptionFr: descriptionSchema,
  descriptionEn: descriptionSchema,
  requirementsFr: requirementsSchema,
  requirementsEn: requirementsSchema,
  howToApplyFr: howToApplySchema,
  howToApplyEn: howToApplySchema,
  organiser: createTextSchema(LIMITS.opportunityOrganiser).default(""),
  sectors: sectorListSchema.default([]),
  skills: skillListSchema.default([]),
  minEducation: educationLevelSchema.or(z.null()).default(null),
  region: regionSchema.or(z.null()).default(null),
  town: createTextSchema(LIMITS.town).default(""),
  address: createTextSchema(LIMITS.opportunityAddress).default(""),
  lat: z.number().min(-90).max(90).nullable().default(null),
  lng: z.number().min(-180).max(180).nullable().default(null),
  deadline: deadlineSchema.nullable().default(null),
  contactPhone: phoneNumberSchema.nullable().default(null),
  contactEmail: emailAddressSchema.nullable().default(null),
  contactUrl: createTextSchema(LIMITS.contactUrl).pipe(z.httpUrl()).nullable().default(null),
});
export type OpportunityFields = z.infer<typeof opportunityFieldsSchema>;

export const createOpportunityBodySchema = opportunityFieldsSchema
  .extend({ id: uuidSchema.optional().describe("Makes the call idempotent.") })
  .meta({ id: "CreateOpportunityBody" });
export type CreateOpportunityBody = z.infer<typeof createOpportunityBodySchema>;

export const updateOpportunityBodySchema = opportunityFieldsSchema
  .extend({
    version: z
      .int()
      .optional()
      .describe("The version that the edit started from; enables the conflict check."),
  })
  .meta({ id: "UpdateOpportunityBody" });
export type UpdateOpportunityBody = z.infer<typeof updateOpportunityBodySchema>;

const summaryShape = {
  id: uuidSchema,
  type: opportunityTypeSchema,
  titleFr: z.string(),
  titleEn: z.string(),
  organiser: z.string(),
  region: regionSchema.or(z.null()),
  town: z.string(),
  deadline: z.iso.date().nullable(),
  status: opportunityStatusSchema,
  createdAt: timestampSchema,
};

export const managedOpportunitySchema = z
  .object({
    ...summaryShape,
    ...opportunityDetailShape,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    version: z.int(),
    createdBy: uuidSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: "ManagedOpportunity" });
export type ManagedOpportunity = z.infer<typeof managedOpportunitySchema>;

export const managedOpportunitySummarySchema = z
  .object({ ...summaryShape, favouriteCount: z.int(), applicationCount: z.int() })
  .meta({ id: "ManagedOpportunitySummary" });
export type ManagedOpportunitySummary = z.infer<typeof managedOpportunitySummarySchema>;

export const listQuerySchema = pageQuerySchema.extend({
  status: opportunityStatusSchema.optional(),
  query: createTextSchema(LIMITS.searchQuery).default(""),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

export const sortKeySchema = z.object({
  createdAt: z.iso.datetime().transform((text) => new Date(text)),
  id: uuidSchema,
});
export type SortKey = z.infer<typeof sortKeySchema>;
