import { useEffect, useState, type ReactElement } from "react";
import { findIncompleteStep } from "../../../domain/profileSteps";
import type { Profile } from "../../../hooks/profile/useProfile";
import { useSetupStepDraft } from "../../../hooks/profile/useSetupStepDraft";
import { GuidedStep } from "./GuidedStep";

export function GuidedSetup({ profile }: { profile: Profile | null }): ReactElement {
  const { draft: interruptedStep, saveDraft: saveInterruptedStep } = useSetupStepDraft();
  const [step, setStep] = useState(interruptedStep ?? findIncompleteStep(profile) ?? 1);
  // The profile becomes null again when the server refuses the queued first save.
  if (profile === null && step !== 1) setStep(1);

  useEffect(() => saveInterruptedStep(step), [saveInterruptedStep, step]);

  return (
    <GuidedStep
      key={step}
      step={step}
      profile={profile}
      onChangeStep={setStep}
      onClose={() => saveInterruptedStep(undefined)}
    />
  );
}
