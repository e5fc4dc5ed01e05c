import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../api/constants";
import type { Schemas } from "../../api/types";

/** In the alphabetical order of the current language. */
export function useRegionOptions(): { value: Schemas["Region"]; label: string }[] {
  const { t } = useTranslation();
  return ENUM_VALUES.Region.map((value) => ({ value, label: t(`enums.region.${value}`) })).sort(
    (first, second) => first.label.localeCompare(second.label),
  );
}
