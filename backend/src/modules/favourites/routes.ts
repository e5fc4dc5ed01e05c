import { defineRoute, type Route } from "../../http/route.ts";
import { opportunityIdParamsSchema } from "../applications/schemas.ts";
import { favouriteListSchema, favouriteSchema, saveFavouriteBodySchema } from "./schemas.ts";
import { listFavourites, removeFavourite, saveFavourite } from "./service.ts";

export const favouriteRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/me/favourites",
    operationId: "listFavourites",
    summary: "List all saved opportunities, newest first",
    roles: ["beneficiary"],
    response: favouriteListSchema,
    handler: async ({ context, user }) => ({
      body: { items: await listFavourites(context, user) },
    }),
  }),
  defineRoute({
    method: "put",
    path: "/me/favourites/:opportunityId",
    operationId: "saveFavourite",
    summary: "Save an opportunity",
    roles: ["beneficiary"],
    params: opportunityIdParamsSchema,
    body: saveFavouriteBodySchema.optional(),
    response: favouriteSchema,
    statuses: [201, 200],
    async handler({ context, user, params, body }) {
      const { favourite, isCreated } = await saveFavourite(
        context,
        user,
        params.opportunityId,
        body?.occurredAt,
      );
      return { status: isCreated ? 201 : 200, body: favourite };
    },
  }),
  defineRoute({
    method: "delete",
    path: "/me/favourites/:opportunityId",
    operationId: "removeFavourite",
    summary: "Remove a saved opportunity, if it is saved",
    roles: ["beneficiary"],
    params: opportunityIdParamsSchema,
    statuses: [204],
    handler: ({ context, user, params }) => removeFavourite(context, user, params.opportunityId),
  }),
];
