import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  IconButton,
  IconLabel,
  IconTile,
  Row,
  Text,
} from "../../../design-system";
import {
  countDaysToInterview,
  getReminderTime,
} from "../../../hooks/applications/applicationSchedule";
import type { TrackedApplication } from "../../../hooks/applications/trackedApplication";
import { useFormatters } from "../../../i18n/useFormatters";
import { DateTile } from "./DateTile";
import { describeInterview } from "./describeInterview";
import { ReminderSwitch } from "./ReminderSwitch";

function InterviewFacts({ application }: { application: TrackedApplication }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDay, formatTime } = useFormatters();
  const { interviewAt, interviewLocation } = application;
  return (
    <Column gap="sm">
      {interviewAt !== null && (
        <IconLabel
          icon="time-outline"
          tone="primary"
          label={t("tracker.interview.dayAndTime", {
            weekday: formatDate(interviewAt, "EEEE"),
            day: formatDay(interviewAt, "long"),
            time: formatTime(interviewAt),
          })}
        />
      )}
      {interviewLocation !== null && (
        <IconLabel icon="location-outline" tone="primary" label={interviewLocation} />
      )}
    </Column>
  );
}

interface InterviewCardProps {
  application: TrackedApplication;
  isEditable: boolean;
}

export function InterviewCard({ application, isEditable }: InterviewCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { interviewAt, interviewLocation, opportunity } = application;
  const isPast = interviewAt !== null && countDaysToInterview(interviewAt) < 0;
  const openForm = (): void => navigation.navigate("Interview", { opportunityId: opportunity.id });

  return (
    <Card isHighlighted>
      <Row gap="md">
        {interviewAt ? <DateTile date={interviewAt} /> : <IconTile name="calendar" />}
        <Column fill>
          <Text variant="heading" role="heading">
            {interviewAt ? describeInterview(interviewAt, t) : t("tracker.interview.title")}
          </Text>
          {interviewAt === null && (
            <Text variant="caption" tone="secondary">
              {t("tracker.interview.noDate")}
            </Text>
          )}
        </Column>
        {isEditable && interviewAt !== null && (
          <IconButton
            icon="create-outline"
            label={t("tracker.interview.edit")}
            onPress={openForm}
          />
        )}
      </Row>
      {(interviewAt !== null || interviewLocation !== null) && (
        <InterviewFacts application={application} />
      )}
      {isEditable && isPast && <Text tone="secondary">{t("tracker.interview.pastHint")}</Text>}
      {isEditable && interviewAt === null && (
        <Button
          isCompact
          variant="secondary"
          label={t("tracker.interview.add")}
          onPress={openForm}
        />
      )}
      {isEditable && getReminderTime(interviewAt) !== null && (
        <ReminderSwitch application={application} />
      )}
    </Card>
  );
}
