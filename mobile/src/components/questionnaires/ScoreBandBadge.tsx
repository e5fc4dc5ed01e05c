import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { Badge, type Tone } from "../../design-system";

export const SCORE_BAND_TONES: Record<Schemas["ScoreBand"], Tone> = {
  low: "warning",
  medium: "info",
  high: "success",
};

export function ScoreBandBadge({ band }: { band: Schemas["ScoreBand"] }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={SCORE_BAND_TONES[band]} label={t(`enums.scoreBand.${band}`)} />;
}
