import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PhotoThumbnail } from "../../../components/photos/PhotoThumbnail";
import {
  colors,
  Icon,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
  type IconName,
  type Tone,
} from "../../../design-system";
import type { PhotoReference } from "../../../hooks/photos/queries";

interface ThumbnailStripProps {
  photos: PhotoReference[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function ThumbnailStrip({
  photos,
  selectedIndex,
  onSelect,
}: ThumbnailStripProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" justify="center" role="radiogroup" aria-label={t("photos.viewer.allPhotos")}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          role="radio"
          label={t("photos.numbered", { number: index + 1 })}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.thumbnail, index === selectedIndex && styles.selectedThumbnail]}
        >
          <Icon name="image-outline" tone="tertiary" />
          <PhotoThumbnail photo={photo} />
        </Touchable>
      ))}
    </Row>
  );
}

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

export function ToolbarButton({ icon, label, tone, onPress }: ToolbarButtonProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.toolbarButton, isLargeText && styles.halfWidthButton]}
    >
      <Icon name={icon} size={23} tone={tone} />
      <Text variant="small" tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
  selectedThumbnail: { width: 52, height: 52, borderWidth: 2, borderColor: colors.accent },
  toolbarButton: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    minWidth: 64,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  halfWidthButton: { flexBasis: "50%", flexDirection: "row", gap: spacing.sm },
});
