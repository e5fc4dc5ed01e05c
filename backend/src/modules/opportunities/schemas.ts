import { z } from "zod";
import { educationLevelSchema, opportunityTypeSchema, regionSchema } from "../../domain/enums.ts";
import { LIMITS } from "../../domain/limits.ts";
import { createTextSchema } from "../../domain/text.ts";
import { pageQuerySchema } from "../../http/pagination.ts";
import { createQueryArraySchema } from "../../http/queryArraySchema.ts";
import { uuidSchema } from "../../http/schemas.ts";
import { opportunityCardSchema } from "./cards.ts";

/** Keeps the request line near 4 KB, half of a reverse proxy's usual limit. */
const MAX_ID_COUNT = 100;

export const opportunityIdsSchema = createQueryArraySchema(z.array(uuidSchema).max(MAX_ID_COUNT));

export const searchQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(LIMITS.searchQuery).default(""),
  type: opportunityTypeSchema.optional(),
  region: regionSchema.optional(),
  ids: opportunityIdsSchema.optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const missingSkillSchema = z
  .object({
    skill: z.string(),
    trainings: z.array(
      z.object({
        id: uuidSchema,
        titleFr: z.string(),
        titleEn: z.string(),
        region: regionSchema,
        town: z.string(),
      }),
    ),
  })
  .meta({ id: "MissingSkill" });
export type MissingSkill = z.infer<typeof missingSkillSchema>;

/** The fields that a beneficiary and a coordinator both get in addition to the summary. */
export const opportunityDetailShape = {
  descriptionFr: z.string(),
  descriptionEn: z.string(),
  requirementsFr: z.string(),
  requirementsEn: z.string(),
  howToApplyFr: z.string(),
  howToApplyEn: z.string(),
  sectors: z.array(z.string()),
  skills: z.array(z.string()),
  minEducation: educationLevelSchema.or(z.null()),
  address: z.string(),
  contactPhone: z.string().nullable(),
  contactEmail: z.string().nullable(),
  contactUrl: z.string().nullable(),
};

export const opportunityDetailSchema = z
  .object({
    ...opportunityCardSchema.shape,
    ...opportunityDetailShape,
    lat: z.number(),
    lng: z.number(),
    missingSkills: z
      .array(missingSkillSchema)
      .describe("The skills that the profile lacks. Empty when match is null."),
  })
  .meta({ id: "OpportunityDetail" });
export type OpportunityDetail = z.infer<typeof opportunityDetailSchema>;
