import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { Chip, ChipScroller } from "../../design-system";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../appearances";

interface TypeFilterProps {
  /** Undefined selects all types. */
  value: Schemas["OpportunityType"] | undefined;
  onChange: (type: Schemas["OpportunityType"] | undefined) => void;
}

export function TypeFilter({ value, onChange }: TypeFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipScroller label={t("opportunityCard.typeFilter")}>
      <Chip
        label={t("common.all")}
        isSelected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {ENUM_VALUES.OpportunityType.map((type) => (
        <Chip
          key={type}
          icon={OPPORTUNITY_TYPE_APPEARANCES[type].outlineIcon}
          label={t(`enums.opportunityTypePlural.${type}`)}
          isSelected={value === type}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipScroller>
  );
}
