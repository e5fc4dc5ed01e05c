import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../tokens";
import { useIsLargeText } from "../useIsLargeText";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isLargeText && styles.horizontalTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={2}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isLargeText && styles.horizontalSegment,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant={isSelected ? "labelBold" : "label"}
              tone={isSelected ? "primary" : "secondary"}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontalTrack: { flexDirection: "row" },
  horizontalSegment: { flex: 1 },
  track: {
    padding: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    justifyContent: "center",
    minHeight: 40,
    padding: spacing.xs,
    borderRadius: 12,
  },
  selected: { backgroundColor: colors.surfaceStrong },
});
