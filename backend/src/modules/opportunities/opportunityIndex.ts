import type { Dependencies } from "../../context.ts";
import type { OpportunityRow } from "../../db/tables/opportunities.ts";
import { getToday } from "../../domain/calendar.ts";
import { listOpenOpportunities } from "./repository.ts";

export interface OpportunityIndex {
  getOpenOpportunities(): Promise<OpportunityRow[]>;
}

export function createOpportunityIndex({ database, clock }: Dependencies): OpportunityIndex {
  return { getOpenOpportunities: () => listOpenOpportunities(database, getToday(clock)) };
}
