import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { getBeneficiaryName } from "../../../components/requests/getBeneficiaryName";
import { ThemeBadge } from "../../../components/requests/RequestBadges";
import { BadgeRow, PersonRow } from "../../../components/staff/PersonRow";
import { Badge, Card, Column, Icon, IconLabel, Row, Text, Touchable } from "../../../design-system";
import { useFormatters } from "../../../i18n/useFormatters";
import { formatWaitingTime, getWaitingTone } from "../waitingTime";

interface UnassignedRequestProps {
  request: Schemas["RequestSummary"];
  now: number;
  /** `card` is a list row. `excerpt` adds the description and has no card of its own. */
  variant: "card" | "excerpt";
  onPress: () => void;
}

export function UnassignedRequest({
  request,
  now,
  variant,
  onPress,
}: UnassignedRequestProps): ReactElement {
  const { t } = useTranslation();
  const { formatLocation } = useFormatters();
  const { beneficiary, theme, contactChannel, createdAt, advisorName } = request;
  const name = getBeneficiaryName(t, request);
  const duration = formatWaitingTime(t, createdAt, now);
  const details = [
    beneficiary && formatLocation(beneficiary),
    beneficiary && t(`staff.assignment.language.${beneficiary.language}`),
    contactChannel !== "in_app" && t(`staff.assignment.channel.${contactChannel}`),
  ].filter(Boolean);
  const previousAdvisorLabel =
    advisorName && t("staff.assignment.previousAdvisor", { name: advisorName });
  const accessibilityLabel = [
    name,
    t(`enums.theme.${theme}`),
    t("staff.waitingFor", { duration }),
    ...details,
    previousAdvisorLabel,
  ]
    .filter(Boolean)
    .join(", ");

  const waitingTime = (
    <IconLabel icon="time-outline" tone={getWaitingTone(createdAt, now)} label={duration} />
  );
  const detailLine = (
    <Text variant="caption" tone="secondary">
      {details.join("\u00a0· ")}
    </Text>
  );
  const previousAdvisorBadge = previousAdvisorLabel ? (
    <Badge tone="warning" icon="swap-horizontal" label={previousAdvisorLabel} />
  ) : null;

  if (variant === "card") {
    return (
      <Touchable label={accessibilityLabel} onPress={onPress}>
        <Card>
          <PersonRow title={name} avatarName={beneficiary?.fullName ?? null} trailing={waitingTime}>
            {detailLine}
            <BadgeRow>
              <ThemeBadge theme={theme} />
              {previousAdvisorBadge}
            </BadgeRow>
          </PersonRow>
        </Card>
      </Touchable>
    );
  }

  return (
    <Touchable
      label={`${accessibilityLabel}, ${t("staff.assignment.readRequest")}`}
      onPress={onPress}
    >
      <Column gap="sm">
        <Row gap="sm" justify="space-between" wrap>
          <ThemeBadge theme={theme} />
          {waitingTime}
        </Row>
        <Column>
          <Text variant="heading">{name}</Text>
          {detailLine}
        </Column>
        <Row gap="sm">
          <Text variant="caption" numberOfLines={3} fill>
            {request.description}
          </Text>
          <Icon name="chevron-forward" size={18} tone="tertiary" />
        </Row>
        {previousAdvisorBadge && <Row>{previousAdvisorBadge}</Row>}
      </Column>
    </Touchable>
  );
}
