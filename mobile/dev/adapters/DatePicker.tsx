import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { useState, type CSSProperties, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, colors, radii, Sheet, spacing, typography } from "../../src/design-system";
import type { DatePickerProps } from "../../src/device/datePicker";

const INPUTS = {
  date: { type: "date", pattern: "yyyy-MM-dd" },
  time: { type: "time", pattern: "HH:mm" },
  year: { type: "number", pattern: "yyyy" },
};

export function PreviewDatePicker({
  title,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { type, pattern } = INPUTS[mode];
  const [input, setInput] = useState({ text: format(initialValue, pattern), isInRange: true });
  const value = parse(input.text, pattern, initialValue);
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <input
        data-testid="date-picker"
        aria-label={title}
        type={type}
        value={input.text}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={({ target }) =>
          setInput({ text: target.value, isInRange: target.validity.valid })
        }
        style={inputStyle}
      />
      <Button
        label={t("common.confirm")}
        isDisabled={!input.isInRange || !isValid(value)}
        onPress={() => onSelect(value)}
      />
    </Sheet>
  );
}

const inputStyle: CSSProperties = {
  padding: spacing.lg,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.input,
  background: colors.surface,
  color: colors.primary,
  colorScheme: "dark",
  font: `16px ${typography.body.fontFamily}`,
};
