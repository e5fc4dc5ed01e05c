import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, getTint, radii, sizes, spacing } from "../tokens";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface OptionTileProps {
  label: string;
  hint?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox";
  icon?: IconName;
  /** Rendered in place of `icon`. */
  leading?: ReactNode;
  /** Shows a circle or a tick at the end; for full-width tiles. */
  hasIndicator?: boolean;
  isDisabled?: boolean;
}

export function OptionTile({
  label,
  hint,
  isSelected,
  onPress,
  role = "radio",
  icon,
  leading,
  hasIndicator = false,
  isDisabled,
}: OptionTileProps): ReactElement {
  const tone = isSelected ? "accent" : "primary";
  return (
    <Touchable
      label={hint ? `${label}, ${hint}` : label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {leading ?? (icon && <Icon name={icon} size={22} tone={tone} />)}
      <Column fill>
        <Text variant={hasIndicator ? "bodyMedium" : "label"} tone={tone}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </Column>
      {hasIndicator && (
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={22}
          tone={isSelected ? "accent" : "tertiary"}
        />
      )}
    </Touchable>
  );
}

const MIN_TILE_WIDTH = 148;

/** Two columns of tiles; one column on a narrow screen or with large text. */
export function OptionGrid({ children }: { children: ReactNode }): ReactElement {
  const { fontScale, width } = useWindowDimensions();
  const minWidth = Math.min(MIN_TILE_WIDTH * fontScale, width * 0.7);
  return (
    <Row wrap gap="sm" align="stretch">
      {Children.map(children, (child) => (
        <View style={[styles.cell, { minWidth }]}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTint("accent", 0.1) },
  cell: { flexGrow: 1, flexBasis: "40%" },
});
