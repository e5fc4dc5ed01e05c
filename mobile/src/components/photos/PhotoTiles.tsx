import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, getTint, Icon, radii, sizes, spacing, Text, Touchable } from "../../design-system";
import { useUploadPercent } from "../../hooks/photos/uploadProgress";
import type { PhotoItem } from "../../hooks/photos/useRequestPhotos";
import { formatByteCount } from "./formatByteCount";
import { PhotoThumbnail } from "./PhotoThumbnail";

/** A tile cannot grow with its text; its accessibility label holds the same information. */
export const MAX_TILE_FONT_SCALE = 1.3;

interface UploadOverlayProps {
  isPending: boolean;
  percent: number | undefined;
}

function UploadOverlay({ isPending, percent }: UploadOverlayProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.overlay}>
      {percent === undefined ? (
        <Icon
          name={isPending ? "cloud-upload-outline" : "alert-circle"}
          tone={isPending ? "primary" : "danger"}
          size={22}
        />
      ) : (
        <>
          <Text variant="labelBold" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
            {t("photos.percent", { percent })}
          </Text>
          <View style={styles.progressTrack}>
            <View style={[styles.progressFill, { width: `${percent}%` }]} />
          </View>
        </>
      )}
    </View>
  );
}

interface PhotoTileProps {
  item: PhotoItem;
  /** From 1. */
  number: number;
  onOpen: () => void;
  onRemove?: () => void;
}

export function PhotoTile({ item, number, onOpen, onRemove }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const { photo, upload } = item;
  const percent = useUploadPercent(photo.id);
  const isPending = upload?.status === "pending";
  const sizeLabel = formatByteCount(photo.byteCount);
  const statusLabel =
    percent === undefined
      ? upload && t(`common.writeStatus.${isPending ? "pending" : "failed"}`)
      : t("photos.sendingPercent", { percent });

  return (
    <View>
      <Touchable
        label={[t("photos.numbered", { number }), sizeLabel, statusLabel]
          .filter(Boolean)
          .join(", ")}
        onPress={onOpen}
        style={styles.tile}
      >
        <Icon name="image-outline" size={26} tone="tertiary" />
        <PhotoThumbnail photo={photo} />
        {upload ? (
          <UploadOverlay isPending={isPending} percent={percent} />
        ) : (
          <View style={styles.sizeBadge}>
            <Text variant="small" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
              {sizeLabel}
            </Text>
          </View>
        )}
      </Touchable>
      {onRemove && (
        <Touchable
          label={t("photos.removeNumbered", { number })}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={styles.removeIcon}>
            <Icon name="close" size={17} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

export function PreparingTile(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.tile}>
      <ActivityIndicator accessible aria-label={t("photos.preparing")} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: getTint("onAccent", 0.6),
  },
  progressTrack: { height: 4, borderRadius: radii.full, backgroundColor: colors.borderStrong },
  progressFill: { height: 4, borderRadius: radii.full, backgroundColor: colors.accent },
  sizeBadge: {
    position: "absolute",
    left: 5,
    bottom: 5,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: 5,
  },
  removeIcon: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
});
