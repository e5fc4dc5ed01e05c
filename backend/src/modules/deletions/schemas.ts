import { z } from "zod";
import { timestampSchema, uuidSchema } from "../../http/schemas.ts";

export const userIdParamsSchema = z.object({ userId: uuidSchema });

const pendingDeletionSchema = z
  .object({
    userId: uuidSchema,
    fullName: z.string().nullable().describe("Null for an account without a profile."),
    identifier: z.string(),
    openRequestCount: z.int(),
    requestedAt: timestampSchema,
    deadline: z.iso.date(),
    remainingDayCount: z.int().describe("0 on the day of `deadline`, negative when overdue."),
  })
  .meta({ id: "PendingDeletion" });
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;

export const pendingDeletionPageSchema = z
  .object({
    items: z.array(pendingDeletionSchema),
    nextCursor: z.string().nullable(),
    totalCount: z.int(),
  })
  .meta({ id: "PendingDeletionPage" });
export type PendingDeletionPage = z.infer<typeof pendingDeletionPageSchema>;

export const sortKeySchema = z.object({
  requestedAt: z.iso.datetime().transform((timestamp) => new Date(timestamp)),
  userId: uuidSchema,
});
export type SortKey = z.infer<typeof sortKeySchema>;
