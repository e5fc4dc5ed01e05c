import type { AppContext } from "../../context.ts";
import type { OpportunityRow } from "../../db/tables/opportunities.ts";
import { ApiError } from "../../http/errors.ts";
import { findOpportunity } from "./repository.ts";

/** Returns an open or closed opportunity. Throws `not_found` for a draft, as for an unknown id. */
export async function getPublishedOpportunity(
  { database }: AppContext,
  opportunityId: string,
): Promise<OpportunityRow> {
  const opportunity = await findOpportunity(database, opportunityId);
  if (!opportunity || opportunity.status === "draft")
    throw new ApiError("not_found", "No published opportunity has this opportunityId.");
  return opportunity;
}
