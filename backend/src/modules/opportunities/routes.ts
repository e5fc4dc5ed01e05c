import { z } from "zod";
import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { opportunityCardSchema } from "./cards.ts";
import { getOpportunityDetail, listOpportunityDetails } from "./detailService.ts";
import { opportunityDetailSchema, opportunityIdsSchema, searchQuerySchema } from "./schemas.ts";
import { searchOpportunities } from "./searchService.ts";

/** Matched in order: `/opportunities/details` must precede `/opportunities/:id`. */
export const opportunityRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/opportunities",
    operationId: "searchOpportunities",
    summary: "Search the open opportunities by title, organiser, town and skill",
    roles: ["beneficiary"],
    query: searchQuerySchema,
    response: createPageSchema(opportunityCardSchema, "OpportunityCardPage"),
    handler: async ({ context, user, query }) => ({
      body: await searchOpportunities(context, user, query),
    }),
  }),
  defineRoute({
    method: "get",
    path: "/opportunities/details",
    operationId: "listOpportunityDetails",
    summary: "Read several opportunities for offline use, omitting the unreadable ones",
    roles: ["beneficiary"],
    query: z.object({ ids: opportunityIdsSchema }),
    response: z
      .object({ items: z.array(opportunityDetailSchema) })
      .meta({ id: "OpportunityDetailList" }),
    handler: async ({ context, user, query }) => ({
      body: { items: await listOpportunityDetails(context, user, query.ids) },
    }),
  }),
  defineRoute({
    method: "get",
    path: "/opportunities/:id",
    operationId: "getOpportunityDetail",
    summary: "Read an open opportunity, or a closed one that the user saved or applied to",
    roles: ["beneficiary"],
    params: idParamsSchema,
    response: opportunityDetailSchema,
    handler: async ({ context, user, params }) => ({
      body: await getOpportunityDetail(context, user, params.id),
    }),
  }),
];
