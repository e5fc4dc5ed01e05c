import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { PickerField } from "../design-system";
import type { DatePickerProps } from "../device/datePicker";
import { useDevice } from "../hooks/useDevice";
import { useFormatters } from "../i18n/useFormatters";

const VALUE_PATTERNS = { date: "d MMM yyyy", time: "HH:mm", year: "yyyy" };

interface DateFieldProps extends Pick<DatePickerProps, "mode" | "minimumDate" | "maximumDate"> {
  label: string;
  value: Date | null;
  /** Where the picker opens while `value` is null. */
  defaultValue: Date;
  onChange: (value: Date) => void;
  placeholder?: string;
  hint?: string;
  error?: string;
}

export function DateField({
  mode,
  value,
  defaultValue,
  onChange,
  minimumDate,
  maximumDate,
  placeholder,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(selectedValue: Date): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === "time" ? "time-outline" : "calendar-outline"}
        valueLabel={value ? formatDate(value, VALUE_PATTERNS[mode]) : undefined}
        placeholder={placeholder ?? t("common.choose")}
        onPress={openPicker}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          mode={mode}
          initialValue={value ?? defaultValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
