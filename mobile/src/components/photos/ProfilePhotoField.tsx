import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button, colors, getTint, Icon, radii, Row, Text, Touchable } from "../../design-system";
import type { PhotoTarget } from "../../hooks/photos/photoTarget";
import { usePhotoEditor } from "../../hooks/photos/usePhotoEditor";
import { useActiveImports } from "../../hooks/photos/usePhotoImport";
import { useProfilePhoto } from "../../hooks/photos/useProfilePhoto";
import { useIsReadOnly } from "../../hooks/user/useCurrentUser";
import { WriteStatusBadge } from "../WriteStatusBadge";
import { PhotoPicker } from "./PhotoPicker";
import { PhotoWriteNotice } from "./PhotoWriteNotice";
import { ProfileThumbnail } from "./ProfileThumbnail";

const TARGET: PhotoTarget = { kind: "profile" };
const DIAMETER = 76;
const STATUS_ICONS = { pending: "cloud-upload", failed: "alert", refused: "alert" } as const;

export function ProfilePhotoField(): ReactElement {
  const { t } = useTranslation();
  const { photo, write } = useProfilePhoto();
  const { removePhoto } = usePhotoEditor();
  const isReadOnly = useIsReadOnly();
  const isPreparing = useActiveImports(TARGET).length > 0;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasFailed = write !== undefined && write.status !== "pending";
  const label = t(photo ? "photos.profile.change" : "photos.profile.add");

  return (
    <>
      <Touchable
        label={label}
        accessibilityHint={write && t(`common.writeStatus.${hasFailed ? "failed" : "pending"}`)}
        aria-busy={isPreparing}
        disabled={isReadOnly}
        onPress={() => setIsPickerOpen(true)}
      >
        <View style={[styles.circle, !photo && styles.empty]}>
          <Icon name="camera-outline" size={22} tone="accent" />
          <Text variant="small" tone="accent" maxFontSizeMultiplier={1.4}>
            {t("photos.profile.label")}
          </Text>
          <ProfileThumbnail />
          {isPreparing && (
            <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
          )}
        </View>
        {(photo ?? write) && (
          <View style={[styles.badge, hasFailed && styles.failedBadge]}>
            <Icon name={write ? STATUS_ICONS[write.status] : "camera"} size={14} tone="onAccent" />
          </View>
        )}
      </Touchable>
      <PhotoPicker
        isVisible={isPickerOpen}
        title={label}
        options={{ target: TARGET, maxCount: 1 }}
        onClose={() => setIsPickerOpen(false)}
      >
        {write?.status === "pending" && (
          <Row>
            <WriteStatusBadge status="pending" />
          </Row>
        )}
        {write && (
          <PhotoWriteNotice
            write={write}
            message={t("photos.profile.notSaved")}
            discardLabel={t("photos.cancelChange")}
          />
        )}
        {photo && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t("photos.profile.remove")}
            onPress={() => {
              setIsPickerOpen(false);
              void removePhoto(TARGET, photo.id);
            }}
          />
        )}
      </PhotoPicker>
    </>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: DIAMETER / 2,
    borderWidth: 1,
    borderColor: getTint("accent", 0.6),
  },
  empty: { borderStyle: "dashed" },
  spinner: { position: "absolute", inset: 0, backgroundColor: colors.sheet },
  badge: {
    position: "absolute",
    right: 0,
    bottom: 0,
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  failedBadge: { backgroundColor: colors.danger },
});
