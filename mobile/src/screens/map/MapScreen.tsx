import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MapUnavailableNotice } from "../../components/map/MapUnavailableNotice";
import { RegionFilter } from "../../components/opportunities/RegionFilter";
import { TypeFilter } from "../../components/opportunities/TypeFilter";
import { StatusNotices } from "../../components/StatusNotices";
import { colors, IconButton, Row, Screen } from "../../design-system";
import { createSquareBounds } from "../../domain/geometry";
import { panToUncoverPoint, TOWN_SPAN_DEGREES } from "../../domain/mapCamera";
import { computeRegionBounds } from "../../domain/regionBounds";
import { useMapAvailability } from "../../hooks/map/useMapAvailability";
import { useMapCamera } from "../../hooks/map/useMapCamera";
import { useMarkers, type MapFilters } from "../../hooks/map/useMarkers";
import { useNearMe } from "../../hooks/map/useNearMe";
import type { TabScreenProps } from "../../navigation/types";
import { MarkersNotice } from "./components/MarkersNotice";
import { OpportunityList } from "./components/OpportunityList";
import { OpportunityMap } from "./components/OpportunityMap";
import { useCoveredFraction } from "./useCoveredFraction";
import { useFocusedPin } from "./useFocusedPin";

const NO_FILTERS: MapFilters = { type: undefined, region: undefined };

export function MapScreen({ route }: TabScreenProps<"Map">): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [prefersList, setPrefersList] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { query, pins } = useMarkers(filters);
  const availability = useMapAvailability();
  const camera = useMapCamera(computeRegionBounds);
  const nearMe = useNearMe();
  const getCoveredFraction = useCoveredFraction();
  const isMapAvailable = availability.status === "available";
  // "Near me" is a list: centring the map on the user would reveal their position to the tile provider.
  const isMapVisible = isMapAvailable && !prefersList && nearMe.state.status !== "found";

  function changeFilters(nextFilters: MapFilters): void {
    setFilters(nextFilters);
    setSelectedIds([]);
    if (nearMe.state.status !== "found") nearMe.clearPosition();
  }

  function changeFiltersAndFitRegion(nextFilters: MapFilters): void {
    changeFilters(nextFilters);
    camera.moveCamera(computeRegionBounds(nextFilters.region));
  }

  function showMap(): void {
    setPrefersList(false);
    nearMe.clearPosition();
  }

  function showList(): void {
    setPrefersList(true);
    nearMe.clearPosition();
  }

  useFocusedPin(route.params, query, (pin) => {
    const townBounds = createSquareBounds(pin, TOWN_SPAN_DEGREES);
    availability.retryLoad();
    showMap();
    setFilters(NO_FILTERS);
    setSelectedIds([pin.id]);
    camera.moveCamera(panToUncoverPoint(townBounds, pin, getCoveredFraction(1)) ?? townBounds);
  });

  const clearFilters =
    filters.type || filters.region ? () => changeFiltersAndFitRegion(NO_FILTERS) : undefined;
  return (
    <Screen
      backdrop={isMapVisible && <View style={styles.backdrop} />}
      header={
        <>
          <StatusNotices updatedAt={query.dataUpdatedAt} />
          <Row gap="sm">
            <RegionFilter
              value={filters.region}
              // Offline, the list holds only the cached opportunities, so the total would not match it.
              opportunityCount={
                availability.status === "offline" ? undefined : query.data && pins.length
              }
              onChange={(region) => changeFiltersAndFitRegion({ ...filters, region })}
            />
            {isMapVisible && (
              <IconButton icon="list" label={t("map.showList")} onPress={showList} />
            )}
            {isMapAvailable && !isMapVisible && (
              <IconButton icon="map-outline" label={t("map.showMap")} onPress={showMap} />
            )}
          </Row>
          <TypeFilter
            value={filters.type}
            onChange={(type) => changeFilters({ ...filters, type })}
          />
        </>
      }
    >
      {isMapVisible ? (
        <OpportunityMap
          pins={pins}
          camera={camera}
          nearMe={nearMe}
          selectedIds={selectedIds}
          notice={
            pins.length === 0 && <MarkersNotice query={query} onClearFilters={clearFilters} />
          }
          onSelect={setSelectedIds}
          onLoadError={availability.reportLoadError}
        />
      ) : (
        <OpportunityList
          // Remounting resets the scroll offset, so that new results start at the top.
          key={`${filters.type}:${filters.region}`}
          filters={filters}
          pins={pins}
          nearMe={{ ...nearMe, clearPosition: showList }}
          notice={<MapUnavailableNotice availability={availability} />}
          onClearFilters={clearFilters}
          onRefresh={query.refetch}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.background },
});
