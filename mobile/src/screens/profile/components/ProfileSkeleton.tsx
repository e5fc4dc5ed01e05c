import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Row, SkeletonBlock } from "../../../design-system";
import { PROFILE_STEPS } from "../../../domain/profileSteps";
import { AVATAR_SIZE } from "./ProfileHeader";

export function ProfileSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg" accessible role="progressbar" aria-label={t("common.loading")}>
      <Row gap="lg">
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} />
        <Column gap="sm" fill>
          <SkeletonBlock width="70%" height={22} />
          <SkeletonBlock width="50%" height={12} />
          <SkeletonBlock width="40%" height={12} />
        </Column>
      </Row>
      <Card>
        {PROFILE_STEPS.map((step) => (
          <Row key={step} gap="md">
            <SkeletonBlock width={40} height={40} />
            <Column gap="sm" fill>
              <SkeletonBlock width="45%" />
              <SkeletonBlock width="70%" height={11} />
            </Column>
          </Row>
        ))}
      </Card>
    </Column>
  );
}
