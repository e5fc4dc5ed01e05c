import type { ReactElement } from "react";
import { Chip, Row, type IconName } from "../design-system";

interface ChipGroupProps<Value> {
  options: readonly Value[];
  selectedValues: readonly Value[];
  getLabel: (value: Value) => string;
  /** The tick replaces this icon, so selecting a chip does not change its width or move its neighbours. */
  getIcon?: (value: Value) => IconName;
  onToggle: (value: Value) => void;
}

/** A multiple choice, as wrapping chips. */
export function ChipGroup<Value extends string>({
  options,
  selectedValues,
  getLabel,
  getIcon = () => "add",
  onToggle,
}: ChipGroupProps<Value>): ReactElement | null {
  if (options.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={getLabel(option)}
          icon={getIcon(option)}
          isSelected={selectedValues.includes(option)}
          onPress={() => onToggle(option)}
        />
      ))}
    </Row>
  );
}
