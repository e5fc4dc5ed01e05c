import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, TextField, useIsLargeText } from "../../design-system";
import { parseCoordinate } from "../../domain/coordinateText";

const MAX_DEGREES = { lat: 90, lng: 180 };
const EXAMPLES = { lat: "3.848", lng: "11.502" };

interface CoordinateFieldProps {
  axis: "lat" | "lng";
  value: number | null;
  /** Receives null while the text is empty or invalid. */
  onChange: (degrees: number | null) => void;
}

/** Put it in a wrapping `Row`. */
export function CoordinateField({ axis, value, onChange }: CoordinateFieldProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [typedText, setTypedText] = useState("");
  // The typed spelling ("3,80") stays until something else changes the value.
  const text =
    parseCoordinate(typedText, MAX_DEGREES[axis]) === value ? typedText : String(value ?? "");
  const isInvalid = value === null && text.trim() !== "";

  function changeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseCoordinate(nextText, MAX_DEGREES[axis]));
  }

  return (
    <Column fill style={isLargeText && styles.fullWidth}>
      <TextField
        label={t(`map.location.${axis}`)}
        value={text}
        onChangeText={changeText}
        error={
          isInvalid ? t("map.location.invalidCoordinate", { example: EXAMPLES[axis] }) : undefined
        }
        keyboardType="decimal-pad"
        returnKeyType="done"
      />
    </Column>
  );
}

const styles = StyleSheet.create({ fullWidth: { minWidth: "100%" } });
