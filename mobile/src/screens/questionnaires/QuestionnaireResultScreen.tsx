import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { ScreenHeader } from "../../components/ScreenHeader";
import {
  Button,
  Card,
  IconLabel,
  ScrollScreen,
  SectionTitle,
  StateMessage,
  useIsShortWindow,
} from "../../design-system";
import { useQuestionnaireResults } from "../../hooks/questionnaires/useQuestionnaireResults";
import { useIsReadOnly } from "../../hooks/user/useCurrentUser";
import { useFormatters } from "../../i18n/useFormatters";
import type { ScreenProps } from "../../navigation/types";
import { ResultSummary } from "./components/ResultSummary";
import { ScoreTrend } from "./components/ScoreTrend";
import { UnscoredSubmission } from "./components/UnscoredSubmission";

export function QuestionnaireResultScreen({
  navigation,
  route,
}: ScreenProps<"QuestionnaireResult">): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const isReadOnly = useIsReadOnly();
  const isShortWindow = useIsShortWindow();
  const { query, results, queuedSubmission, cooldownEndDate } = useQuestionnaireResults(kind);
  const [latestResult] = results;
  const openQuestionnaire = (): void => navigation.replace("Questionnaire", { kind });

  function renderContent(): ReactElement {
    if (queuedSubmission) return <UnscoredSubmission write={queuedSubmission} />;
    if (!query.data) return <QueryPlaceholder query={query} shape="gauge" />;
    if (!latestResult) {
      return (
        <StateMessage
          shape="gauge"
          icon="list"
          title={t("questionnaires.list.notTaken")}
          message={t("questionnaires.introduction.duration")}
          action={{ label: t("questionnaires.introduction.start"), onPress: openQuestionnaire }}
        />
      );
    }
    return (
      <>
        <ResultSummary result={latestResult} />
        <Card>
          <SectionTitle
            title={t("questionnaires.result.trendTitle")}
            subtitle={results.length === 1 ? t("questionnaires.result.firstResult") : undefined}
          />
          {results.length > 1 && <ScoreTrend results={results} />}
          {cooldownEndDate ? (
            <IconLabel
              icon="calendar-outline"
              label={t("questionnaires.result.cooldown", {
                day: formatDay(cooldownEndDate, "long"),
              })}
            />
          ) : (
            <Button
              isCompact
              variant="secondary"
              icon="refresh"
              label={t("questionnaires.result.retake")}
              isDisabled={isReadOnly}
              onPress={openQuestionnaire}
            />
          )}
        </Card>
      </>
    );
  }

  return (
    <ScrollScreen
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          backKind="close"
          title={t(`enums.theme.${kind}`)}
          updatedAt={query.dataUpdatedAt}
        />
      }
      footer={
        <>
          <Button
            variant={latestResult && !queuedSubmission ? "primary" : "secondary"}
            icon="chatbubbles"
            label={t("questionnaires.result.requestSupport")}
            isDisabled={isReadOnly}
            onPress={() => navigation.replace("NewRequest", { theme: kind })}
          />
          {!isShortWindow && (
            <Button variant="text" label={t("common.notNow")} onPress={() => navigation.goBack()} />
          )}
        </>
      }
    >
      {renderContent()}
    </ScrollScreen>
  );
}
