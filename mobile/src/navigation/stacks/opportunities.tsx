import type { Schemas } from "../../api/types";
import { OpportunityDetailScreen } from "../../screens/opportunities/OpportunityDetailScreen";
import { SearchScreen } from "../../screens/opportunities/SearchScreen";
import { Stack } from "../Stack";

export type OpportunitiesParamList = {
  /** With params it opens for browsing, so the keyboard stays closed. */
  Search: { type: Schemas["OpportunityType"] | undefined } | undefined;
  OpportunityDetail: { opportunityId: string };
};

export const opportunitiesScreens = (
  <>
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="OpportunityDetail" component={OpportunityDetailScreen} />
  </>
);
