import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Schemas } from "../../api/types";
import {
  Card,
  Column,
  Divider,
  IconLabel,
  IconTile,
  Row,
  ScoreRing,
  spacing,
  Text,
  Touchable,
} from "../../design-system";
import { isOpportunityClosed } from "../../domain/deadline";
import { isLongTitle } from "../../domain/isLongTitle";
import { useFormatters } from "../../i18n/useFormatters";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../appearances";
import { OpportunityApplicationBadge } from "../applications/OpportunityApplicationBadge";
import { FavouriteButton } from "../favourites/FavouriteButton";
import { ClosedBadge } from "./ClosedBadge";
import { MatchReasons } from "./MatchReasons";
import { useDeadlineLabel } from "./useDeadlineLabel";

// Below this width, the column between the icon and the score is too narrow for any title.
const MIN_INLINE_WINDOW_WIDTH = 340;

interface OpportunityCardProps {
  opportunity: Schemas["OpportunityCard"];
  /** How much of the match to show. */
  matchDetail?: "reasons" | "score" | "none";
  isHighlighted?: boolean;
  distanceLabel?: string;
  /** Extra badges for the bottom line. */
  children?: ReactNode;
}

export const OpportunityCard = memo(function OpportunityCard({
  opportunity,
  matchDetail = "reasons",
  isHighlighted,
  distanceLabel,
  children,
}: OpportunityCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText, formatLocation } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const deadline = useDeadlineLabel(opportunity);
  const { tone, icon } = OPPORTUNITY_TYPE_APPEARANCES[opportunity.type];
  const typeLabel = t(`enums.opportunityType.${opportunity.type}`);
  const title = pickText(opportunity.titleFr, opportunity.titleEn);
  const location = formatLocation(opportunity);
  const isClosed = isOpportunityClosed(opportunity);
  const match = matchDetail === "none" || isClosed ? null : opportunity.match;
  const scoreLabel = match ? t("opportunityCard.score", { score: match.score }) : "";
  const accessibilityLabelParts = [
    title,
    typeLabel,
    opportunity.organiser,
    location,
    distanceLabel,
    deadline?.label,
    scoreLabel,
    isClosed && t("opportunityCard.closed"),
  ];
  const isTitleInline = !isLongTitle(title) && width / fontScale >= MIN_INLINE_WINDOW_WIDTH;
  const titleBlock = (
    <Column>
      <Text variant="heading">{title}</Text>
      <Text variant="caption" tone="secondary">
        {opportunity.organiser}
      </Text>
    </Column>
  );

  return (
    <View>
      <Touchable
        label={accessibilityLabelParts.filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("OpportunityDetail", { opportunityId: opportunity.id })}
      >
        <Card isHighlighted={isHighlighted}>
          <Row gap="md" align={isTitleInline ? "flex-start" : "center"}>
            <IconTile name={icon} tone={tone} />
            <Column fill>
              <Row wrap justify="space-between">
                <Text variant="captionMedium" tone={tone}>
                  {typeLabel}
                </Text>
                {isClosed && <ClosedBadge />}
              </Row>
              {isTitleInline && titleBlock}
            </Column>
            {match && <ScoreRing score={match.score} label={scoreLabel} />}
          </Row>
          {!isTitleInline && titleBlock}
          {match && matchDetail === "reasons" && <MatchReasons match={match} />}
          <Divider />
          <Row wrap gap="sm" style={styles.bottomLine}>
            <IconLabel icon="location-outline" label={location} />
            {deadline && (
              <IconLabel icon="time-outline" tone={deadline.tone} label={deadline.label} />
            )}
            {distanceLabel ? (
              <IconLabel icon="navigate" tone="accent" label={distanceLabel} />
            ) : null}
            {children}
            <OpportunityApplicationBadge opportunityId={opportunity.id} />
          </Row>
        </Card>
      </Touchable>
      {/* A sibling of the card's button, so that screen readers can reach it. */}
      <View style={styles.favourite}>
        <FavouriteButton opportunity={opportunity} variant="plain" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bottomLine: { minHeight: 22, paddingRight: spacing.xl },
  favourite: { position: "absolute", right: 6, bottom: 6 },
});
