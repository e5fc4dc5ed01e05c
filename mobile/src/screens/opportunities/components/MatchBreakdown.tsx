import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../api/constants";
import {
  Card,
  Column,
  Divider,
  Icon,
  Row,
  ScoreRing,
  SectionTitle,
  Text,
  useIsLargeText,
} from "../../../design-system";
import {
  useFactorDescriptions,
  type MatchDescription,
  type MatchFactor,
} from "./useFactorDescriptions";

const FACTORS: MatchFactor[] = ["type", "region", "skills", "sector", "education"];
const PARTIAL_MATCH_SCORE = 40;

function getMatchLevel(score: number): "strong" | "partial" | "weak" {
  if (score >= LIMITS.strongMatchScore) return "strong";
  return score >= PARTIAL_MATCH_SCORE ? "partial" : "weak";
}

interface FactorRowProps {
  reason: string;
  points: number;
  maxPoints: number;
}

function FactorRow({ reason, points, maxPoints }: FactorRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const tone = points > 0 ? "primary" : "secondary";
  const pointsText = (
    <Text
      variant={isLargeText ? "labelBold" : "label"}
      tone={tone}
    >{`${points} / ${maxPoints}`}</Text>
  );
  return (
    <Row
      gap="sm"
      accessible
      role="listitem"
      aria-label={t("opportunities.match.factor", { reason, points, maxPoints })}
    >
      {points > 0 ? (
        <Icon name={points === maxPoints ? "checkmark-circle" : "contrast"} tone="success" />
      ) : (
        <Icon name="ellipse-outline" tone="tertiary" />
      )}
      <Column fill>
        <Text variant="label" tone={tone}>
          {reason}
        </Text>
        {isLargeText && pointsText}
      </Column>
      {!isLargeText && pointsText}
    </Row>
  );
}

export function MatchBreakdown(props: MatchDescription): ReactElement {
  const { t } = useTranslation();
  const descriptions = useFactorDescriptions(props);
  const { score, points, maxPoints } = props.match;
  const isLargeText = useIsLargeText();
  const level = getMatchLevel(score);
  const HeaderLayout = isLargeText ? Column : Row;
  return (
    <Card isHighlighted={level === "strong"}>
      <HeaderLayout gap="md">
        <ScoreRing
          size={isLargeText ? 88 : 60}
          score={score}
          label={t("opportunityCard.score", { score })}
        />
        <Column fill={!isLargeText}>
          <SectionTitle
            title={t(`opportunities.match.${level}`)}
            subtitle={t("opportunities.match.subtitle")}
          />
        </Column>
      </HeaderLayout>
      <Divider />
      <Column gap={isLargeText ? "lg" : "sm"} role="list">
        {FACTORS.map((factor) => (
          <FactorRow
            key={factor}
            reason={descriptions[factor]}
            points={points[factor]}
            maxPoints={maxPoints[factor]}
          />
        ))}
      </Column>
    </Card>
  );
}
