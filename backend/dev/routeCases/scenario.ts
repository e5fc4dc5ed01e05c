import type { AppContext } from "../../src/context.ts";
import type { OpportunityRow } from "../../src/db/tables/opportunities.ts";
import type { SupportRequestRow } from "../../src/db/tables/requests.ts";
import type { UserRow } from "../../src/db/tables/users.ts";
import type { Role } from "../../src/domain/enums.ts";
import type { Route } from "../../src/http/route.ts";
import { createOpportunity, createProfile, createUser } from "../factories.ts";
import { createRequest } from "../requestFactories.ts";

/** A beneficiary (`owner`) with a request in progress, the staff, and an open opportunity. */
export interface Scenario {
  context: AppContext;
  request: SupportRequestRow;
  opportunity: OpportunityRow;
  owner: UserRow;
  assignedAdvisor: UserRow;
  otherAdvisor: UserRow;
  coordinator: UserRow;
}

export type Caller = "owner" | "assignedAdvisor" | "coordinator";

const CALLER_BY_ROLE: Record<Role, Caller> = {
  beneficiary: "owner",
  advisor: "assignedAdvisor",
  coordinator: "coordinator",
};

/** Returns the caller with the first role that `route` allows; `owner` for a public route. */
export function getDefaultCaller(route: Route): Caller {
  return CALLER_BY_ROLE[route.roles?.[0] ?? "beneficiary"];
}

export async function createScenario({
  context,
}: Pick<Scenario, "context">): Promise<Scenario & { otherBeneficiary: UserRow }> {
  const [owner, otherBeneficiary, assignedAdvisor, otherAdvisor, coordinator] = await Promise.all([
    createUser(context),
    createUser(context),
    createUser(context, { role: "advisor" }),
    createUser(context, { role: "advisor" }),
    createUser(context, { role: "coordinator" }),
  ]);
  const [request, opportunity] = await Promise.all([
    createRequest(context, owner, { advisorId: assignedAdvisor.id, state: "in_progress" }),
    createOpportunity(context),
    createProfile(context, owner),
    createProfile(context, otherBeneficiary),
  ]);
  return {
    context,
    request,
    opportunity,
    owner,
    otherBeneficiary,
    assignedAdvisor,
    otherAdvisor,
    coordinator,
  };
}
