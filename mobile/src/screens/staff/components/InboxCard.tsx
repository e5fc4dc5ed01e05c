import { useNavigation } from "@react-navigation/native";
import { isToday } from "date-fns/isToday";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { RequestStateBadge, ThemeBadge } from "../../../components/requests/RequestBadges";
import { Card, CountBadge, IconLabel, Row, Text, Touchable } from "../../../design-system";
import { useFormatters } from "../../../i18n/useFormatters";
import { formatWaitingTime, getBeneficiaryName, getMessagePreview } from "../requestLabels";
import { BadgeRow, PersonRow } from "./PersonRow";
import { WaitingTime } from "./WaitingTime";

interface InboxCardProps {
  request: Schemas["RequestSummary"];
  reader: Schemas["User"];
  now: number;
}

export const InboxCard = memo(function InboxCard({
  request,
  reader,
  now,
}: InboxCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatRelativeDay } = useFormatters();
  const { state, theme, unreadCount, waitingSince, updatedAt } = request;
  const name = getBeneficiaryName(t, request);
  const preview = getMessagePreview(t, request, reader.id);
  const advisorName = reader.role === "coordinator" ? request.advisorName : null;
  const advisorLabel = advisorName && t("staff.inbox.advisor", { name: advisorName });
  const updateTime = isToday(updatedAt) ? formatTime(updatedAt) : formatRelativeDay(updatedAt);
  const spokenParts = [
    name,
    t(`enums.requestState.${state}`),
    t(`enums.theme.${theme}`),
    waitingSince
      ? t("staff.waitingFor", { duration: formatWaitingTime(t, waitingSince, now) })
      : updateTime,
    unreadCount > 0 && t("staff.inbox.unreadCount", { count: unreadCount }),
    advisorLabel,
    preview,
  ];

  return (
    <Touchable
      label={spokenParts.filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("RequestDetail", { requestId: request.id })}
    >
      <Card>
        <PersonRow
          title={name}
          avatarName={request.beneficiary?.fullName ?? null}
          trailing={
            waitingSince ? (
              <WaitingTime since={waitingSince} now={now} />
            ) : (
              <Text variant="caption" tone="secondary">
                {updateTime}
              </Text>
            )
          }
        >
          {preview !== "" && (
            <Row gap="sm" align="flex-start">
              <Text
                variant="caption"
                tone={unreadCount > 0 ? "primary" : "secondary"}
                numberOfLines={2}
                fill
              >
                {preview}
              </Text>
              <CountBadge count={unreadCount} />
            </Row>
          )}
          <BadgeRow>
            <RequestStateBadge state={state} />
            <ThemeBadge theme={theme} />
          </BadgeRow>
          {advisorLabel ? (
            <BadgeRow>
              <IconLabel icon="person-circle-outline" label={advisorLabel} />
            </BadgeRow>
          ) : null}
        </PersonRow>
      </Card>
    </Touchable>
  );
});
