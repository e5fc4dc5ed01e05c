import type { ReactElement, ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { ProfilePhotoField } from "../../../components/photos/ProfilePhotoField";
import { StatusNotices } from "../../../components/StatusNotices";
import {
  Button,
  Column,
  Notice,
  Row,
  ScrollScreen,
  Text,
  useIsShortWindow,
} from "../../../design-system";
import { useAnnouncement } from "../../../design-system/useAnnouncement";
import { STEP_NAMES } from "../../../domain/profileSteps";
import type { ProfileStepForm } from "../../../hooks/profile/useProfileStepForm";
import { useIsReadOnly } from "../../../hooks/user/useCurrentUser";
import { BackgroundFields } from "./BackgroundFields";
import { IdentityFields } from "./IdentityFields";
import { SkillFields } from "./SkillFields";
import { StrongMatchCount } from "./StrongMatchCount";

interface StepLayoutProps {
  stepForm: ProfileStepForm;
  header: ReactNode;
  subtitle?: string;
  saveLabel: string;
  onSaved: () => void;
  /** In the footer, or after the fields in a short window. */
  secondaryAction?: ReactNode;
}

export function StepLayout({
  stepForm,
  header,
  subtitle,
  saveLabel,
  onSaved,
  secondaryAction,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const isReadOnly = useIsReadOnly();
  const { step, form, refusalCode, saveStep } = stepForm;
  const { scrollRef, ...fieldScroll } = stepForm.fieldScroll;
  const title = t(`profile.${STEP_NAMES[step]}.title`);
  // A step replaces the previous one without a navigation event for the screen reader.
  useAnnouncement(title);

  function submitForm(): void {
    Keyboard.dismiss();
    void saveStep(onSaved);
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        scrollRef={scrollRef}
        header={
          <>
            {header}
            <StatusNotices />
          </>
        }
        footer={
          !isReadOnly && (
            <>
              {step === 3 && <StrongMatchCount />}
              <Button
                label={saveLabel}
                isLoading={form.formState.isSubmitting}
                onPress={submitForm}
              />
              {!isShortWindow && secondaryAction}
            </>
          )
        }
      >
        <Column gap="screen" style={isReadOnly && styles.readOnly}>
          <Row gap="md">
            <Column gap="xs" fill>
              <Text variant="display" role="heading">
                {title}
              </Text>
              {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
            </Column>
            {step === 1 && <ProfilePhotoField />}
          </Row>
          {refusalCode && (
            <Notice
              icon="alert-circle-outline"
              tone="danger"
              message={t(`errors.${refusalCode}`)}
            />
          )}
          {step === 1 && <IdentityFields {...fieldScroll} />}
          {step === 2 && <BackgroundFields />}
          {step === 3 && <SkillFields {...fieldScroll} />}
          {isShortWindow && !isReadOnly && secondaryAction}
        </Column>
      </ScrollScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ readOnly: { pointerEvents: "none" } });
