import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ENUM_VALUES, LIMITS } from "../../../api/constants";
import { CATEGORY_ICONS } from "../../../components/appearances";
import { TownField } from "../../../components/geocoding/TownField";
import {
  Checkbox,
  Field,
  OptionGrid,
  OptionTile,
  SelectField,
  TextField,
} from "../../../design-system";
import { needsGuardianConsent, type ProfileFieldName } from "../../../domain/profileForm";
import { useRegionOptions } from "../../../hooks/geocoding/useRegionOptions";
import type { FieldScroll } from "../../../hooks/useFieldScroll";
import { BirthYearField } from "./BirthYearField";
import { useProfileField } from "./useProfileField";

export function IdentityFields({ recordFieldOffset }: FieldScroll<ProfileFieldName>): ReactElement {
  const { t } = useTranslation();
  const regionOptions = useRegionOptions();
  const fullName = useProfileField("fullName", t("profile.errors.fullName", LIMITS.fullName));
  const category = useProfileField("category", t("profile.errors.category"));
  const region = useProfileField("region", t("profile.errors.region"));
  const birthYear = useProfileField("birthYear", t("profile.errors.birthYear"));
  const guardianConsent = useProfileField("guardianConsent", t("profile.errors.guardianConsent"));
  const town = useProfileField("town", t("profile.errors.town", LIMITS.town));
  const gender = useProfileField("gender");
  return (
    <>
      <View onLayout={(event) => recordFieldOffset("fullName", event)}>
        <TextField
          label={t("profile.identity.fullName")}
          value={fullName.value}
          onChangeText={fullName.onChange}
          error={fullName.error}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          returnKeyType="done"
        />
      </View>
      <View onLayout={(event) => recordFieldOffset("category", event)}>
        <Field label={t("profile.identity.category")} error={category.error}>
          <OptionGrid>
            {ENUM_VALUES.Category.map((value) => (
              <OptionTile
                key={value}
                icon={CATEGORY_ICONS[value]}
                label={t(`enums.category.${value}`)}
                isSelected={category.value === value}
                onPress={() => category.onChange(value)}
              />
            ))}
          </OptionGrid>
        </Field>
      </View>
      <View onLayout={(event) => recordFieldOffset("region", event)}>
        <SelectField
          {...region}
          label={t(
            category.value === "diaspora"
              ? "profile.identity.plannedRegion"
              : "profile.identity.region",
          )}
          placeholder={t("common.choose")}
          options={regionOptions}
        />
      </View>
      <View onLayout={(event) => recordFieldOffset("birthYear", event)}>
        <BirthYearField {...birthYear} />
      </View>
      {needsGuardianConsent(birthYear.value) && (
        <View onLayout={(event) => recordFieldOffset("guardianConsent", event)}>
          <Checkbox
            label={t("profile.identity.guardianConsent")}
            isChecked={guardianConsent.value}
            onChange={guardianConsent.onChange}
            error={guardianConsent.error}
          />
        </View>
      )}
      <View onLayout={(event) => recordFieldOffset("town", event)}>
        <TownField
          {...town}
          label={t("profile.identity.town")}
          value={town.value ?? ""}
          region={region.value}
        />
      </View>
      <SelectField
        {...gender}
        label={t("profile.identity.gender")}
        placeholder={t("common.choose")}
        options={[
          ...ENUM_VALUES.Gender.map((value) => ({ value, label: t(`enums.gender.${value}`) })),
          { value: null, label: t("profile.identity.noGender") },
        ]}
      />
    </>
  );
}
