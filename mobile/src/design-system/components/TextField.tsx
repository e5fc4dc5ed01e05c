import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { colors, sizes, spacing, typography } from "../tokens";
import { Field, inputStyles, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";

interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  counter,
  hint,
  error,
  icon,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} counter={counter} hint={hint} error={error}>
      <View
        style={[
          inputStyles.frame,
          isFocused && inputStyles.focused,
          error ? inputStyles.invalid : null,
        ]}
      >
        {icon && <Icon name={icon} tone="tertiary" />}
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.tertiary}
          cursorColor={colors.accent}
          keyboardAppearance="dark"
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.primary,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 122, lineHeight: 22, textAlignVertical: "top" },
});
