import { z } from "zod";

/** What a photo is attached to. `draft` is the new request form. */
const photoTargetSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("draft") }),
  z.object({ kind: z.literal("request"), requestId: z.string() }),
  z.object({ kind: z.literal("profile") }),
]);
export type PhotoTarget = z.infer<typeof photoTargetSchema>;

export const pickOptionsSchema = z.object({
  target: photoTargetSchema,
  maxCount: z.number(),
  /** Set for a retake. The old photo is removed only once the new one is stored. */
  replacedPhotoId: z.string().optional(),
});
export type PickOptions = z.infer<typeof pickOptionsSchema>;
