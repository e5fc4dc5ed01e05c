import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Button, showToast, StackHeader, StepProgress } from "../../../design-system";
import { PROFILE_STEPS, STEP_NAMES, type ProfileStep } from "../../../domain/profileSteps";
import type { Profile } from "../../../hooks/profile/useProfile";
import { useProfileStepForm } from "../../../hooks/profile/useProfileStepForm";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { StepLayout } from "./StepLayout";

/** The header button and Android's back button dispatch GO_BACK; the iOS swipe dispatches POP. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

interface GuidedStepProps {
  step: ProfileStep;
  profile: Profile | null;
  onChangeStep: (step: ProfileStep) => void;
  /** Called before the screen leaves the stack, by any means. */
  onClose: () => void;
}

export function GuidedStep({
  step,
  profile,
  onChangeStep,
  onClose,
}: GuidedStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const stepForm = useProfileStepForm({ step, profile, keepsDraft: true });
  const previousStep = PROFILE_STEPS.find((candidate) => candidate === step - 1);
  const nextStep = PROFILE_STEPS.find((candidate) => candidate === step + 1);

  async function leaveStep(action: NavigationAction): Promise<void> {
    const isBackAction = BACK_ACTION_TYPES.includes(action.type);
    // Only "Continue" and "Save and finish later" create a profile; until then the input is a draft.
    if (isBackAction && profile) await stepForm.saveStep();
    if (isBackAction && previousStep) {
      onChangeStep(previousStep);
      return;
    }
    onClose();
    navigation.dispatch(action);
  }

  usePreventRemove(true, ({ data }) => void leaveStep(data.action));

  function openHome(): void {
    if (!isOnline) showToast({ kind: "info", message: t("profile.savedOffline") });
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Home" }));
  }

  return (
    <StepLayout
      stepForm={stepForm}
      header={
        <StackHeader>
          <StepProgress step={step} stepCount={PROFILE_STEPS.length} />
        </StackHeader>
      }
      subtitle={t(isOnline ? `profile.${STEP_NAMES[step]}.message` : "profile.canContinueOffline")}
      saveLabel={t(nextStep ? "common.continue" : "profile.seeMatches")}
      onSaved={nextStep ? () => onChangeStep(nextStep) : openHome}
      secondaryAction={
        // On a small screen, two buttons above the keyboard would cover the focused field.
        nextStep &&
        !isKeyboardVisible && (
          <Button
            variant="text"
            label={t("profile.finishLater")}
            onPress={() => void stepForm.saveStep(openHome)}
          />
        )
      }
    />
  );
}
