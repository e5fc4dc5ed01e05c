import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "../tokens";
import { FieldError } from "./Field";
import { Icon } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function Checkbox({ label, isChecked, onChange, error }: CheckboxProps): ReactElement {
  const uncheckedTone = error ? "danger" : "secondary";
  return (
    <Column gap="xs">
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? "checkbox" : "square-outline"}
          size={26}
          tone={isChecked ? "accent" : uncheckedTone}
        />
        <Text tone="secondary" fill>
          {label}
        </Text>
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
