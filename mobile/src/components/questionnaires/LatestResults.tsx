import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { Column, IconLabel, Row, ScoreRing, Text } from "../../design-system";
import { useFormatters } from "../../i18n/useFormatters";
import { SCORE_BAND_TONES } from "./ScoreBandBadge";

type Result = Pick<Schemas["QuestionnaireResult"], "kind" | "score" | "band" | "takenAt">;

function ResultRing({
  kind,
  result,
}: {
  kind: Schemas["Theme"];
  result: Result | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const name = t(`enums.theme.${kind}`);
  const notTaken = t("support.staff.notTaken");
  const scoreText = result ? t("questionnaires.result.score", { score: result.score }) : notTaken;
  return (
    <Column gap="xs" align="center" fill>
      <ScoreRing
        size={46}
        score={result?.score ?? null}
        tone={result && SCORE_BAND_TONES[result.band]}
        label={`${name}, ${scoreText}`}
      />
      <Column>
        <Text variant="captionMedium" align="center">
          {name}
        </Text>
        <Text variant="small" tone="secondary" align="center">
          {result
            ? `${t(`enums.scoreBand.${result.band}`)}\n${formatDay(result.takenAt)}`
            : notTaken}
        </Text>
      </Column>
    </Column>
  );
}

export function LatestResults({ results }: { results: Result[] }): ReactElement {
  const { t } = useTranslation();
  if (results.length === 0)
    return <IconLabel icon="list-outline" label={t("support.staff.noResults")} />;
  return (
    <Row align="flex-start">
      {ENUM_VALUES.Theme.map((kind) => (
        <ResultRing
          key={kind}
          kind={kind}
          result={results.find((result) => result.kind === kind)}
        />
      ))}
    </Row>
  );
}
