import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, getTint, radii, sizes, spacing, type Tone } from "../tokens";
import { useIsLargeText } from "../useIsLargeText";
import { Gradient } from "./Gradient";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "text";

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button. */
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a `Row`. */
  fill?: boolean;
}

const CONTENT_TONES: Record<ButtonVariant, Tone> = {
  primary: "onAccent",
  secondary: "primary",
  danger: "danger",
  text: "secondary",
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  fill = false,
}: ButtonProps): ReactElement {
  const tone = CONTENT_TONES[variant];
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.base, styles[variant], isCompact && styles.compact, fill && styles.fill]}
    >
      {variant === "primary" && <Gradient name="accent" style={styles.gradient} />}
      {isLoading ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && !isLargeText && <Icon name={icon} tone={tone} />
      )}
      <Text
        variant={variant === "text" ? "bodyMedium" : "heading"}
        tone={tone}
        align="center"
        style={isCompact && styles.compactLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.button,
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  gradient: { position: "absolute", inset: 0, borderRadius: radii.button },
  primary: {
    backgroundColor: colors.accentEnd,
    boxShadow: `0 6px 20px ${getTint("accent", 0.18)}`,
  },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  danger: {
    backgroundColor: getTint("danger", 0.12),
    borderWidth: 1,
    borderColor: getTint("danger", 0.4),
  },
  text: { minHeight: sizes.touchTarget },
  compact: { minHeight: sizes.touchTarget },
  compactLabel: { fontSize: 15 },
  fill: { flex: 1 },
});
