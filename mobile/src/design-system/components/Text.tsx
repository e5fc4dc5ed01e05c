import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { colors, typography, type TextVariant, type Tone } from "../tokens";

/** A larger heading would break its words on a narrow screen. At 200%, these still exceed the body text. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.3,
  display: 1.4,
  title: 1.6,
  heading: 1.8,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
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
