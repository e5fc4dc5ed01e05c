import type { AppContext } from "../../context.ts";
import type { UserRow } from "../../db/tables/users.ts";
import type { OpportunityType } from "../../domain/enums.ts";
import { createCardPresenter, type OpportunityCard } from "../opportunities/cards.ts";

const RECOMMENDATION_COUNT = 20;

export async function listRecommendations(
  context: AppContext,
  user: UserRow,
  type: OpportunityType | undefined,
): Promise<{ isPersonalised: boolean; items: OpportunityCard[] }> {
  const presentCard = await createCardPresenter(context, user);
  const opportunities = await context.opportunityIndex.getOpenOpportunities();
  const items = opportunities
    .filter((opportunity) => type === undefined || opportunity.type === type)
    .map(presentCard)
    .sort((first, second) => (second.match?.score ?? 0) - (first.match?.score ?? 0))
    .slice(0, RECOMMENDATION_COUNT);
  return { isPersonalised: items.some((card) => card.match !== null), items };
}
