import type { ReactElement } from "react";
import type { IconName } from "./Icon";
import { OptionTile } from "./OptionTile";
import { Sheet, type SheetProps } from "./Sheet";

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
}

/** A single choice; selecting closes the sheet. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    sheetProps.onClose();
    onSelect(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      {options.map((option) => (
        <OptionTile
          key={String(option.value)}
          hasIndicator
          label={option.label}
          hint={option.hint}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
    </Sheet>
  );
}
