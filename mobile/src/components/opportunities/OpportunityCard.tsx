import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "../../api/types";
import {
  Badge,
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
import { useFormatters } from "../../i18n/useFormatters";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../appearances";
import { OpportunityApplicationBadge } from "../applications/OpportunityApplicationBadge";
import { FavouriteButton } from "../favourites/FavouriteButton";
import { MatchReasons } from "./MatchReasons";
import { useDeadlineLabel } from "./useDeadlineLabel";

interface OpportunityCardProps {
  opportunity: Schemas["OpportunityCard"];
  /** How much of the match to show. */
  matchDetail?: "reasons" | "score" | "none";
  isHighlighted?: boolean;
  /** Extra labels for the bottom line, such as a distance. */
  children?: ReactNode;
}

export const OpportunityCard = memo(function OpportunityCard({
  opportunity,
  matchDetail = "reasons",
  isHighlighted,
  children,
}: OpportunityCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText, formatLocation } = useFormatters();
  const deadline = useDeadlineLabel(opportunity);
  const { tone, icon } = OPPORTUNITY_TYPE_APPEARANCES[opportunity.type];
  const typeLabel = t(`enums.opportunityType.${opportunity.type}`);
  const title = pickText(opportunity.titleFr, opportunity.titleEn);
  const location = formatLocation(opportunity);
  const isClosed = isOpportunityClosed(opportunity);
  const match = matchDetail === "none" || isClosed ? null : opportunity.match;
  const scoreLabel = match ? t("opportunityCard.score", { score: match.score }) : "";
  const closedLabel = isClosed ? t("opportunityCard.closed") : "";
  const spokenParts = [
    title,
    typeLabel,
    opportunity.organiser,
    location,
    deadline?.label,
    scoreLabel,
    closedLabel,
  ];

  return (
    <View>
      <Touchable
        label={spokenParts.filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("OpportunityDetail", { opportunityId: opportunity.id })}
      >
        <Card isHighlighted={isHighlighted}>
          <Row gap="md" align="flex-start">
            <IconTile name={icon} tone={tone} />
            <Column fill>
              <Text variant="captionMedium" tone={tone}>
                {typeLabel}
              </Text>
              <Text variant="heading">{title}</Text>
              <Text variant="caption" tone="secondary">
                {opportunity.organiser}
              </Text>
            </Column>
            {match && <ScoreRing score={match.score} label={scoreLabel} />}
            {isClosed && <Badge icon="lock-closed" tone="danger" label={closedLabel} />}
          </Row>
          {match && matchDetail === "reasons" && <MatchReasons match={match} />}
          <Divider />
          <Row wrap gap="sm" style={styles.bottomLine}>
            <IconLabel icon="location-outline" label={location} />
            {deadline && (
              <IconLabel icon="time-outline" tone={deadline.tone} label={deadline.label} />
            )}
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
  bottomLine: { minHeight: 22, paddingRight: spacing.xxl },
  favourite: { position: "absolute", right: 6, bottom: 6 },
});
