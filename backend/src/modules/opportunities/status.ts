import type { OpportunityRow } from "../../db/tables/opportunities.ts";
import type { OpportunityStatus } from "../../domain/enums.ts";

/** An open opportunity whose deadline is before `today` counts as closed. */
export function getEffectiveStatus(
  { status, deadline }: Pick<OpportunityRow, "status" | "deadline">,
  today: string,
): OpportunityStatus {
  return status === "open" && deadline !== null && deadline < today ? "closed" : status;
}
