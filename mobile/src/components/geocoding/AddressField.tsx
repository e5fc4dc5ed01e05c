import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Keyboard } from "react-native";
import { LIMITS } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { colors, Column, Field, Icon, Notice, OptionTile, TextField } from "../../design-system";
import { useGeocodeResult } from "../../hooks/geocoding/useGeocodeResult";

type Locality = Schemas["Locality"];

interface AddressFieldProps {
  value: string;
  hasPin: boolean;
  onChange: (address: string) => void;
  /** Called for a certain match of the typed address, and for a locality that the user chose. */
  onLocate: (locality: Locality) => void;
  error?: string;
}

/** Unique within the gazetteer. */
function getLocalityName({ neighbourhood, town }: Locality): string {
  return neighbourhood ? `${neighbourhood}, ${town}` : town;
}

export function AddressField({
  value,
  hasPin,
  onChange,
  onLocate,
  error,
}: AddressFieldProps): ReactElement {
  const { t } = useTranslation();
  const { result, isLoading, isError, retry } = useGeocodeResult(value);
  const [isEdited, setIsEdited] = useState(false);
  const [chosenName, setChosenName] = useState<string | null>(null);
  const lastLocalityName = useRef<string | null>(null);
  const localities = result?.items ?? [];
  const certainLocality = result?.isCertain ? localities[0] : undefined;
  const matchedLocality =
    certainLocality ?? localities.find((locality) => getLocalityName(locality) === chosenName);
  const needsInput = result !== undefined && (isEdited ? !result.isCertain : !hasPin);

  // Neither opening a saved address nor correcting its street may move a pin that was adjusted by hand.
  const applyCertainLocality = useEffectEvent((locality: Locality) => {
    const name = getLocalityName(locality);
    if (isEdited && (name !== lastLocalityName.current || !hasPin)) onLocate(locality);
    lastLocalityName.current = name;
  });
  useEffect(() => {
    if (certainLocality) applyCertainLocality(certainLocality);
  }, [certainLocality]);

  function changeAddress(address: string): void {
    setIsEdited(true);
    setChosenName(null);
    onChange(address);
  }

  function chooseLocality(locality: Locality): void {
    lastLocalityName.current = getLocalityName(locality);
    setChosenName(getLocalityName(locality));
    onLocate(locality);
    Keyboard.dismiss();
  }

  return (
    <Column gap="md">
      <TextField
        label={t("map.location.address")}
        placeholder={t("map.location.addressPlaceholder")}
        hint={matchedLocality?.isApproximate ? t("map.location.approximate") : undefined}
        icon="search-outline"
        value={value}
        onChangeText={changeAddress}
        error={error}
        maxLength={LIMITS.opportunityAddress.max}
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          isLoading ? (
            <ActivityIndicator color={colors.secondary} aria-label={t("common.loading")} />
          ) : (
            matchedLocality && <Icon name="checkmark-circle" tone="success" />
          )
        }
      />
      {isError && (isEdited || !hasPin) && (
        <Notice
          isAlert
          icon="cloud-offline-outline"
          tone="warning"
          message={t("map.location.searchFailed")}
          action={{ label: t("common.retry"), onPress: retry }}
        />
      )}
      {needsInput && localities.length === 0 && (
        <Notice icon="help-circle-outline" tone="info" message={t("map.location.notFound")} />
      )}
      {needsInput && localities.length > 0 && (
        <Field label={t("map.location.choose")}>
          {localities.map((locality) => (
            <OptionTile
              key={getLocalityName(locality)}
              hasIndicator
              icon="location-outline"
              label={getLocalityName(locality)}
              hint={t(`enums.region.${locality.region}`)}
              isSelected={getLocalityName(locality) === chosenName}
              onPress={() => chooseLocality(locality)}
            />
          ))}
        </Field>
      )}
    </Column>
  );
}
