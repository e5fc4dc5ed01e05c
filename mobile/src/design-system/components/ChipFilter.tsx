import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { spacing } from "../tokens";
import { Chip, CHIP_HIT_SLOP } from "./Chip";
import type { Option } from "./OptionSheet";

/** Leaves the end of the previous chip visible, which shows that the line scrolls. */
const SELECTED_CHIP_INSET = 64;

interface ChipFilterProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice on one line, which scrolls from edge to edge of a padded screen and follows the selection. */
export function ChipFilter<Value extends string | undefined>({
  label,
  options,
  value,
  onChange,
}: ChipFilterProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState(new Map<Value, number>());
  const selectedOffset = offsets.get(value) ?? 0;
  const prefersReducedMotion = useReducedMotion();

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET),
      animated: !prefersReducedMotion,
    });
  }, [selectedOffset, prefersReducedMotion]);

  function recordOffset(optionValue: Value, event: LayoutChangeEvent): void {
    const { x } = event.nativeEvent.layout;
    setOffsets((previousOffsets) => new Map(previousOffsets).set(optionValue, x));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <View
          key={String(option.value)}
          onLayout={(event) => recordOffset(option.value, event)}
          style={styles.cell}
        >
          <Chip
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  // A hit area does not extend past its parent's bounds.
  cell: { paddingVertical: CHIP_HIT_SLOP },
});
