import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ApplicationBadges } from "../../../components/applications/ApplicationBadges";
import { ClosedBadge } from "../../../components/opportunities/ClosedBadge";
import { UnsentWriteActions } from "../../../components/sync/UnsentWriteActions";
import { Card, Row, Touchable } from "../../../design-system";
import { isOpportunityClosed } from "../../../domain/deadline";
import type { TrackedApplication } from "../../../hooks/applications/trackedApplication";
import { useFormatters } from "../../../i18n/useFormatters";
import { OpportunityHeading } from "./OpportunityHeading";

export function ApplicationSummary({
  application,
}: {
  application: TrackedApplication;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText } = useFormatters();
  const { opportunity, unconfirmedWrite } = application;
  return (
    <Card>
      <Touchable
        label={t("tracker.detail.openOpportunity", {
          title: pickText(opportunity.titleFr, opportunity.titleEn),
        })}
        onPress={() => navigation.navigate("OpportunityDetail", { opportunityId: opportunity.id })}
      >
        <OpportunityHeading
          opportunity={opportunity}
          subtitle={`${opportunity.organiser} · ${opportunity.town}`}
        />
      </Touchable>
      <Row wrap gap="sm">
        <ApplicationBadges application={application} />
        {isOpportunityClosed(opportunity) && <ClosedBadge />}
      </Row>
      {unconfirmedWrite && unconfirmedWrite.status !== "pending" && (
        <UnsentWriteActions
          key={unconfirmedWrite.id}
          write={unconfirmedWrite}
          // Without its creation, the application no longer exists.
          onDiscard={unconfirmedWrite.createsRecord ? navigation.goBack : undefined}
        />
      )}
    </Card>
  );
}
