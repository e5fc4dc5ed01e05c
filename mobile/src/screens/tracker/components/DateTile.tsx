import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column, getTint, radii, spacing, Text, useIsLargeText } from "../../../design-system";
import { useFormatters } from "../../../i18n/useFormatters";

export function DateTile({ date }: { date: string }): ReactElement | null {
  const isLargeText = useIsLargeText();
  const { formatDate } = useFormatters();
  // The text beside the tile also gives the date, and needs the width.
  if (isLargeText) return null;
  return (
    <Column align="center" justify="center" style={styles.tile}>
      <Text variant="small" tone="accent">
        {formatDate(date, "MMM").replace(".", "").toUpperCase()}
      </Text>
      <Text variant="title" tone="accent">
        {formatDate(date, "d")}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    minHeight: 56,
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: getTint("accent"),
  },
});
