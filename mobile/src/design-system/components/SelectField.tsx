import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../tokens";
import { Field, inputStyles, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";
import { OptionSheet, type Option } from "./OptionSheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like an input and opens a picker of the caller's choice. */
export function PickerField({
  valueLabel,
  placeholder,
  icon = "chevron-down",
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${valueLabel ?? placeholder}`}
        onPress={onPress}
        style={[inputStyles.frame, fieldProps.error ? inputStyles.invalid : null]}
      >
        <Text tone={valueLabel ? "primary" : "tertiary"} fill style={styles.value}>
          {valueLabel ?? placeholder}
        </Text>
        <Icon name={icon} tone="tertiary" />
      </Touchable>
    </Field>
  );
}

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder: string;
}

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...pickerProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...pickerProps}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={pickerProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ value: { paddingVertical: spacing.sm } });
