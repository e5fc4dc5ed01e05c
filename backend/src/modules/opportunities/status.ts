import type { OpportunityRow } from "../../db/tables/opportunities.ts";
import type { OpportunityStatus, Region } from "../../domain/enums.ts";

/** An open opportunity whose deadline is before `today` counts as closed. */
export function getEffectiveStatus(
  { status, deadline }: Pick<OpportunityRow, "status" | "deadline">,
  today: string,
): OpportunityStatus {
  return status === "open" && deadline !== null && deadline < today ? "closed" : status;
}

/** Narrows the columns that are null only in a draft. */
export function getPublishedLocation({
  id,
  region,
  lat,
  lng,
}: Pick<OpportunityRow, "id" | "region" | "lat" | "lng">): {
  region: Region;
  lat: number;
  lng: number;
} {
  if (region === null || lat === null || lng === null)
    throw new Error(`Published opportunity ${id} has a null region, lat or lng.`);
  return { region, lat, lng };
}
