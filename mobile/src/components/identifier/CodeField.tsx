import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { LIMITS } from "../../api/constants";
import { colors, Column, FieldError, radii, Row, sizes, Text } from "../../design-system";

const CODE_LENGTH = LIMITS.signInCodeLength;

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
  error?: string;
}

/** One transparent input covers the digit boxes, so paste and SMS autofill fill them all. */
export function CodeField({ value, onChange, onComplete, error }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();

  function handleChange(text: string): void {
    // The code is the first number in the SMS and the e-mail, so pasting a whole message works.
    const code = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete(code);
  }

  return (
    <Column gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                error ? styles.invalidBox : null,
                index === value.length && styles.activeBox,
              ]}
            >
              <Text variant="title">{value[index] ?? " "}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t("auth.code.label")}
          value={value}
          // A tap on the first box would otherwise move the hidden caret between two digits.
          selection={{ start: value.length, end: value.length }}
          onChangeText={handleChange}
          keyboardType="number-pad"
          keyboardAppearance="dark"
          autoComplete="one-time-code"
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.button,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: colors.transparent },
});
