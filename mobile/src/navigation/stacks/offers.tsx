import type { OpportunityContent } from "../../components/opportunities/OpportunitySections";
import { OfferFormScreen } from "../../screens/offers/OfferFormScreen";
import { OfferPreviewScreen } from "../../screens/offers/OfferPreviewScreen";
import { Stack } from "../Stack";

export type OffersParamList = {
  OfferForm: { opportunityId: string; mode: "edit" | "duplicate" } | undefined;
  OfferPreview: { content: Omit<OpportunityContent, "status">; isConflictingVersion?: boolean };
};

export const offersScreens = (
  <>
    <Stack.Screen name="OfferForm" component={OfferFormScreen} />
    <Stack.Screen name="OfferPreview" component={OfferPreviewScreen} />
  </>
);
