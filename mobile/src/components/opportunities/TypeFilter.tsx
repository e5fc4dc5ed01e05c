import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { ChipFilter } from "../../design-system";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../appearances";

interface TypeFilterProps {
  /** Undefined selects all types. */
  value: Schemas["OpportunityType"] | undefined;
  onChange: (type: Schemas["OpportunityType"] | undefined) => void;
}

export function TypeFilter({ value, onChange }: TypeFilterProps): ReactElement {
  const { t } = useTranslation();
  const typeOptions = ENUM_VALUES.OpportunityType.map((type) => ({
    value: type,
    label: t(`enums.opportunityTypePlural.${type}`),
    icon: OPPORTUNITY_TYPE_APPEARANCES[type].outlineIcon,
  }));
  return (
    <ChipFilter
      label={t("opportunityCard.typeFilter")}
      options={[{ value: undefined, label: t("common.all") }, ...typeOptions]}
      value={value}
      onChange={onChange}
    />
  );
}
