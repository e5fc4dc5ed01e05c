import { z } from "zod";
import { opportunityTypeSchema } from "../../domain/enums.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { opportunityCardSchema } from "../opportunities/cards.ts";
import { listRecommendations } from "./service.ts";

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
];
