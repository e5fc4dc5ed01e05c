import { z } from "zod";
import { contactChannelSchema, requestStateSchema, themeSchema } from "../../domain/enums.ts";
import { timestampSchema, uuidSchema } from "../../http/schemas.ts";
import { accessedResourceSchema } from "../accessLog/schemas.ts";
import { applicationSchema } from "../applications/schemas.ts";
import { photoSchema } from "../photos/schemas.ts";
import { profileSchema } from "../profiles/schemas.ts";
import { questionnaireResultSchema } from "../questionnaires/schemas.ts";
import { requestEventSchema, requestMessageSchema } from "../requests/schemas.ts";
import { userSchema } from "../users/schemas.ts";

const opportunitySchema = z.object({
  id: uuidSchema,
  titleFr: z.string(),
  titleEn: z.string(),
  organiser: z.string(),
});

const requestSchema = z.object({
  id: uuidSchema,
  theme: themeSchema,
  state: requestStateSchema,
  description: z.string(),
  contactChannel: contactChannelSchema,
  contactPhone: z.string().nullable(),
  notifyOnReply: z.boolean(),
  advisorName: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  events: z.array(requestEventSchema.pick({ fromState: true, toState: true, at: true })),
  messages: z.array(requestMessageSchema.pick({ authorName: true, body: true, createdAt: true })),
});

/** Also the list of exported fields: parsing drops every other column, such as storage keys and sequences. */
export const dataExportSchema = z
  .object({
    exportedAt: timestampSchema,
    controller: z.object({ agencyName: z.string(), privacyContact: z.string() }),
    account: userSchema.omit({ staffName: true, staffThemes: true }).extend({
      consentVersion: z.string().nullable(),
      lastNotifiedAt: timestampSchema.nullable(),
    }),
    sessions: z.array(z.object({ expiresAt: timestampSchema })),
    profile: profileSchema
      .omit({ userId: true, guardianConsent: true, photoId: true })
      .extend({ guardianConsentAt: timestampSchema.nullable() })
      .or(z.null()),
    favourites: z.array(z.object({ opportunity: opportunitySchema, createdAt: timestampSchema })),
    applications: z.array(
      applicationSchema.omit({ id: true }).extend({ opportunity: opportunitySchema }),
    ),
    questionnaireResults: z.array(
      questionnaireResultSchema
        .pick({ kind: true, score: true, band: true, takenAt: true })
        .extend({ answers: z.array(z.int()) }),
    ),
    requests: z.array(requestSchema),
    photos: z.array(
      z.object({
        ...photoSchema.shape,
        requestId: uuidSchema.nullable(),
        createdAt: timestampSchema,
      }),
    ),
    accessLog: z.array(
      z.object({
        staffName: z.string().nullable(),
        resource: accessedResourceSchema,
        requestId: uuidSchema.nullable(),
        at: timestampSchema,
      }),
    ),
  })
  .meta({ id: "DataExport" });
export type DataExport = z.infer<typeof dataExportSchema>;
