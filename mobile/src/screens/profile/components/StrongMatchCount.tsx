import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Icon, Row, Text } from "../../../design-system";
import { useAnnouncement } from "../../../design-system/useAnnouncement";
import type { ValidProfileValues } from "../../../domain/profileForm";
import { useStrongMatchCount } from "../../../hooks/opportunities/useStrongMatchCount";

/** Counts with the unsaved values of step 3. Renders nothing offline or with personalisation off. */
export function StrongMatchCount(): ReactElement | null {
  const values = useWatch({ compute: (formValues: ValidProfileValues) => formValues });
  const count = useStrongMatchCount(values);
  if (count === undefined) return null;
  return <CountMessage count={count} hasPreferredType={values.preferredTypes.length > 0} />;
}

function CountMessage({
  count,
  hasPreferredType,
}: {
  count: number;
  hasPreferredType: boolean;
}): ReactElement {
  const { t } = useTranslation();
  // The type is worth the most points and is below the fold, so a count of 0 points to it first.
  const advice = t(
    hasPreferredType ? "profile.skills.addMoreAdvice" : "profile.skills.chooseTypeAdvice",
  );
  const message = count === 0 ? advice : t("profile.skills.strongMatchCount", { count });
  useAnnouncement(message);
  return (
    <Row gap="sm" justify="center">
      <Icon name={count === 0 ? "bulb-outline" : "sparkles"} size={16} tone="accent" />
      <Text variant="captionMedium">{message}</Text>
    </Row>
  );
}
