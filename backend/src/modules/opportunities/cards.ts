import { z } from "zod";
import type { AppContext } from "../../context.ts";
import type { OpportunityRow } from "../../db/tables/opportunities.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { getToday } from "../../domain/calendar.ts";
import { opportunityTypeSchema, regionSchema } from "../../domain/enums.ts";
import { uuidSchema } from "../../http/schemas.ts";
import { computeMatch } from "../matching/matchScore.ts";
import { matchSchema } from "../matching/schemas.ts";
import { isProfileEmpty } from "../profiles/isProfileEmpty.ts";
import { findProfile } from "../profiles/repository.ts";
import { getEffectiveStatus } from "./status.ts";

export const opportunityCardSchema = z
  .object({
    id: uuidSchema,
    type: opportunityTypeSchema,
    titleFr: z.string(),
    titleEn: z.string(),
    organiser: z.string(),
    region: regionSchema,
    town: z.string(),
    deadline: z.iso.date().nullable(),
    status: z.enum(["open", "closed"]),
    match: matchSchema.or(z.null()),
  })
  .meta({ id: "OpportunityCard" });
export type OpportunityCard = z.infer<typeof opportunityCardSchema>;

/** Loads the profile of `user` once and returns a function that builds their card of a published opportunity. */
export async function createCardPresenter(
  context: AppContext,
  user: UserRow,
): Promise<(opportunity: OpportunityRow) => OpportunityCard> {
  const profile = user.personalisationEnabled
    ? await findProfile(context.database, user.id)
    : undefined;
  const today = getToday(context.clock);
  return (opportunity) => {
    const { id, type, titleFr, titleEn, organiser, region, town, deadline } = opportunity;
    const status = getEffectiveStatus(opportunity, today);
    if (region === null || status === "draft")
      throw new Error(`Opportunity ${id} is a draft and has no card.`);
    const match = profile && !isProfileEmpty(profile) ? computeMatch(profile, opportunity) : null;
    return { id, type, titleFr, titleEn, organiser, region, town, deadline, status, match };
  };
}
