import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Badge,
  Icon,
  ListGroup,
  ListRow,
  type IconName,
  useIsLargeText,
} from "../../../design-system";
import {
  listMissingFields,
  PROFILE_STEPS,
  STEP_NAMES,
  type ProfileStep,
} from "../../../domain/profileSteps";
import type { Profile } from "../../../hooks/profile/useProfile";

const STEP_ICONS: Record<ProfileStep, IconName> = {
  1: "person-outline",
  2: "school-outline",
  3: "construct-outline",
};

interface StepListProps {
  profile: Profile;
  onOpenStep: (step: ProfileStep) => void;
}

function StepRow({
  profile,
  step,
  onOpenStep,
}: StepListProps & { step: ProfileStep }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const missingLabels = listMissingFields(profile, step).map((name) =>
    t(`profile.missingFields.${name}`),
  );
  const isComplete = missingLabels.length === 0;
  const statusLabel = t(isComplete ? "profile.complete" : "profile.incomplete");
  const summaries: Partial<Record<ProfileStep, string>> = {
    2: profile.educationLevel ? t(`enums.educationLevel.${profile.educationLevel}`) : undefined,
    3: t("profile.skillCount", { count: profile.skills.length }),
  };
  return (
    <ListRow
      icon={STEP_ICONS[step]}
      label={t(`profile.${STEP_NAMES[step]}.name`)}
      hint={
        isComplete ? summaries[step] : t("profile.missing", { fields: missingLabels.join(", ") })
      }
      value={statusLabel}
      trailing={
        isComplete && !isLargeText ? (
          <Icon name="checkmark-circle" tone="success" />
        ) : (
          <Badge tone={isComplete ? "success" : "accent"} label={statusLabel} />
        )
      }
      onPress={() => onOpenStep(step)}
    />
  );
}

export function StepList(props: StepListProps): ReactElement {
  return (
    <ListGroup>
      {PROFILE_STEPS.map((step) => (
        <StepRow key={step} step={step} {...props} />
      ))}
    </ListGroup>
  );
}
