import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "../../api/types";
import {
  Badge,
  Card,
  Divider,
  IconLabel,
  Row,
  ScoreRing,
  spacing,
  Touchable,
} from "../../design-system";
import { isOpportunityClosed } from "../../domain/deadline";
import { useApplication } from "../../hooks/applications/useApplications";
import { useCurrentUser } from "../../hooks/user/useCurrentUser";
import { useFormatters } from "../../i18n/useFormatters";
import { ApplicationBadges } from "../applications/ApplicationBadges";
import { describeBadges } from "../applications/describeBadges";
import { FavouriteButton } from "../favourites/FavouriteButton";
import { CardHeading } from "./CardHeading";
import { listMatchReasons } from "./listMatchReasons";
import { useDeadlineLabel } from "./useDeadlineLabel";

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
  // The setting can be switched off offline, while cached cards still hold scores.
  const { personalisationEnabled } = useCurrentUser();
  const application = useApplication(opportunity.id);
  const deadline = useDeadlineLabel(opportunity);
  const location = formatLocation(opportunity);
  const isClosed = isOpportunityClosed(opportunity);
  const match =
    matchDetail !== "none" && personalisationEnabled && !isClosed ? opportunity.match : null;
  const scoreLabel = match ? t("opportunityCard.score", { score: match.score }) : "";
  const reasons = match && matchDetail === "reasons" ? listMatchReasons(match, t) : [];
  const accessibilityLabelParts = [
    pickText(opportunity.titleFr, opportunity.titleEn),
    t(`enums.opportunityType.${opportunity.type}`),
    opportunity.organiser,
    location,
    distanceLabel,
    deadline?.label,
    scoreLabel,
    ...reasons,
    isClosed && t("opportunityCard.closed"),
    application && describeBadges(application, t),
  ];

  return (
    <View>
      <Touchable
        label={accessibilityLabelParts.filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("OpportunityDetail", { opportunityId: opportunity.id })}
      >
        <Card isHighlighted={isHighlighted}>
          <CardHeading
            opportunity={opportunity}
            trailing={match && <ScoreRing score={match.score} label={scoreLabel} />}
          />
          {reasons.length > 0 && (
            <Row wrap gap="xs">
              {reasons.map((reason) => (
                <Badge key={reason} icon="checkmark" tone="success" label={reason} />
              ))}
            </Row>
          )}
          <Divider />
          <Row wrap style={styles.bottomLine}>
            <IconLabel icon="location-outline" label={location} />
            {deadline && (
              <IconLabel icon="time-outline" tone={deadline.tone} label={deadline.label} />
            )}
            {distanceLabel ? (
              <IconLabel icon="navigate" tone="accent" label={distanceLabel} />
            ) : null}
            {children}
            {application && <ApplicationBadges application={application} />}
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
  bottomLine: {
    alignContent: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    minHeight: 22,
    paddingRight: spacing.xl,
  },
  favourite: { position: "absolute", right: 6, bottom: 6 },
});
