import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  colors,
  Column,
  Icon,
  OptionSheet,
  PickerField,
  spacing,
  Text,
  TextField,
  Touchable,
  useIsLargeText,
} from "../../design-system";
import { addCallingCode, CAMEROON_CALLING_CODE } from "../../domain/phoneNumber";

/** Cameroon, its neighbours and the main diaspora countries. */
const COUNTRIES = [
  ["cameroon", CAMEROON_CALLING_CODE],
  ["france", "+33"],
  ["germany", "+49"],
  ["belgium", "+32"],
  ["northAmerica", "+1"],
  ["unitedKingdom", "+44"],
  ["italy", "+39"],
  ["nigeria", "+234"],
  ["gabon", "+241"],
  ["chad", "+235"],
  ["centralAfricanRepublic", "+236"],
  ["other", "+"],
] as const;

interface PhoneFieldProps {
  label: string;
  defaultValue?: string;
  /** Receives the typed number with its calling code. */
  onChange: (phoneNumber: string) => void;
  onSubmit?: () => void;
  hint?: string;
  error?: string;
}

export function PhoneField({
  defaultValue = "",
  onChange,
  onSubmit,
  ...fieldProps
}: PhoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [input, setInput] = useState({
    callingCode: CAMEROON_CALLING_CODE,
    text: defaultValue.replace(CAMEROON_CALLING_CODE, ""),
  });
  const [isCountrySheetOpen, setIsCountrySheetOpen] = useState(false);

  function updateInput(changes: Partial<typeof input>): void {
    const nextInput = { ...input, ...changes };
    setInput(nextInput);
    onChange(addCallingCode(nextInput.callingCode, nextInput.text));
  }

  const hasTypedCallingCode = input.text.startsWith("+");
  const countryButton = (
    <Touchable
      label={`${t("auth.country")}, ${input.callingCode}`}
      hitSlop={spacing.md}
      onPress={() => setIsCountrySheetOpen(true)}
      style={styles.country}
    >
      <Text variant="bodyMedium">{input.callingCode}</Text>
      <Icon name="chevron-down" size={16} tone="tertiary" />
    </Touchable>
  );

  return (
    <>
      <Column gap="lg">
        {/* Beside the calling code, large text would leave room for half of the number. */}
        {isLargeText && (
          <PickerField
            label={t("auth.country")}
            valueLabel={input.callingCode}
            placeholder={t("common.choose")}
            onPress={() => setIsCountrySheetOpen(true)}
          />
        )}
        <TextField
          {...fieldProps}
          value={input.text}
          onChangeText={(text) => updateInput({ text })}
          onSubmitEditing={onSubmit}
          placeholder={input.callingCode === CAMEROON_CALLING_CODE ? "6XX XX XX XX" : undefined}
          keyboardType="phone-pad"
          autoComplete="tel"
          leading={isLargeText || hasTypedCallingCode ? null : countryButton}
        />
      </Column>
      <OptionSheet
        isVisible={isCountrySheetOpen}
        title={t("auth.country")}
        options={COUNTRIES.map(([country, value]) => ({
          value,
          label: t(`auth.countries.${country}`),
          hint: country === "other" ? t("auth.otherCountryHint") : value,
        }))}
        value={input.callingCode}
        onSelect={(callingCode) => updateInput({ callingCode })}
        onClose={() => setIsCountrySheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  country: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingRight: 10,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
});
