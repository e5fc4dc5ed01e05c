import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { THEME_APPEARANCES } from "../../../components/appearances";
import { PinOffer } from "../../../components/pin/PinOffer";
import { StatusNotices } from "../../../components/StatusNotices";
import {
  Button,
  Card,
  Checkbox,
  Column,
  Icon,
  IconTile,
  Row,
  ScrollScreen,
  StackHeader,
  Text,
} from "../../../design-system";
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
  const [hasConsent, setHasConsent] = useState(false);
  const [hasPressedStart, setHasPressedStart] = useState(false);
  const { icon, tone } = THEME_APPEARANCES[kind];
  const isConsentMissing = hasPressedStart && !hasConsent;

  return (
    <ScrollScreen
      header={
        <>
          <StackHeader backKind="close" title={t(`enums.theme.${kind}`)} />
          <StatusNotices />
        </>
      }
      footer={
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
      }
    >
      <Column gap="md">
        <Row gap="md">
          <IconTile name={icon} tone={tone} />
          <Text variant="title" role="heading" fill>
            {t(`questionnaires.kinds.${kind}.title`)}
          </Text>
        </Row>
        <Text tone="secondary">{t(`questionnaires.kinds.${kind}.topics`)}</Text>
      </Column>
      <Card>
        {FACTS.map((fact) => (
          <Row key={fact.name} gap="md" align="flex-start">
            <Icon name={fact.icon} tone="accent" />
            <Text fill>{t(`questionnaires.introduction.${fact.name}`)}</Text>
          </Row>
        ))}
      </Card>
      <PinOffer />
    </ScrollScreen>
  );
}
