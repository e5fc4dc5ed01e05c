import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors, getTint, radii, spacing } from "../tokens";
import { Gradient } from "./Gradient";

interface CardProps {
  children: ReactNode;
  /** Gold border and tint, for the most important card of a screen. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Wrap it in `Touchable` to make it pressable. */
export function Card({ children, isHighlighted = false, style }: CardProps): ReactElement {
  return (
    <Gradient
      name={isHighlighted ? "highlight" : "surface"}
      style={[styles.card, isHighlighted && styles.highlighted, style]}
    >
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopColor: colors.borderStrong,
    overflow: "hidden",
  },
  highlighted: { borderColor: getTint("accent", 0.32), borderTopColor: getTint("accent", 0.45) },
});
