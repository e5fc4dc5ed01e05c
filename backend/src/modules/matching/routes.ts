import { z } from "zod";
import {
  educationLevelSchema,
  OPPORTUNITY_TYPES,
  opportunityTypeSchema,
  REGIONS,
  regionSchema,
} from "../../domain/enums.ts";
import { createQueryArraySchema } from "../../http/queryArraySchema.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { sectorListSchema, skillListSchema } from "../catalog/schemas.ts";
import { opportunityCardSchema } from "../opportunities/cards.ts";
import { countStrongMatches, listRecommendations } from "./service.ts";

const profileFieldsQuerySchema = z.object({
  region: regionSchema,
  educationLevel: educationLevelSchema.optional(),
  sectors: createQueryArraySchema(sectorListSchema).default([]),
  skills: createQueryArraySchema(skillListSchema).default([]),
  preferredTypes: createQueryArraySchema(
    z.array(opportunityTypeSchema).max(OPPORTUNITY_TYPES.length),
  ).default([]),
  preferredRegions: createQueryArraySchema(z.array(regionSchema).max(REGIONS.length)).default([]),
});

export const matchingRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/me/recommendations",
    operationId: "listRecommendations",
    summary: "List the best matches, or the newest opportunities for an empty profile",
    roles: ["beneficiary"],
    query: z.object({ type: opportunityTypeSchema.optional() }),
    response: z
      .object({ isPersonalised: z.boolean(), items: z.array(opportunityCardSchema) })
      .meta({ id: "Recommendations" }),
    handler: async ({ context, user, query }) => ({
      body: await listRecommendations(context, user, query.type),
    }),
  }),
  defineRoute({
    method: "get",
    path: "/me/strong-match-count",
    operationId: "countStrongMatches",
    summary: "Count the strong matches for unsaved profile fields",
    roles: ["beneficiary"],
    query: profileFieldsQuerySchema,
    response: z
      .object({ count: z.int().nullable().describe("Null when personalisation is off.") })
      .meta({ id: "StrongMatchCount" }),
    async handler({ context, user, query }) {
      const profileFields = { ...query, educationLevel: query.educationLevel ?? null };
      return { body: { count: await countStrongMatches(context, user, profileFields) } };
    },
  }),
];
