import type { ReactElement } from "react";
import { Column } from "../../design-system";
import { OpportunityHero } from "./OpportunityHero";
import { OpportunitySections, type OpportunityContent } from "./OpportunitySections";

/** What a beneficiary without a match score reads. Works in any role and with unsaved values. */
export function OpportunityDetailBody({
  opportunity,
}: {
  opportunity: OpportunityContent;
}): ReactElement {
  return (
    <Column gap="lg">
      <OpportunityHero opportunity={opportunity} />
      <OpportunitySections opportunity={opportunity} />
    </Column>
  );
}
