import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ApplicationBadges } from "../../../components/applications/ApplicationBadges";
import { describeBadges } from "../../../components/applications/describeBadges";
import { Card, Row, Text, Touchable } from "../../../design-system";
import {
  countDaysToInterview,
  getFollowUpDayCount,
  getStatusChangedAt,
  getUpcomingInterviewAt,
} from "../../../hooks/applications/applicationSchedule";
import type { TrackedApplication } from "../../../hooks/applications/trackedApplication";
import { useFormatters } from "../../../i18n/useFormatters";
import { DateTile } from "./DateTile";
import { describeInterview } from "./describeInterview";
import { OpportunityHeading } from "./OpportunityHeading";

/** Asks for an update after a past interview, or after a long time without an answer. */
function getFollowUpPrompt(application: TrackedApplication, t: TFunction): string | null {
  const { status, interviewAt } = application;
  if (status === "interview" && interviewAt && countDaysToInterview(interviewAt) < 0)
    return t("tracker.interview.past");
  const dayCount = getFollowUpDayCount(application);
  return dayCount === null ? null : t("tracker.list.askForNews", { dayCount });
}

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
  const overline =
    interviewAt &&
    t("tracker.interview.headlineWithTime", {
      headline: describeInterview(interviewAt, t),
      time: formatTime(interviewAt),
    });
  const subtitle = (interviewAt && application.interviewLocation) ?? opportunity.organiser;
  const followUpPrompt = getFollowUpPrompt(application, t);
  const dateLabel = followUpPrompt ?? formatRelativeDay(getStatusChangedAt(application));
  const accessibilityLabelParts = [
    pickText(opportunity.titleFr, opportunity.titleEn),
    subtitle,
    describeBadges(application, t),
    overline ?? dateLabel,
  ];

  return (
    <Touchable
      label={accessibilityLabelParts.join(", ")}
      onPress={() => navigation.navigate("ApplicationDetail", { opportunityId: opportunity.id })}
    >
      <Card isHighlighted={isFirst && interviewAt !== null}>
        <OpportunityHeading
          opportunity={opportunity}
          subtitle={subtitle}
          overline={overline}
          leading={interviewAt ? <DateTile date={interviewAt} /> : null}
        />
        {(!interviewAt || application.unconfirmedWrite) && (
          <Row wrap gap="sm">
            <ApplicationBadges application={application} />
            {!interviewAt && (
              <Text
                variant="caption"
                tone={followUpPrompt ? "accent" : "secondary"}
                style={styles.date}
              >
                {dateLabel}
              </Text>
            )}
          </Row>
        )}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({ date: { marginLeft: "auto" } });
