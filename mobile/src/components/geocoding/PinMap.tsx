import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "../../api/types";
import { colors, IconLabel, radii, spacing, Text } from "../../design-system";
import type { MapMarker } from "../../device/map";
import { createSquareBounds, type Bounds, type Coordinates } from "../../domain/geometry";
import { TOWN_SPAN_DEGREES } from "../../domain/mapCamera";
import { computeRegionBounds, isNearCameroon } from "../../domain/regionBounds";
import { useMapAvailability } from "../../hooks/map/useMapAvailability";
import { useMapCamera } from "../../hooks/map/useMapCamera";
import { useFormatters } from "../../i18n/useFormatters";
import { MapCanvas } from "../map/MapCanvas";
import { MapUnavailableNotice } from "../map/MapUnavailableNotice";
import { PinIcon } from "../map/MarkerIcons";

/** About one metre. */
const DECIMAL_COUNT = 5;

interface PinMapProps {
  /** The camera follows each new object, so the caller memoises it. */
  pin: Coordinates | null;
  region: Schemas["Region"] | null;
  town: string;
  opportunityType: Schemas["OpportunityType"];
  onChange: (pin: Coordinates) => void;
}

function computeCameraBounds(pin: Coordinates | null, region: Schemas["Region"] | null): Bounds {
  return pin && isNearCameroon(pin)
    ? createSquareBounds(pin, TOWN_SPAN_DEGREES)
    : computeRegionBounds(region);
}

export function PinMap({
  pin,
  region,
  town,
  opportunityType,
  onChange,
}: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const locationLabel = useFormatters().formatLocation({ town, region });
  const availability = useMapAvailability();
  const camera = useMapCamera(() => computeCameraBounds(pin, region));
  const { moveCamera } = camera;
  const [lastGesturePin, setLastGesturePin] = useState<Coordinates | null>(null);

  // The map stays still under a pin that the user has just set by a tap or a drag.
  const isFromGesture = useEffectEvent(
    ({ lat, lng }: Coordinates) => lat === lastGesturePin?.lat && lng === lastGesturePin.lng,
  );
  useEffect(() => {
    if (!pin || !isFromGesture(pin)) moveCamera(computeCameraBounds(pin, region));
  }, [moveCamera, pin, region]);

  function setPinFromGesture({ lat, lng }: Coordinates): void {
    const roundedPin = {
      lat: Number(lat.toFixed(DECIMAL_COUNT)),
      lng: Number(lng.toFixed(DECIMAL_COUNT)),
    };
    setLastGesturePin(roundedPin);
    onChange(roundedPin);
  }

  if (availability.status !== "available")
    return <MapUnavailableNotice availability={availability} />;

  const marker: MapMarker | null = pin && {
    key: opportunityType,
    position: pin,
    label: t("map.location.pin"),
    content: <PinIcon type={opportunityType} isSelected />,
    onDragEnd: setPinFromGesture,
  };
  return (
    <View style={styles.frame}>
      <View style={styles.map}>
        <MapCanvas
          camera={camera}
          markers={marker ? [marker] : []}
          onPress={setPinFromGesture}
          onLoadError={availability.reportLoadError}
        />
      </View>
      <View style={styles.caption}>
        {locationLabel ? <Text variant="captionMedium">{locationLabel}</Text> : null}
        <IconLabel
          icon={pin ? "move" : "hand-left-outline"}
          label={t(pin ? "map.location.movePin" : "map.location.placePin")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    overflow: "hidden",
  },
  map: { height: 200 },
  caption: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.footer,
  },
});
