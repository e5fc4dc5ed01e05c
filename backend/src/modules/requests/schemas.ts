import { z } from "zod";
import {
  categorySchema,
  contactChannelSchema,
  educationLevelSchema,
  genderSchema,
  languageSchema,
  regionSchema,
  REQUEST_STATES,
  requestStateSchema,
  themeSchema,
} from "../../domain/enums.ts";
import { phoneNumberSchema } from "../../domain/identifier.ts";
import { LIMITS } from "../../domain/limits.ts";
import { createTextSchema } from "../../domain/text.ts";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { timestampSchema, uuidSchema } from "../../http/schemas.ts";
import { photoSchema } from "../photos/schemas.ts";
import { questionnaireResultSchema } from "../questionnaires/schemas.ts";

export const requestMessageSchema = z
  .object({
    id: uuidSchema,
    requestId: uuidSchema,
    authorId: uuidSchema,
    authorName: z.string().nullable().describe("Null when the author is the beneficiary."),
    body: z.string(),
    internal: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: "RequestMessage" });
export type RequestMessage = z.infer<typeof requestMessageSchema>;

export const requestMessagePageSchema = createPageSchema(
  requestMessageSchema,
  "RequestMessagePage",
);

export const requestEventSchema = z
  .object({
    id: uuidSchema,
    requestId: uuidSchema,
    fromState: requestStateSchema.or(z.null()),
    toState: requestStateSchema,
    actorId: uuidSchema.nullable(),
    at: timestampSchema,
  })
  .meta({ id: "RequestEvent" });

const requestActionSchema = z
  .enum(["reply", "record_call", "add_note", "edit_photos", "assign", "resolve", "cancel", "close"])
  .meta({ id: "RequestAction" });
export type RequestAction = z.infer<typeof requestActionSchema>;

const beneficiarySummaryShape = {
  id: uuidSchema,
  language: languageSchema,
  fullName: z
    .string()
    .nullable()
    .describe("Null, like the other profile fields, without a profile."),
  region: regionSchema.or(z.null()),
  town: z.string().nullable(),
};

const beneficiarySummarySchema = z
  .object(beneficiarySummaryShape)
  .meta({ id: "RequestBeneficiarySummary" });

const beneficiarySchema = z
  .object({
    ...beneficiarySummaryShape,
    category: categorySchema.or(z.null()),
    gender: genderSchema.or(z.null()),
    birthYear: z.int().nullable(),
    educationLevel: educationLevelSchema.or(z.null()),
    experienceYears: z.int().nullable(),
    sectors: z.array(z.string()),
    skills: z.array(z.string()),
    photoId: uuidSchema.nullable(),
  })
  .meta({ id: "RequestBeneficiary" });
export type RequestBeneficiary = z.infer<typeof beneficiarySchema>;

const requestShape = {
  id: uuidSchema,
  theme: themeSchema,
  description: z.string(),
  contactChannel: contactChannelSchema,
  state: requestStateSchema,
  advisorId: uuidSchema.nullable(),
  advisorName: z.string().nullable(),
  lastMessage: requestMessageSchema.or(z.null()).describe("Never an internal note."),
  unreadCount: z.int(),
  waitingSince: timestampSchema.nullable().describe("Null when no reply is due."),
  allowedActions: z.array(requestActionSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

const BENEFICIARY_DESCRIPTION = "For staff only; null once the account is erased.";

const requestSummarySchema = z
  .object({
    ...requestShape,
    beneficiary: beneficiarySummarySchema.or(z.null()).describe(BENEFICIARY_DESCRIPTION),
  })
  .meta({ id: "RequestSummary" });
export type RequestSummary = z.infer<typeof requestSummarySchema>;

export const requestPageSchema = createPageSchema(requestSummarySchema, "RequestPage");

export const requestDetailSchema = z
  .object({
    ...requestShape,
    beneficiary: beneficiarySchema.or(z.null()).describe(BENEFICIARY_DESCRIPTION),
    contactPhone: z.string().nullable(),
    notifyOnReply: z.boolean(),
    events: z.array(requestEventSchema),
    photos: z.array(photoSchema),
    questionnaireResults: z
      .array(questionnaireResultSchema)
      .nullable()
      .describe("The latest result of each kind; null for everyone but the assigned advisor."),
  })
  .meta({ id: "RequestDetail" });
export type RequestDetail = z.infer<typeof requestDetailSchema>;

export const requestCountsSchema = z
  .object({
    byState: z
      .object({
        open: z.int(),
        submitted: z.int(),
        assigned: z.int(),
        in_progress: z.int(),
        resolved: z.int(),
      })
      .describe("Terminal states are not counted: their number grows without bound."),
    waitingCount: z.int().describe("Requests in which a reply is due."),
    unassignedCount: z
      .int()
      .describe(
        "Open requests without an active advisor: all for a coordinator, those in their themes for an advisor, 0 for a beneficiary. Ignores `theme`.",
      ),
  })
  .meta({ id: "RequestCounts" });
export type RequestCounts = z.infer<typeof requestCountsSchema>;

export const requestCountsQuerySchema = z.object({ theme: themeSchema.optional() });

const stateFilterSchema = z.enum(["open", ...REQUEST_STATES]).meta({ id: "RequestStateFilter" });

export const requestListQuerySchema = pageQuerySchema.extend({
  state: stateFilterSchema.optional(),
  theme: themeSchema.optional(),
});
export type RequestListQuery = z.infer<typeof requestListQuerySchema>;

export const createRequestBodySchema = z
  .object({
    id: uuidSchema,
    theme: themeSchema,
    description: createTextSchema(LIMITS.requestDescription),
    contactChannel: contactChannelSchema,
    contactPhone: phoneNumberSchema.optional(),
    notifyOnReply: z.boolean().default(false),
  })
  .meta({ id: "CreateRequestBody" });
export type CreateRequestBody = z.infer<typeof createRequestBodySchema>;

export const createMessageBodySchema = z
  .object({
    id: uuidSchema,
    body: createTextSchema(LIMITS.messageBody),
    internal: z.boolean().default(false),
  })
  .meta({ id: "CreateMessageBody" });
export type CreateMessageBody = z.infer<typeof createMessageBodySchema>;

export const recordCallBodySchema = z.object({ id: uuidSchema }).meta({ id: "RecordCallBody" });

export const changeStateBodySchema = z
  .object({
    id: uuidSchema
      .optional()
      .describe("A client-generated event id. With it, a replay never repeats the change."),
    state: requestStateSchema,
  })
  .meta({ id: "ChangeRequestStateBody" });
export type ChangeStateBody = z.infer<typeof changeStateBodySchema>;

export const assignRequestBodySchema = z
  .object({ advisorId: uuidSchema })
  .meta({ id: "AssignRequestBody" });

export const readMarkerBodySchema = z
  .object({
    messageId: uuidSchema
      .optional()
      .describe("The newest message read; omitted when the thread has none."),
  })
  .meta({ id: "ReadMarkerBody" });
