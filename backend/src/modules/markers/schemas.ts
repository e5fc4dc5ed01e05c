import { z } from "zod";
import { opportunityTypeSchema, regionSchema } from "../../domain/enums.ts";
import { uuidSchema } from "../../http/schemas.ts";

const markerSchema = z
  .object({
    id: uuidSchema,
    type: opportunityTypeSchema,
    region: regionSchema,
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: "OpportunityMarker" });
export type OpportunityMarker = z.infer<typeof markerSchema>;

export const markerListSchema = z
  .object({ items: z.array(markerSchema) })
  .meta({ id: "OpportunityMarkerList" });
