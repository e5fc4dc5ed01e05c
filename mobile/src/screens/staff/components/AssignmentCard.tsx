import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { getBeneficiaryName } from "../../../components/requests/getBeneficiaryName";
import { ThemeBadge } from "../../../components/requests/RequestBadges";
import { AdvisorPicker } from "../../../components/staff/AdvisorPicker";
import {
  Badge,
  Card,
  Column,
  Divider,
  Icon,
  IconLabel,
  Row,
  Text,
  Touchable,
} from "../../../design-system";
import { useFormatters } from "../../../i18n/useFormatters";
import { formatWaitingTime, getWaitingTone } from "../waitingTime";
import { BadgeRow, PersonRow } from "./PersonRow";

interface AssignmentCardProps {
  request: Schemas["RequestSummary"];
  now: number;
  /** An expanded card shows the description and the advisors. */
  isExpanded: boolean;
  onExpand: () => void;
}

export function AssignmentCard({
  request,
  now,
  isExpanded,
  onExpand,
}: AssignmentCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      {details.join(" · ")}
    </Text>
  );
  const previousAdvisorBadge = previousAdvisorLabel ? (
    <Badge tone="warning" icon="swap-horizontal" label={previousAdvisorLabel} />
  ) : null;

  if (!isExpanded) {
    return (
      <Touchable label={accessibilityLabel} aria-expanded={false} onPress={onExpand}>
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
    <Card isHighlighted>
      <Touchable
        label={`${accessibilityLabel}, ${t("staff.assignment.readRequest")}`}
        onPress={() => navigation.navigate("RequestDetail", { requestId: request.id })}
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
      <Divider />
      <AdvisorPicker
        // The list recycles cards; the key discards the previous request's selection.
        key={request.id}
        requestId={request.id}
        theme={theme}
        currentAdvisorId={request.advisorId}
        onAddAdvisor={() => navigation.navigate("StaffForm")}
      />
    </Card>
  );
}
