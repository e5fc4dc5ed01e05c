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
} from "../../../design-system";
import { useMatchReasons, type MatchDescription, type MatchFactor } from "./useMatchReasons";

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
  const tone = points > 0 ? "primary" : "secondary";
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
      <Text variant="label" tone={tone} fill>
        {reason}
      </Text>
      <Text variant="label" tone={tone}>{`${points} / ${maxPoints}`}</Text>
    </Row>
  );
}

export function MatchBreakdown(props: MatchDescription): ReactElement {
  const { t } = useTranslation();
  const reasons = useMatchReasons(props);
  const { score, points, maxPoints } = props.match;
  const level = getMatchLevel(score);
  return (
    <Card isHighlighted={level === "strong"}>
      <Row gap="md">
        <ScoreRing size={60} score={score} label={t("opportunityCard.score", { score })} />
        <Column fill>
          <SectionTitle
            title={t(`opportunities.match.${level}`)}
            subtitle={t("opportunities.match.subtitle")}
          />
        </Column>
      </Row>
      <Divider />
      <Column gap="sm" role="list">
        {FACTORS.map((factor) => (
          <FactorRow
            key={factor}
            reason={reasons[factor]}
            points={points[factor]}
            maxPoints={maxPoints[factor]}
          />
        ))}
      </Column>
    </Card>
  );
}
