import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { colors, sizes, spacing, typography } from "../tokens";
import { Field, inputStyles, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";

const WRAPPING_PROPS: TextInputProps = {
  multiline: true,
  submitBehavior: "blurAndSubmit",
  returnKeyType: "done",
};

interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For a value without line breaks that can be long: the input grows instead of scrolling sideways. */
  isWrapping?: boolean;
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
  isWrapping = false,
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
          {...(isWrapping && WRAPPING_PROPS)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isWrapping && styles.wrapping,
          ]}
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
  // iOS aligns a multiline input to its top, so the padding centres the first line.
  wrapping: { lineHeight: 22, paddingTop: 15, paddingBottom: 15 },
  multiline: { minHeight: 122, lineHeight: 22, textAlignVertical: "top" },
});
