import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ENUM_VALUES } from "../../../api/constants";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../../../components/appearances";
import { SkillPicker } from "../../../components/catalog/SkillPicker";
import { ChipGroup } from "../../../components/ChipGroup";
import { Field, OptionGrid, OptionTile } from "../../../design-system";
import type { ProfileFieldName, ValidProfileValues } from "../../../domain/profileForm";
import { toggleValue } from "../../../domain/toggleValue";
import { useRegionOptions } from "../../../hooks/geocoding/useRegionOptions";
import type { FieldScroll } from "../../../hooks/useFieldScroll";
import { useProfileField } from "./useProfileField";

export function SkillFields({
  recordFieldOffset,
  scrollToFields,
}: FieldScroll<ProfileFieldName>): ReactElement {
  const { t } = useTranslation();
  const [region, sectors] = useWatch<ValidProfileValues, ["region", "sectors"]>({
    name: ["region", "sectors"],
  });
  const otherRegions = useRegionOptions()
    .map(({ value }) => value)
    .filter((value) => value !== region);
  const skills = useProfileField("skills");
  const preferredTypes = useProfileField("preferredTypes");
  const preferredRegions = useProfileField("preferredRegions");
  return (
    <>
      <View onLayout={(event) => recordFieldOffset("skills", event)}>
        <SkillPicker
          {...skills}
          label={t("profile.skills.selected")}
          suggestionsLabel={t("profile.skills.suggestions")}
          sectorIds={sectors}
          onSearchStart={() => scrollToFields(["skills"])}
        />
      </View>
      <Field label={t("profile.skills.preferredTypes")}>
        <OptionGrid>
          {ENUM_VALUES.OpportunityType.map((type) => (
            <OptionTile
              key={type}
              role="checkbox"
              icon={OPPORTUNITY_TYPE_APPEARANCES[type].outlineIcon}
              label={t(`profile.skills.types.${type}`)}
              isSelected={preferredTypes.value.includes(type)}
              onPress={() => preferredTypes.onChange(toggleValue(preferredTypes.value, type))}
            />
          ))}
        </OptionGrid>
      </Field>
      <Field
        label={t("profile.skills.preferredRegions")}
        hint={t("profile.skills.homeRegionHint", { region: t(`enums.region.${region}`) })}
      >
        <ChipGroup
          options={otherRegions}
          selectedValues={preferredRegions.value}
          getLabel={(value) => t(`enums.region.${value}`)}
          onToggle={(value) =>
            preferredRegions.onChange(toggleValue(preferredRegions.value, value))
          }
        />
      </Field>
    </>
  );
}
