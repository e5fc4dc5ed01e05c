import { z } from "zod";
import { occurredAtSchema, timestampSchema } from "../../http/schemas.ts";
import { opportunityCardSchema } from "../opportunities/cards.ts";

export const favouriteSchema = z
  .object({ opportunity: opportunityCardSchema, createdAt: timestampSchema })
  .meta({ id: "Favourite" });
export type Favourite = z.infer<typeof favouriteSchema>;

export const favouriteListSchema = z
  .object({ items: z.array(favouriteSchema) })
  .meta({ id: "FavouriteList" });

export const saveFavouriteBodySchema = z
  .object({ occurredAt: occurredAtSchema })
  .meta({ id: "SaveFavouriteBody" });
