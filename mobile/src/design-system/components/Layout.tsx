import type { ReactElement } from "react";
import { StyleSheet, View, type FlexStyle, type ViewProps } from "react-native";
import { colors, spacing, type Spacing } from "../tokens";

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill = false,
  style,
  ...props
}: LayoutProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  align = "center",
  wrap = false,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return <Column {...props} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  divider: { height: 1, backgroundColor: colors.border },
});
