import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, getTint, radii, sizes, spacing } from "../tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export const CHIP_HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** A selected `radio` chip is solid gold; a selected `checkbox` chip is outlined and ticked. */
  role?: "radio" | "checkbox";
  icon?: IconName;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = "radio",
  icon,
  isDisabled,
}: ChipProps): ReactElement {
  const isSolid = isSelected && role === "radio";
  const isTicked = isSelected && role === "checkbox";
  const selectedTone = isSolid ? "onAccent" : "accent";
  const tone = isSelected ? selectedTone : "secondary";
  const iconName = isTicked ? "checkmark" : icon;
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      disabled={isDisabled}
      hitSlop={CHIP_HIT_SLOP}
      style={[styles.chip, isSolid && styles.solid, isTicked && styles.ticked]}
    >
      {iconName && <Icon name={iconName} size={16} tone={tone} />}
      <Text variant={isSolid ? "labelBold" : "label"} tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    flexShrink: 1,
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  solid: { borderColor: colors.accent, backgroundColor: colors.accent },
  ticked: { borderColor: getTint("accent", 0.6), backgroundColor: getTint("accent", 0.12) },
});
