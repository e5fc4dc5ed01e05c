import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { Badge, Row } from "../../design-system";

const MAX_REASON_COUNT = 2;

export function MatchReasons({ match }: { match: Schemas["Match"] }): ReactElement | null {
  const { t } = useTranslation();
  const { points, sharedSkillCount, skillCount, isHomeRegion } = match;
  const reasons = [
    points.skills > 0 &&
      t("opportunityCard.reasons.skills", { shared: sharedSkillCount, count: skillCount }),
    points.region > 0 &&
      t(
        isHomeRegion
          ? "opportunityCard.reasons.homeRegion"
          : "opportunityCard.reasons.preferredRegion",
      ),
    points.sector > 0 && t("opportunityCard.reasons.sector"),
    points.type > 0 && t("opportunityCard.reasons.type"),
    points.education > 0 && t("opportunityCard.reasons.education"),
  ].filter((reason) => reason !== false);
  if (reasons.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {reasons.slice(0, MAX_REASON_COUNT).map((reason) => (
        <Badge key={reason} icon="checkmark" tone="success" label={reason} />
      ))}
    </Row>
  );
}
