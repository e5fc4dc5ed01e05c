import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import {
  useQuestionnaireDraft,
  type QuestionnaireDraft,
} from "../../hooks/questionnaires/useQuestionnaireDraft";
import { submitQuestionnaireWrite } from "../../hooks/questionnaires/writes";
import { useEnqueueWrite } from "../../hooks/useEnqueueWrite";
import type { ScreenProps } from "../../navigation/types";
import { IntroductionStep } from "./components/IntroductionStep";
import { ItemStep } from "./components/ItemStep";

export function QuestionnaireScreen({
  navigation,
  route,
}: ScreenProps<"Questionnaire">): ReactElement {
  const { kind } = route.params;
  const { draft, saveDraft } = useQuestionnaireDraft(kind);
  const enqueueSubmission = useEnqueueWrite(submitQuestionnaireWrite);
  // Keeps the last item on screen during the transition, after the stored draft is deleted.
  const [submittedDraft, setSubmittedDraft] = useState<QuestionnaireDraft>();
  const visibleDraft = submittedDraft ?? draft;

  async function submitDraft(completedDraft: QuestionnaireDraft): Promise<void> {
    setSubmittedDraft(completedDraft);
    const { resultId: id, answers } = completedDraft;
    const isQueued = await enqueueSubmission({ id, kind, answers, healthDataConsent: true });
    if (!isQueued) {
      setSubmittedDraft(undefined);
      return;
    }
    saveDraft(undefined);
    navigation.replace("QuestionnaireResult", { kind });
  }

  if (!visibleDraft) {
    return (
      <IntroductionStep
        kind={kind}
        onStart={() => saveDraft({ resultId: randomUUID(), answers: [], itemIndex: 0 })}
      />
    );
  }
  return (
    <ItemStep
      kind={kind}
      draft={visibleDraft}
      isSubmitting={submittedDraft !== undefined}
      onChange={saveDraft}
      onErase={() => saveDraft(undefined)}
      onSubmit={() => void submitDraft(visibleDraft)}
    />
  );
}
