import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { THEME_APPEARANCES } from "../../../components/appearances";
import { IconList } from "../../../components/IconList";
import { Introduction } from "../../../components/Introduction";
import { PinOffer } from "../../../components/pin/PinOffer";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Button, Card, Checkbox, ScrollScreen, useIsLargeText } from "../../../design-system";
import { useIsReadOnly } from "../../../hooks/user/useCurrentUser";

const FACTS = [
  { name: "duration", icon: "time-outline" },
  { name: "readers", icon: "lock-closed-outline" },
  { name: "noDiagnosis", icon: "information-circle-outline" },
] as const;

interface IntroductionStepProps {
  kind: Schemas["Theme"];
  /** Called only with the user's consent. */
  onStart: () => void;
}

export function IntroductionStep({ kind, onStart }: IntroductionStepProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const isLargeText = useIsLargeText();
  const [hasConsent, setHasConsent] = useState(false);
  const [hasPressedStart, setHasPressedStart] = useState(false);
  const isConsentMissing = hasPressedStart && !hasConsent;

  // Under large text it would fill half of the screen as a footer, so it follows the content.
  const consentForm = (
    <>
      <Checkbox
        label={t("questionnaires.introduction.consent")}
        isChecked={hasConsent}
        onChange={setHasConsent}
        error={isConsentMissing ? t("errors.consent_required") : undefined}
      />
      <Button
        label={t("questionnaires.introduction.start")}
        isDisabled={isReadOnly}
        onPress={hasConsent ? onStart : () => setHasPressedStart(true)}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<ScreenHeader backKind="close" title={t(`enums.theme.${kind}`)} />}
      footer={!isLargeText && consentForm}
    >
      <Introduction
        {...THEME_APPEARANCES[kind]}
        title={t(`questionnaires.kinds.${kind}.title`)}
        message={t(`questionnaires.kinds.${kind}.topics`)}
      />
      <Card>
        <IconList
          items={FACTS}
          tone="accent"
          getLabel={(name) => t(`questionnaires.introduction.${name}`)}
        />
      </Card>
      <PinOffer />
      {isLargeText && consentForm}
    </ScrollScreen>
  );
}
