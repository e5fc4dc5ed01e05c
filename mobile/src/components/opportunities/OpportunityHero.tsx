import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Schemas } from "../../api/types";
import {
  Badge,
  Card,
  Column,
  Icon,
  IconLabel,
  radii,
  Row,
  spacing,
  Text,
  useIsLargeText,
} from "../../design-system";
import { getClosingTime, isOpportunityClosed } from "../../domain/deadline";
import { isLongTitle } from "../../domain/isLongTitle";
import { useFormatters } from "../../i18n/useFormatters";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../appearances";
import { ClosedBadge } from "./ClosedBadge";
import { FactRow, type FactRowProps } from "./FactRow";
import { useDeadlineLabel } from "./useDeadlineLabel";

/** Multiplied by the font scale, so that the two tiles stack under large text. */
const MIN_TILE_WIDTH = 135;

export type OpportunitySummary = Pick<
  Schemas["OpportunityCard"],
  "type" | "titleFr" | "titleEn" | "organiser" | "town" | "deadline" | "status"
> & { region: Schemas["Region"] | null };

function FactTile(props: FactRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <FactRow {...props} />
    </Card>
  );
}

/** Gives the closing time on the phone's clock. Renders nothing in Cameroon's time zone. */
function LocalClosingTime({ deadline }: { deadline: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const closingTime = getClosingTime(deadline);
  if (closingTime.getHours() === 0 && closingTime.getMinutes() === 0) return null;
  const label = t("opportunities.detail.localClosingTime", { time: formatDayAndTime(closingTime) });
  return <IconLabel icon="earth-outline" label={label} />;
}

/** The top of the detail. It needs only the fields of a card. */
export function OpportunityHero({
  opportunity,
}: {
  opportunity: OpportunitySummary;
}): ReactElement {
  const { t } = useTranslation();
  const { pickText, formatDay } = useFormatters();
  const { type, region, town, deadline } = opportunity;
  const { tone, icon } = OPPORTUNITY_TYPE_APPEARANCES[type];
  const title = pickText(opportunity.titleFr, opportunity.titleEn);
  const deadlineLabel = useDeadlineLabel(opportunity);
  const isLargeText = useIsLargeText();
  const hasLargeTitle = !isLargeText && !isLongTitle(title);
  const isClosed = isOpportunityClosed(opportunity);
  const isUrgent = deadlineLabel?.tone === "warning";

  return (
    <Column gap="lg">
      <View style={styles.watermark}>
        <Icon name={icon} size={140} />
      </View>
      <Column gap="sm">
        <Row wrap gap="sm">
          <Badge icon={icon} tone={tone} label={t(`enums.opportunityType.${type}`)} />
          {isClosed && <ClosedBadge />}
        </Row>
        <Text variant="title" role="heading" style={hasLargeTitle && styles.largeTitle}>
          {title}
        </Text>
        <Text tone="secondary">{opportunity.organiser}</Text>
      </Column>
      <Row wrap gap="sm" align="stretch">
        {region && (
          <FactTile icon="location-outline" label={t(`enums.region.${region}`)} value={town} />
        )}
        <FactTile
          icon="time-outline"
          label={isUrgent ? deadlineLabel.label : t("opportunities.detail.deadline")}
          labelTone={deadlineLabel?.tone}
          value={deadline ? formatDay(deadline, "long") : t("opportunities.detail.noDeadline")}
        />
      </Row>
      {deadline && !isClosed ? <LocalClosingTime deadline={deadline} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  watermark: {
    position: "absolute",
    top: 0,
    right: -spacing.xxl,
    opacity: 0.07,
    transform: [{ rotate: "-12deg" }],
    pointerEvents: "none",
  },
  largeTitle: { fontSize: 25, lineHeight: 31 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    padding: spacing.md,
    borderRadius: radii.input,
  },
});
