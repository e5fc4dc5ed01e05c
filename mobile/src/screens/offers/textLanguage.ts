import { ENUM_VALUES } from "../../api/constants";
import type { Language } from "../../i18n";
import { BILINGUAL_GROUPS, type BilingualGroup } from "./fieldGroups";
import type { OfferFormValues } from "./formValues";

export type BilingualFieldName = `${BilingualGroup}${"Fr" | "En"}`;

export function getFieldName(group: BilingualGroup, language: Language): BilingualFieldName {
  return language === "fr" ? `${group}Fr` : `${group}En`;
}

export function listFilledFields(
  values: OfferFormValues,
  language: Language,
): BilingualFieldName[] {
  return BILINGUAL_GROUPS.map((group) => getFieldName(group, language)).filter(
    (name) => values[name].trim() !== "",
  );
}

export function getInitialLanguage(
  { titleFr, titleEn }: OfferFormValues,
  appLanguage: Language,
): Language {
  if (titleFr && !titleEn) return "fr";
  return titleEn && !titleFr ? "en" : appLanguage;
}

/** Ignores an error on an empty text, which the user can fix in either language. */
export function findInvalidLanguage(
  values: OfferFormValues,
  invalidNames: string[],
): Language | undefined {
  return ENUM_VALUES.Language.find((language) =>
    listFilledFields(values, language).some((name) => invalidNames.includes(name)),
  );
}
