import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ENUM_VALUES } from "../../../api/constants";
import { SectorPicker } from "../../../components/catalog/SectorPicker";
import { SkillPicker } from "../../../components/catalog/SkillPicker";
import { DateField } from "../../../components/DateField";
import { Button, Column, SelectField } from "../../../design-system";
import { getToday } from "../../../domain/deadline";
import type { FieldScroll } from "../../../hooks/useFieldScroll";
import { useFormatters } from "../../../i18n/useFormatters";
import type { FieldGroup } from "../fieldGroups";
import { useOfferField } from "../useOfferField";

function DeadlineField(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { value, error, onChange } = useOfferField("deadline");
  const today = parseISO(getToday());
  return (
    <Column>
      <DateField
        mode="date"
        label={t("offers.fields.deadline")}
        placeholder={t("opportunityCard.noDeadline")}
        value={value ? parseISO(value) : null}
        defaultValue={today}
        minimumDate={today}
        onChange={(date) => onChange(formatDate(date, "yyyy-MM-dd"))}
        error={error && t("offers.form.pastDeadline")}
      />
      {value ? (
        <Button
          variant="text"
          icon="close"
          label={t("offers.form.removeDeadline")}
          onPress={() => onChange(null)}
        />
      ) : null}
    </Column>
  );
}

export function OfferCriteriaFields({
  recordFieldOffset,
  scrollToFields,
}: FieldScroll<FieldGroup>): ReactElement {
  const { t } = useTranslation();
  const type = useOfferField("type").value;
  const minEducationField = useOfferField("minEducation");
  const sectorsField = useOfferField("sectors");
  const skillsField = useOfferField("skills");
  const levelOptions = ENUM_VALUES.EducationLevel.map((value) => ({
    value,
    label: t(`enums.educationLevel.${value}`),
  }));
  return (
    <>
      <View onLayout={(event) => recordFieldOffset("deadline", event)}>
        <DeadlineField />
      </View>
      <SelectField
        {...minEducationField}
        label={t("offers.fields.minEducation")}
        placeholder={t("common.choose")}
        options={[{ value: null, label: t("offers.form.noMinEducation") }, ...levelOptions]}
      />
      <View onLayout={(event) => recordFieldOffset("sectors", event)}>
        <SectorPicker {...sectorsField} label={t("offers.fields.sectors")} />
      </View>
      <View onLayout={(event) => recordFieldOffset("skills", event)}>
        <SkillPicker
          {...skillsField}
          sectorIds={sectorsField.value}
          label={t(type === "training" ? "offers.form.taughtSkills" : "offers.fields.skills")}
          onSearchStart={() => scrollToFields(["skills"])}
        />
      </View>
    </>
  );
}
