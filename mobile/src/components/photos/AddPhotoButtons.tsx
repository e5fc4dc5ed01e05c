import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, getTint, Icon, radii, sizes, spacing, Text, Touchable } from "../../design-system";
import { MAX_TILE_FONT_SCALE } from "./PhotoTiles";

interface AddFirstPhotoButtonProps {
  hasHint: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** Replaces the row of tiles while there is no photo. */
export function AddFirstPhotoButton({
  hasHint,
  isDisabled,
  onPress,
}: AddFirstPhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const hint = hasHint ? t("photos.addHint") : undefined;
  return (
    <Touchable
      label={t("photos.add")}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.outline, styles.row]}
    >
      <Icon name="camera-outline" size={24} tone="accent" />
      <Column fill>
        <Text variant="label" tone="accent">
          {t("photos.add")}
        </Text>
        {hint ? (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

export function AddPhotoTile({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable label={t("photos.add")} onPress={onPress} style={[styles.outline, styles.tile]}>
      <Icon name="camera-outline" size={24} tone="accent" />
      <Text
        variant="small"
        tone="accent"
        align="center"
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
      >
        {t("photos.addShort")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: {
    alignItems: "center",
    borderRadius: radii.button,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: getTint("accent", 0.6),
  },
  row: {
    flexDirection: "row",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  tile: { aspectRatio: 1, justifyContent: "center", gap: 2 },
});
