import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { Column, IconLabel, Row, ScoreRing, Text, useIsLargeText } from "../../design-system";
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
  const isLargeText = useIsLargeText();
  const name = t(`enums.theme.${kind}`);
  const notTaken = t("support.staff.notTaken");
  const scoreText = result ? t("questionnaires.result.score", { score: result.score }) : notTaken;
  const Layout = isLargeText ? Row : Column;
  const textAlign = isLargeText ? undefined : "center";
  return (
    <Layout gap={isLargeText ? "md" : "xs"} align="center" fill={!isLargeText}>
      <ScoreRing
        size={46}
        score={result?.score ?? null}
        tone={result && SCORE_BAND_TONES[result.band]}
        label={`${name}, ${scoreText}`}
      />
      <Column fill={isLargeText}>
        <Text variant="captionMedium" align={textAlign}>
          {name}
        </Text>
        <Text variant="small" tone="secondary" align={textAlign}>
          {result
            ? `${t(`enums.scoreBand.${result.band}`)}\n${formatDay(result.takenAt)}`
            : notTaken}
        </Text>
      </Column>
    </Layout>
  );
}

export function LatestResults({ results }: { results: Result[] }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  if (results.length === 0) {
    return <IconLabel icon="list-outline" label={t("support.staff.noResults")} />;
  }
  const rings = ENUM_VALUES.Theme.map((kind) => (
    <ResultRing key={kind} kind={kind} result={results.find((result) => result.kind === kind)} />
  ));
  return isLargeText ? <Column gap="md">{rings}</Column> : <Row align="flex-start">{rings}</Row>;
}
