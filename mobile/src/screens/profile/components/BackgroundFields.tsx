import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES, LIMITS } from "../../../api/constants";
import { SectorPicker } from "../../../components/catalog/SectorPicker";
import { Field, OptionGrid, OptionTile, SelectField } from "../../../design-system";
import { useProfileField } from "./useProfileField";

const EXPERIENCE_YEARS = Array.from(
  { length: LIMITS.experienceYears.max + 1 },
  (_, years) => years,
);

export function BackgroundFields(): ReactElement {
  const { t } = useTranslation();
  const educationLevel = useProfileField("educationLevel");
  const experienceYears = useProfileField("experienceYears");
  const sectors = useProfileField("sectors");
  return (
    <>
      <Field label={t("profile.background.educationLevel")}>
        <OptionGrid>
          {ENUM_VALUES.EducationLevel.map((value) => (
            <OptionTile
              key={value}
              label={t(`enums.educationLevel.${value}`)}
              hint={t(`profile.background.diplomas.${value}`)}
              isSelected={educationLevel.value === value}
              onPress={() => educationLevel.onChange(value)}
            />
          ))}
        </OptionGrid>
      </Field>
      <SelectField
        {...experienceYears}
        label={t("profile.background.experienceYears")}
        hint={t("profile.background.experienceHint")}
        placeholder={t("common.choose")}
        options={EXPERIENCE_YEARS.map((count) => ({
          value: count,
          label: t("profile.background.yearCount", { count }),
        }))}
      />
      <SectorPicker {...sectors} label={t("profile.background.sectors")} />
    </>
  );
}
