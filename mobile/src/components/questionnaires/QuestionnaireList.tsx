import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { Column, IconTile, ListGroup, ListRow, SectionTitle } from "../../design-system";
import { useQuestionnaireDraft } from "../../hooks/questionnaires/useQuestionnaireDraft";
import { useQuestionnaireResults } from "../../hooks/questionnaires/useQuestionnaireResults";
import { useFormatters } from "../../i18n/useFormatters";
import { THEME_APPEARANCES } from "../appearances";
import { ScoreBandBadge } from "./ScoreBandBadge";

function QuestionnaireRow({ kind }: { kind: Schemas["Theme"] }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatRelativeDay } = useFormatters();
  const navigation = useNavigation();
  const { draft } = useQuestionnaireDraft(kind);
  const { query, results, queuedSubmission, cooldownEndDate } = useQuestionnaireResults(kind);
  const [latestResult] = results;
  const band = queuedSubmission ? undefined : latestResult?.band;
  const opensResult = !draft && (latestResult !== undefined || queuedSubmission !== undefined);
  const { icon, tone } = THEME_APPEARANCES[kind];

  function getHint(): string | undefined {
    if (draft) return t("questionnaires.list.resume", { number: draft.itemIndex + 1 });
    if (queuedSubmission) return t(`questionnaires.unscored.${queuedSubmission.status}`);
    if (!latestResult) return query.data && t("questionnaires.list.notTaken");
    if (!cooldownEndDate)
      return t("questionnaires.list.takenOn", { day: formatDay(latestResult.takenAt) });
    return t("questionnaires.list.cooldown", {
      day: formatRelativeDay(latestResult.takenAt),
      retakeDay: formatDay(cooldownEndDate),
    });
  }

  return (
    <ListRow
      label={t(`enums.theme.${kind}`)}
      hint={getHint()}
      value={band && t(`enums.scoreBand.${band}`)}
      leading={<IconTile name={icon} tone={tone} size={42} />}
      trailing={band && <ScoreBandBadge band={band} />}
      onPress={() =>
        navigation.navigate(opensResult ? "QuestionnaireResult" : "Questionnaire", { kind })
      }
    />
  );
}

export function QuestionnaireList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <SectionTitle
        title={t("questionnaires.list.title")}
        subtitle={t("questionnaires.list.subtitle")}
      />
      <ListGroup>
        {ENUM_VALUES.Theme.map((kind) => (
          <QuestionnaireRow key={kind} kind={kind} />
        ))}
      </ListGroup>
    </Column>
  );
}
