import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import {
  SCORE_BAND_TONES,
  ScoreBandBadge,
} from "../../../components/questionnaires/ScoreBandBadge";
import { openDialler } from "../../../components/requests/openDialler";
import { Column, Notice, ScoreRing, Text } from "../../../design-system";
import { useConfig } from "../../../hooks/useConfig";

export function ResultSummary({
  result: { kind, score, band, suggestsSupport, suggestsHelpline },
}: {
  result: Schemas["QuestionnaireResult"];
}): ReactElement {
  const { t } = useTranslation();
  const helpline = useConfig().data?.emergencyNumbers.helpline;
  return (
    <>
      <Column gap="md" align="center">
        <ScoreRing
          size={132}
          score={score}
          tone={SCORE_BAND_TONES[band]}
          label={t("questionnaires.result.score", { score })}
        />
        <ScoreBandBadge band={band} />
        <Column gap="sm">
          <Text variant="title" role="heading" align="center">
            {t(`questionnaires.kinds.${kind}.${band}.title`)}
          </Text>
          <Text tone="secondary" align="center">
            {t(`questionnaires.kinds.${kind}.${band}.message`)}
            {suggestsSupport && ` ${t("questionnaires.result.supportSuggestion")}`}
          </Text>
          <Text variant="caption" tone="tertiary" align="center">
            {t("questionnaires.result.noDiagnosis")}
          </Text>
        </Column>
      </Column>
      {suggestsHelpline && helpline ? (
        <Notice
          icon="call-outline"
          tone="danger"
          message={t("questionnaires.result.helpline")}
          action={{
            label: t("questionnaires.result.callHelpline", { number: helpline }),
            onPress: () => openDialler(helpline),
          }}
        />
      ) : null}
    </>
  );
}
