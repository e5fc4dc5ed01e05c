import type { ReactElement } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LocationFields, type LocationValue } from "../../../components/geocoding/LocationFields";
import type { FieldScroll } from "../../../hooks/useFieldScroll";
import type { FieldGroup } from "../fieldGroups";
import type { OfferFormValues } from "../formValues";

const LOCATION_FIELD_NAMES = ["address", "town", "region", "lat", "lng"] as const;

export function OfferLocationFields({ recordFieldOffset }: FieldScroll<FieldGroup>): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<OfferFormValues>();
  const { errors } = useFormState({ control });
  const [type, address, town, region, lat, lng] = useWatch({
    control,
    name: ["type", ...LOCATION_FIELD_NAMES],
  });
  const location = { address, town, region, lat, lng };
  const hasPin = lat !== null && lng !== null;
  const pinError = errors.lat ?? errors.lng;

  function setLocation(nextLocation: LocationValue): void {
    const changedNames = LOCATION_FIELD_NAMES.filter(
      (name) => nextLocation[name] !== location[name],
    );
    for (const name of changedNames) {
      setValue(name, nextLocation[name], { shouldDirty: true });
      clearErrors(name === "lat" || name === "lng" ? ["lat", "lng"] : name);
    }
  }

  return (
    <LocationFields
      opportunityType={type}
      value={location}
      onChange={setLocation}
      onFieldLayout={recordFieldOffset}
      errors={{
        address: pinError && !hasPin ? t("offers.form.pinRequired") : errors.address?.message,
        town: errors.town?.message,
        region: errors.region?.message,
        coordinates: hasPin ? pinError?.message : undefined,
      }}
    />
  );
}
