import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ApplicationBadges } from "../../../components/applications/ApplicationBadges";
import { describeBadges } from "../../../components/applications/describeBadges";
import { Card, Row, Text, Touchable } from "../../../design-system";
import {
  getFollowUpDayCount,
  getStatusChangedAt,
  getUpcomingInterviewAt,
} from "../../../hooks/applications/applicationSchedule";
import type { TrackedApplication } from "../../../hooks/applications/trackedApplication";
import { useFormatters } from "../../../i18n/useFormatters";
import { DateTile } from "./DateTile";
import { describeInterview } from "./describeInterview";
import { OpportunityHeading } from "./OpportunityHeading";

interface ApplicationCardProps {
  application: TrackedApplication;
  /** The first card is highlighted when it has an upcoming interview. */
  isFirst: boolean;
}

export const ApplicationCard = memo(function ApplicationCard({
  application,
  isFirst,
}: ApplicationCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText, formatRelativeDay, formatTime } = useFormatters();
  const { opportunity } = application;
  const interviewAt = getUpcomingInterviewAt(application);
  const followUpDayCount = getFollowUpDayCount(application);
  const overline =
    interviewAt &&
    t("tracker.interview.headlineWithTime", {
      headline: describeInterview(interviewAt, t),
      time: formatTime(interviewAt),
    });
  const subtitle = (interviewAt && application.interviewLocation) ?? opportunity.organiser;
  const dateLabel = followUpDayCount
    ? t("tracker.list.askForNews", { dayCount: followUpDayCount })
    : formatRelativeDay(getStatusChangedAt(application));
  const spokenParts = [
    pickText(opportunity.titleFr, opportunity.titleEn),
    subtitle,
    describeBadges(application, t),
    overline ?? dateLabel,
  ];

  return (
    <Touchable
      label={spokenParts.join(", ")}
      onPress={() => navigation.navigate("ApplicationDetail", { opportunityId: opportunity.id })}
    >
      <Card isHighlighted={isFirst && interviewAt !== null}>
        <OpportunityHeading
          opportunity={opportunity}
          subtitle={subtitle}
          overline={overline}
          leading={interviewAt && <DateTile date={interviewAt} />}
        />
        {(!interviewAt || application.unconfirmedWrite) && (
          <Row wrap gap="sm">
            <ApplicationBadges application={application} />
            <Text
              variant="caption"
              tone={followUpDayCount ? "accent" : "secondary"}
              style={styles.date}
            >
              {dateLabel}
            </Text>
          </Row>
        )}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({ date: { marginLeft: "auto" } });
