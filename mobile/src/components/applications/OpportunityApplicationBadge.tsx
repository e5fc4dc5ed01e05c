import type { ReactElement } from "react";
import { useApplication } from "../../hooks/applications/useApplications";
import { ApplicationBadges } from "./ApplicationBadges";

export function OpportunityApplicationBadge({
  opportunityId,
}: {
  opportunityId: string;
}): ReactElement | null {
  const application = useApplication(opportunityId);
  return application ? <ApplicationBadges application={application} /> : null;
}
