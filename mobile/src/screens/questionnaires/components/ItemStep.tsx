import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { LIMITS } from "../../../api/constants";
import type { Schemas } from "../../../api/types";
import { ThemeBadge } from "../../../components/requests/RequestBadges";
import { ScreenHeader } from "../../../components/ScreenHeader";
import {
  Button,
  Column,
  ConfirmSheet,
  Row,
  ScrollScreen,
  StepProgress,
  Text,
  useIsShortWindow,
} from "../../../design-system";
import { useAnnouncement } from "../../../design-system/useAnnouncement";
import type { QuestionnaireDraft } from "../../../hooks/questionnaires/useQuestionnaireDraft";
import { AnswerOptions } from "./AnswerOptions";

interface ItemStepProps {
  kind: Schemas["Theme"];
  draft: QuestionnaireDraft;
  isSubmitting: boolean;
  onChange: (draft: QuestionnaireDraft) => void;
  onErase: () => void;
  onSubmit: () => void;
}

export function ItemStep({
  kind,
  draft,
  isSubmitting,
  onChange,
  onErase,
  onSubmit,
}: ItemStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A compact statement keeps all five answers visible.
  const isCompact = useIsShortWindow();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const { answers, itemIndex } = draft;
  const isLastItem = itemIndex === LIMITS.questionnaireItemCount - 1;
  const statements = t(`questionnaires.kinds.${kind}.items`, { returnObjects: true });
  const statement = statements[itemIndex] ?? "";
  useAnnouncement(statement);

  function showItem(nextIndex: number): void {
    onChange({ ...draft, itemIndex: nextIndex });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function saveAnswer(answer: number): void {
    const nextAnswers = [...answers];
    nextAnswers[itemIndex] = answer;
    onChange({ ...draft, answers: nextAnswers });
  }

  // Android's back button dispatches GO_BACK and shows the previous item; other actions leave the screen.
  usePreventRemove(itemIndex > 0, ({ data: { action } }) => {
    if (action.type === "GO_BACK") showItem(itemIndex - 1);
    else navigation.dispatch(action);
  });

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={
        <ScreenHeader backKind="close" onBack={() => navigation.dispatch(StackActions.pop())}>
          <StepProgress step={itemIndex + 1} stepCount={LIMITS.questionnaireItemCount} />
        </ScreenHeader>
      }
      footer={
        <Row gap="sm" align="stretch">
          {itemIndex > 0 && (
            <Button
              variant="secondary"
              label={t("common.back")}
              onPress={() => showItem(itemIndex - 1)}
            />
          )}
          <Button
            fill
            label={t(isLastItem ? "questionnaires.item.finish" : "questionnaires.item.next")}
            isDisabled={answers[itemIndex] === undefined}
            isLoading={isSubmitting}
            onPress={isLastItem ? onSubmit : () => showItem(itemIndex + 1)}
          />
        </Row>
      }
    >
      {!isCompact && (
        <Row>
          <ThemeBadge theme={kind} />
        </Row>
      )}
      <Column gap="sm">
        <Text tone="secondary">{t(`questionnaires.kinds.${kind}.period`)}</Text>
        <Text
          variant={isCompact ? "heading" : "display"}
          role="heading"
          style={!isCompact && styles.statement}
        >
          {statement}
        </Text>
      </Column>
      <AnswerOptions label={statement} value={answers[itemIndex]} onChange={saveAnswer} />
      {answers.length > 0 && (
        <Button
          variant="text"
          label={t("questionnaires.erase.action")}
          onPress={() => setIsConfirmingErase(true)}
        />
      )}
      <ConfirmSheet
        isDestructive
        isVisible={isConfirmingErase}
        icon="trash"
        title={t("questionnaires.erase.title")}
        message={t("questionnaires.erase.message")}
        confirmLabel={t("questionnaires.erase.confirm")}
        onConfirm={onErase}
        onClose={() => setIsConfirmingErase(false)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // Three lines, so that the options stay at the same position from one item to the next.
  statement: { minHeight: 90, fontSize: 24, lineHeight: 30 },
});
