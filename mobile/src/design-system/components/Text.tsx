import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { colors, typography, type TextVariant, type Tone } from "../tokens";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: "left" | "center" | "right";
  /** Takes the remaining width of a `Row`. */
  fill?: boolean;
}

export function Text({
  variant = "body",
  tone = "primary",
  align,
  fill = false,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        fill ? styles.fill : styles.shrink,
        { color: colors[tone], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, shrink: { flexShrink: 1 } });
