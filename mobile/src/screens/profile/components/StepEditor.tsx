import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DiscardChangesGuard } from "../../../components/DiscardChangesGuard";
import { showToast, StackHeader } from "../../../design-system";
import type { ProfileStep } from "../../../domain/profileSteps";
import type { Profile } from "../../../hooks/profile/useProfile";
import { useProfileStepForm } from "../../../hooks/profile/useProfileStepForm";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { StepLayout } from "./StepLayout";

/** Edits one step of an existing profile. */
export function StepEditor({
  step,
  profile,
}: {
  step: ProfileStep;
  profile: Profile;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const stepForm = useProfileStepForm({ step, profile, keepsDraft: false });
  const [isSaved, setIsSaved] = useState(false);

  // An effect, so that the guard is off before the screen closes.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function confirmSave(): void {
    showToast(
      isOnline
        ? { kind: "success", message: t("profile.saved") }
        : { kind: "info", message: t("profile.savedOffline") },
    );
    setIsSaved(true);
  }

  return (
    <>
      <StepLayout
        stepForm={stepForm}
        header={<StackHeader title={t("profile.editTitle")} />}
        saveLabel={t("common.save")}
        onSaved={confirmSave}
      />
      <DiscardChangesGuard hasUnsavedChanges={stepForm.form.formState.isDirty && !isSaved} />
    </>
  );
}
