import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row, SkeletonBlock } from "../../../design-system";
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
      <SkeletonBlock height={184} />
    </Column>
  );
}
