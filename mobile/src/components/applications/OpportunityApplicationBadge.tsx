import type { ReactElement } from "react";

export function OpportunityApplicationBadge(_props: {
  opportunityId: string;
}): ReactElement | null {
  return null;
}
