import { z } from "zod";
import { regionSchema } from "../../domain/enums.ts";
import { LIMITS } from "../../domain/limits.ts";
import { createTextSchema } from "../../domain/text.ts";

export const localitySchema = z
  .object({
    town: z.string(),
    neighbourhood: z.string().nullable(),
    region: regionSchema,
    lat: z.number(),
    lng: z.number(),
    isApproximate: z.boolean().meta({ description: "True when `lat` and `lng` have no source." }),
  })
  .meta({ id: "Locality" });
export type Locality = z.infer<typeof localitySchema>;

export const geocodeQuerySchema = z.object({ query: createTextSchema(LIMITS.opportunityAddress) });

export const geocodeResultSchema = z
  .object({
    isCertain: z
      .boolean()
      .meta({ description: "True when `items` has one element that needs no confirmation." }),
    items: z.array(localitySchema),
  })
  .meta({ id: "GeocodeResult" });
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

export const townListSchema = z
  .object({
    items: z.array(z.object({ town: z.string(), region: regionSchema }).meta({ id: "Town" })),
  })
  .meta({ id: "TownList" });

export const coordinatesQuerySchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lng: z.coerce.number().min(-180).max(180),
});

export const regionListSchema = z
  .object({ items: z.array(regionSchema) })
  .meta({ id: "RegionList" });
