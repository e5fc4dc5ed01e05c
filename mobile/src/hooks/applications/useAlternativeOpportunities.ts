import { useQuery } from "@tanstack/react-query";
import type { Schemas } from "../../api/types";
import { isOpportunityClosed } from "../../domain/deadline";
import { createRecommendationsQuery } from "../opportunities/queries";
import { useApplications } from "./useApplications";

const ALTERNATIVE_COUNT = 3;

/** Returns the best open recommendations that the user has not applied to. */
export function useAlternativeOpportunities(): Schemas["OpportunityCard"][] {
  const { data } = useQuery(createRecommendationsQuery(undefined));
  const { applications } = useApplications();
  const appliedIds = new Set(applications.map(({ opportunity }) => opportunity.id));
  return (data?.items ?? [])
    .filter((opportunity) => !appliedIds.has(opportunity.id) && !isOpportunityClosed(opportunity))
    .slice(0, ALTERNATIVE_COUNT);
}
