import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../../api/constants";
import { OPPORTUNITY_TYPE_APPEARANCES } from "../../../components/appearances";
import { Chip, Row } from "../../../design-system";
import { useOfferField } from "../useOfferField";

export function OfferTypeField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useOfferField("type");
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={t("offers.fields.type")}>
      {ENUM_VALUES.OpportunityType.map((type) => (
        <Chip
          key={type}
          label={t(`enums.opportunityType.${type}`)}
          icon={OPPORTUNITY_TYPE_APPEARANCES[type][value === type ? "icon" : "outlineIcon"]}
          isSelected={value === type}
          onPress={() => onChange(type)}
        />
      ))}
    </Row>
  );
}
