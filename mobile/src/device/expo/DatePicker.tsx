import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button, Sheet } from "../../design-system";
import type { DatePickerProps } from "../datePicker";

function getNativeMode(mode: DatePickerProps["mode"]): "date" | "time" {
  return mode === "time" ? "time" : "date";
}

/** Uses the imperative API, because the component reopens its dialog when its props change. */
export function AndroidDatePicker({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): null {
  const handleSelect = useEffectEvent(onSelect);
  const handleCancel = useEffectEvent(onCancel);
  const [options] = useState({
    mode: getNativeMode(mode),
    value: initialValue,
    minimumDate,
    maximumDate,
    startOnYearSelection: mode === "year",
    is24Hour: true,
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => handleSelect(value),
      onDismiss: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(options.mode);
  }, [options]);

  return null;
}

export function IosDatePicker({
  title,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <DateTimePicker
        display="spinner"
        themeVariant="dark"
        locale={i18n.language}
        mode={getNativeMode(mode)}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
      />
      <Button label={t("common.confirm")} onPress={() => onSelect(value)} />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;
