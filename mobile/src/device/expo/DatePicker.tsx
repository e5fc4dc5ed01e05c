import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { Button, Sheet } from "../../design-system";
import type { DatePickerProps } from "../datePicker";

/** Neither platform has a year mode: Android opens on its list of years, and iOS shows three wheels. */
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
  const { t } = useTranslation();
  const handleSelect = useEffectEvent(onSelect);
  const handleCancel = useEffectEvent(onCancel);
  const [options] = useState({
    mode: getNativeMode(mode),
    value: initialValue,
    minimumDate,
    maximumDate,
    startOnYearSelection: mode === "year",
    is24Hour: true,
    // The default labels follow the phone's language, which can differ from the app's.
    positiveButton: { label: t("common.confirm") },
    negativeButton: { label: t("common.cancel") },
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => handleSelect(value),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(options.mode);
  }, [options]);

  return null;
}

function clampDate(date: Date, minimumDate?: Date, maximumDate?: Date): Date {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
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
  // The wheels clamp an out-of-range value without a change event.
  const [value, setValue] = useState(clampDate(initialValue, minimumDate, maximumDate));
  const isYearMode = mode === "year";
  const confirmLabel = isYearMode
    ? t("profile.yearPicker.confirm", { year: value.getFullYear() })
    : t("common.confirm");
  return (
    <Sheet
      isVisible
      title={title}
      message={isYearMode ? t("profile.yearPicker.message") : undefined}
      onClose={onCancel}
    >
      <DateTimePicker
        display="spinner"
        themeVariant="dark"
        locale={i18n.language}
        mode={getNativeMode(mode)}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
        style={styles.wheels}
      />
      <Button label={confirmLabel} onPress={() => onSelect(value)} />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;

// The native view sets its own width, so it does not stretch across the sheet.
const styles = StyleSheet.create({ wheels: { alignSelf: "center" } });
