import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProfileAvatar } from "../../../components/photos/ProfileAvatar";
import { WriteStatusBadge } from "../../../components/WriteStatusBadge";
import { Column, IconLabel, Row, Text, useIsLargeText } from "../../../design-system";
import type { Profile } from "../../../hooks/profile/useProfile";
import { updateProfileWrite } from "../../../hooks/profile/writes";
import { useQueuedWrites } from "../../../hooks/useQueuedWrites";
import { useFormatters } from "../../../i18n/useFormatters";

export const AVATAR_SIZE = 72;
/** A longer name gets smaller type, which keeps the steps in view on a small screen. */
const MAX_TITLE_LENGTH = 32;

export function ProfileHeader({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatLocation } = useFormatters();
  const pendingWrites = useQueuedWrites(updateProfileWrite, (write) => write.status === "pending");
  return (
    <Row gap="lg" wrap={isLargeText}>
      <ProfileAvatar name={profile.fullName} size={AVATAR_SIZE} />
      <Column gap="xs" fill style={isLargeText && { minWidth: "100%" }}>
        <Text
          variant={profile.fullName.length > MAX_TITLE_LENGTH ? "heading" : "title"}
          role="heading"
        >
          {profile.fullName}
        </Text>
        <Text variant="caption" tone="secondary">
          {t(`enums.category.${profile.category}`)}
        </Text>
        <Row wrap gap="sm">
          <IconLabel icon="location-outline" label={formatLocation(profile)} />
          {pendingWrites.length > 0 && <WriteStatusBadge status="pending" />}
        </Row>
      </Column>
    </Row>
  );
}
