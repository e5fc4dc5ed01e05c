import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type LayoutChangeEvent } from "react-native";
import type { Schemas } from "../../api/types";
import { Column, FieldError, Notice, Row, SelectField } from "../../design-system";
import { useRegionOptions } from "../../hooks/geocoding/useRegionOptions";
import { useRegionsNear } from "../../hooks/geocoding/useRegionsNear";
import { AddressField } from "./AddressField";
import { CoordinateField } from "./CoordinateField";
import { PinMap } from "./PinMap";
import { TownField } from "./TownField";

export interface LocationValue {
  address: string;
  town: string;
  region: Schemas["Region"] | null;
  lat: number | null;
  lng: number | null;
}

interface LocationFieldsProps {
  value: LocationValue;
  onChange: (value: LocationValue) => void;
  /** Offsets are relative to the parent, which also spaces the fields. */
  onFieldLayout: (name: "address" | "region" | "town", event: LayoutChangeEvent) => void;
  errors?: Partial<Record<"address" | "town" | "region" | "coordinates", string>>;
  /** Gives the pin its colour and icon. */
  opportunityType: Schemas["OpportunityType"];
}

/** The address, pin, town and region of an opportunity. */
export function LocationFields({
  value,
  onChange,
  onFieldLayout,
  errors = {},
  opportunityType,
}: LocationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const regionOptions = useRegionOptions();
  const pin = useMemo(
    () => (value.lat === null || value.lng === null ? null : { lat: value.lat, lng: value.lng }),
    [value.lat, value.lng],
  );
  const regionsNearPin = useRegionsNear(pin);
  const isOutsideCameroon = regionsNearPin?.length === 0;
  const suggestedRegion =
    value.region && regionsNearPin?.includes(value.region) ? undefined : regionsNearPin?.[0];
  const updateValue = (changes: Partial<LocationValue>): void => onChange({ ...value, ...changes });

  return (
    <>
      <View onLayout={(event) => onFieldLayout("address", event)}>
        <AddressField
          value={value.address}
          hasPin={pin !== null}
          onChange={(address) => updateValue({ address })}
          onLocate={({ town, region, lat, lng }) => updateValue({ town, region, lat, lng })}
          error={errors.address}
        />
      </View>
      <Column gap="sm">
        <PinMap
          pin={pin}
          region={value.region}
          town={value.town}
          opportunityType={opportunityType}
          onChange={updateValue}
        />
        <FieldError
          message={isOutsideCameroon ? t("map.location.outsideCameroon") : errors.coordinates}
        />
        {suggestedRegion && (
          <Notice
            isAlert
            icon="location-outline"
            tone={value.region ? "warning" : "info"}
            message={t(value.region ? "map.location.outsideRegion" : "map.location.noRegion")}
            action={{
              label: t("map.location.selectRegion", {
                region: t(`enums.region.${suggestedRegion}`),
              }),
              onPress: () => updateValue({ region: suggestedRegion }),
            }}
          />
        )}
      </Column>
      <Row wrap gap="md" align="flex-start">
        <CoordinateField axis="lat" value={value.lat} onChange={(lat) => updateValue({ lat })} />
        <CoordinateField axis="lng" value={value.lng} onChange={(lng) => updateValue({ lng })} />
      </Row>
      <View onLayout={(event) => onFieldLayout("region", event)}>
        <SelectField
          label={t("map.region")}
          placeholder={t("common.choose")}
          options={regionOptions}
          value={value.region}
          onChange={(region) => updateValue({ region })}
          error={errors.region}
        />
      </View>
      <View onLayout={(event) => onFieldLayout("town", event)}>
        <TownField
          label={t("map.location.town")}
          value={value.town}
          region={value.region}
          onChange={(town) => updateValue({ town })}
          error={errors.town}
        />
      </View>
    </>
  );
}
