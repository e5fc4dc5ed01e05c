import { useState, type ReactElement } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES, LIMITS } from "../../../api/constants";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../../../components/appearances";
import { Chip, ChipScroller, SegmentedControl, TextField } from "../../../design-system";
import { countCharacters } from "../../../domain/text";
import type { Language } from "../../../i18n";
import { useFormatters } from "../../../i18n/useFormatters";
import type { OfferFormValues } from "../formValues";
import { useOfferField } from "../useOfferField";

const BILINGUAL_FIELDS = [
  { fr: "titleFr", en: "titleEn", maxLength: LIMITS.opportunityTitle.max, isMultiline: false },
  {
    fr: "descriptionFr",
    en: "descriptionEn",
    maxLength: LIMITS.opportunityDescription.max,
    isMultiline: true,
  },
  {
    fr: "requirementsFr",
    en: "requirementsEn",
    maxLength: LIMITS.opportunityRequirements.max,
    isMultiline: true,
  },
  {
    fr: "howToApplyFr",
    en: "howToApplyEn",
    maxLength: LIMITS.opportunityHowToApply.max,
    isMultiline: true,
  },
] as const;

interface CountedTextFieldProps {
  name: (typeof BILINGUAL_FIELDS)[number][Language] | "organiser";
  maxLength: number;
  isMultiline?: boolean;
  /** Shown while the field is empty. */
  emptyError?: string;
}

function CountedTextField({
  name,
  maxLength,
  isMultiline,
  emptyError,
}: CountedTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, error, onChange } = useOfferField(name);
  const characterCount = countCharacters(value);
  const lengthError =
    characterCount > maxLength ? t("offers.form.tooLong", { maxLength }) : undefined;
  return (
    <TextField
      label={t(`offers.fields.${name}`)}
      value={value}
      onChangeText={onChange}
      multiline={isMultiline}
      counter={characterCount > 0 ? `${characterCount} / ${maxLength}` : undefined}
      error={(characterCount === 0 ? emptyError : lengthError) ?? error}
    />
  );
}

function LanguageSwitch({
  value,
  onChange,
}: {
  value: Language;
  onChange: (language: Language) => void;
}): ReactElement {
  const { t } = useTranslation();
  const values = useWatch<OfferFormValues>();
  const options = ENUM_VALUES.Language.map((language) => {
    const name = t(`enums.language.${language}`);
    const isEmpty = BILINGUAL_FIELDS.every((field) => !values[field[language]]?.trim());
    return { value: language, label: isEmpty ? t("offers.form.emptyLanguage", { name }) : name };
  });
  return (
    <SegmentedControl
      label={t("offers.form.language")}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

function getInitialLanguage(
  { titleFr, titleEn }: OfferFormValues,
  appLanguage: Language,
): Language {
  if (titleFr && !titleEn) return "fr";
  return titleEn && !titleFr ? "en" : appLanguage;
}

export function OfferTextFields(): ReactElement {
  const { t } = useTranslation();
  const appLanguage = useFormatters().language;
  const { getValues } = useFormContext<OfferFormValues>();
  const { errors } = useFormState<OfferFormValues>();
  const [language, setLanguage] = useState(() => getInitialLanguage(getValues(), appLanguage));
  const typeField = useOfferField("type");
  return (
    <>
      <ChipScroller label={t("offers.fields.type")}>
        {ENUM_VALUES.OpportunityType.map((type) => (
          <Chip
            key={type}
            icon={OPPORTUNITY_TYPE_APPEARANCES[type].icon}
            label={t(`enums.opportunityType.${type}`)}
            isSelected={typeField.value === type}
            onPress={() => typeField.onChange(type)}
          />
        ))}
      </ChipScroller>
      <CountedTextField name="organiser" maxLength={LIMITS.opportunityOrganiser.max} />
      <LanguageSwitch value={language} onChange={setLanguage} />
      {/* The server reports text that is missing in both languages on the French field. */}
      {BILINGUAL_FIELDS.map((field) => (
        <CountedTextField
          key={field[language]}
          name={field[language]}
          maxLength={field.maxLength}
          isMultiline={field.isMultiline}
          emptyError={errors[field.fr] && t("offers.form.requiredInOneLanguage")}
        />
      ))}
    </>
  );
}
