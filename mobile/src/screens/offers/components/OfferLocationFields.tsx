import type { ReactElement } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { LocationFields, type LocationValue } from "../../../components/geocoding/LocationFields";
import type { OfferFormValues } from "../formValues";

const LOCATION_FIELD_NAMES = ["address", "town", "region", "lat", "lng"] as const;

export function OfferLocationFields(): ReactElement {
  const { control, setValue, clearErrors } = useFormContext<OfferFormValues>();
  const { errors } = useFormState({ control });
  const [type, address, town, region, lat, lng] = useWatch({
    control,
    name: ["type", ...LOCATION_FIELD_NAMES],
  });

  function setLocation(location: LocationValue): void {
    for (const name of LOCATION_FIELD_NAMES) setValue(name, location[name], { shouldDirty: true });
    clearErrors(LOCATION_FIELD_NAMES);
  }

  return (
    <LocationFields
      opportunityType={type}
      value={{ address, town, region, lat, lng }}
      onChange={setLocation}
      errors={{
        address: errors.address?.message,
        town: errors.town?.message,
        region: errors.region?.message,
        coordinates: (errors.lat ?? errors.lng)?.message,
      }}
    />
  );
}
