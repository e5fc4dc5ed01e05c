import type { ReactElement } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ENUM_VALUES, LIMITS } from "../../../api/constants";
import { Field, SegmentedControl, TextField } from "../../../design-system";
import { countCharacters } from "../../../domain/text";
import type { FieldScroll } from "../../../hooks/useFieldScroll";
import type { Language } from "../../../i18n";
import { BILINGUAL_GROUPS, type BilingualGroup, type FieldGroup } from "../fieldGroups";
import type { OfferFormValues } from "../formValues";
import { getFieldName, listFilledFields } from "../textLanguage";
import { useOfferField, type OfferField } from "../useOfferField";

const MAX_LENGTHS: Record<BilingualGroup, number> = {
  title: LIMITS.opportunityTitle.max,
  description: LIMITS.opportunityDescription.max,
  requirements: LIMITS.opportunityRequirements.max,
  howToApply: LIMITS.opportunityHowToApply.max,
};

interface CountedTextFieldProps extends OfferField<string> {
  label: string;
  placeholder: string;
  maxLength: number;
  isMultiline?: boolean;
}

function CountedTextField({
  label,
  placeholder,
  value,
  error,
  onChange,
  maxLength,
  isMultiline,
}: CountedTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const characterCount = countCharacters(value);
  return (
    <TextField
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      multiline={isMultiline}
      isWrapping={!isMultiline}
      counter={characterCount > 0 ? `${characterCount} / ${maxLength}` : undefined}
      error={characterCount > maxLength ? t("offers.form.tooLong", { maxLength }) : error}
    />
  );
}

function BilingualField({
  group,
  language,
}: {
  group: BilingualGroup;
  language: Language;
}): ReactElement {
  const { t } = useTranslation();
  const { clearErrors, getValues } = useFormContext<OfferFormValues>();
  const { errors } = useFormState<OfferFormValues>();
  const name = getFieldName(group, language);
  const field = useOfferField(name);
  // The server reports a text that is missing in both languages on the French field.
  const frenchName = getFieldName(group, "fr");
  const isMissing = frenchName in errors && getValues(frenchName).trim() === "";

  function changeText(text: string): void {
    if (isMissing) clearErrors(frenchName);
    field.onChange(text);
  }

  return (
    <CountedTextField
      label={t(`offers.fields.${name}`)}
      placeholder={t(`offers.placeholders.${group}`)}
      value={field.value}
      onChange={changeText}
      error={isMissing ? t("offers.form.requiredInOneLanguage") : field.error}
      maxLength={MAX_LENGTHS[group]}
      isMultiline={group !== "title"}
    />
  );
}

interface LanguageSwitchProps {
  language: Language;
  onChangeLanguage: (language: Language) => void;
}

function LanguageSwitch({ language, onChangeLanguage }: LanguageSwitchProps): ReactElement {
  const { t } = useTranslation();
  const emptyLanguages = useWatch({
    compute: (values: OfferFormValues) =>
      ENUM_VALUES.Language.filter((candidate) => listFilledFields(values, candidate).length === 0),
  });
  const options = ENUM_VALUES.Language.map((value) => {
    const name = t(`enums.language.${value}`);
    const isEmpty = emptyLanguages.includes(value);
    return { value, label: isEmpty ? t("offers.form.emptyLanguage", { name }) : name };
  });
  return (
    <Field label={t("offers.form.language")} hint={t("offers.form.languageHint")}>
      <SegmentedControl
        label={t("offers.form.language")}
        options={options}
        value={language}
        onChange={onChangeLanguage}
      />
    </Field>
  );
}

export function OfferTextFields({
  language,
  onChangeLanguage,
  recordFieldOffset,
}: LanguageSwitchProps & FieldScroll<FieldGroup>): ReactElement {
  const { t } = useTranslation();
  const organiserField = useOfferField("organiser");
  return (
    <>
      <View onLayout={(event) => recordFieldOffset("organiser", event)}>
        <CountedTextField
          {...organiserField}
          label={t("offers.fields.organiser")}
          placeholder={t("offers.placeholders.organiser")}
          maxLength={LIMITS.opportunityOrganiser.max}
        />
      </View>
      <LanguageSwitch language={language} onChangeLanguage={onChangeLanguage} />
      {BILINGUAL_GROUPS.map((group) => (
        <View key={group} onLayout={(event) => recordFieldOffset(group, event)}>
          <BilingualField key={language} group={group} language={language} />
        </View>
      ))}
    </>
  );
}
