import { z } from "zod";
import { applicationStatusSchema } from "../../domain/enums.ts";
import { LIMITS } from "../../domain/limits.ts";
import { createTextSchema } from "../../domain/text.ts";
import { occurredAtSchema, timestampSchema, uuidSchema } from "../../http/schemas.ts";
import { opportunityCardSchema } from "../opportunities/cards.ts";

export const opportunityIdParamsSchema = z.object({ opportunityId: uuidSchema });

const historyEntrySchema = z
  .object({ status: applicationStatusSchema, at: timestampSchema })
  .meta({ id: "ApplicationHistoryEntry" });

export const applicationSchema = z
  .object({
    id: uuidSchema,
    opportunity: opportunityCardSchema,
    status: applicationStatusSchema,
    note: z.string().nullable(),
    interviewAt: timestampSchema.nullable(),
    interviewLocation: z.string().nullable(),
    reminderEnabled: z.boolean(),
    history: z.array(historyEntrySchema).meta({ description: "Oldest first." }),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: "Application" });
export type Application = z.infer<typeof applicationSchema>;

export const applicationListSchema = z
  .object({ items: z.array(applicationSchema) })
  .meta({ id: "ApplicationList" });

export const createApplicationBodySchema = z
  .object({ opportunityId: uuidSchema, occurredAt: occurredAtSchema })
  .meta({ id: "CreateApplicationBody" });
export type CreateApplicationBody = z.infer<typeof createApplicationBodySchema>;

/** ISO 8601 allows years that a DATETIME column cannot store. */
const interviewAtSchema = z.iso
  .datetime({ offset: true })
  .refine((timestamp) => timestamp.startsWith("20"), "must have a year from 2000 to 2099");

export const updateApplicationBodySchema = z
  .object({
    status: applicationStatusSchema.optional(),
    note: createTextSchema(LIMITS.applicationNote).nullish(),
    interviewAt: interviewAtSchema.nullish(),
    interviewLocation: createTextSchema(LIMITS.interviewLocation).nullish(),
    reminderEnabled: z.boolean().optional(),
    occurredAt: occurredAtSchema,
  })
  .meta({ id: "UpdateApplicationBody" });
export type UpdateApplicationBody = z.infer<typeof updateApplicationBodySchema>;
