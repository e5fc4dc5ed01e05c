import { useIsFocused } from "@react-navigation/native";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Schemas } from "../../../api/types";
import { MapCanvas } from "../../../components/map/MapCanvas";
import { ClusterIcon, PinIcon } from "../../../components/map/MarkerIcons";
import { colors, radii, spacing } from "../../../design-system";
import type { MapMarker } from "../../../device/map";
import {
  computeExpansionBounds,
  computeVisibleClusters,
  type Cluster,
} from "../../../domain/clustering";
import { panToUncoverPoint } from "../../../domain/mapCamera";
import type { MapCamera } from "../../../hooks/map/useMapCamera";
import type { NearMe } from "../../../hooks/map/useNearMe";
import { useCoveredFraction } from "../useCoveredFraction";
import { NearMeButton } from "./NearMeButton";
import { NearMeNotice } from "./NearMeNotice";
import { SelectionPanel } from "./SelectionPanel";

type Pin = Schemas["OpportunityMarker"];

interface OpportunityMapProps {
  pins: Pin[];
  camera: MapCamera;
  nearMe: NearMe;
  selectedIds: string[];
  notice: ReactNode;
  onSelect: (ids: string[]) => void;
  onLoadError: () => void;
}

export function OpportunityMap({
  pins,
  camera,
  nearMe,
  selectedIds,
  notice,
  onSelect,
  onLoadError,
}: OpportunityMapProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isScreenFocused = useIsFocused();
  const getCoveredFraction = useCoveredFraction();
  const clusters = useMemo(
    () => computeVisibleClusters(pins, camera.visibleBounds, width),
    [camera.visibleBounds, pins, width],
  );

  function changeSelection(ids: string[]): void {
    nearMe.clearPosition();
    onSelect(ids);
  }

  function openCluster(cluster: Cluster<Pin>): void {
    const expansionBounds = computeExpansionBounds(cluster.pins);
    changeSelection(expansionBounds ? [] : cluster.pins.map((pin) => pin.id));
    const coveredFraction = getCoveredFraction(cluster.pins.length);
    const bounds =
      expansionBounds ?? panToUncoverPoint(camera.visibleBounds, cluster, coveredFraction);
    if (bounds) camera.moveCamera(bounds);
  }

  function createMarker(cluster: Cluster<Pin>): MapMarker {
    const [{ id, type, region }] = cluster.pins;
    const count = cluster.pins.length;
    const isSelected = cluster.pins.some((pin) => pin.id === selectedIds[0]);
    const marker = {
      key: [id, type, count, isSelected].join(),
      position: cluster,
      onPress: () => openCluster(cluster),
    };
    if (count > 1) {
      return {
        ...marker,
        label: t("map.clusterLabel", { count }),
        content: <ClusterIcon count={count} isSelected={isSelected} />,
      };
    }
    return {
      ...marker,
      label: t("map.pinLabel", {
        type: t(`enums.opportunityType.${type}`),
        region: t(`enums.region.${region}`),
      }),
      content: <PinIcon type={type} isSelected={isSelected} />,
    };
  }

  return (
    <>
      {/* Android detaches a hidden screen, and a detached map loses marker changes and camera moves. */}
      {isScreenFocused && (
        <MapCanvas
          camera={camera}
          markers={clusters.map(createMarker)}
          onPress={() => changeSelection([])}
          onLoadError={onLoadError}
        />
      )}
      <View style={styles.overlay}>
        {selectedIds.length > 0 ? (
          <SelectionPanel key={selectedIds[0]} ids={selectedIds} onClose={() => onSelect([])} />
        ) : (
          <>
            {pins.length > 0 && <NearMeButton nearMe={nearMe} />}
            <View style={styles.noticeBackground}>
              {notice || <NearMeNotice nearMe={nearMe} />}
            </View>
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    // The map providers' terms forbid covering their logo in the bottom corner.
    paddingBottom: spacing.xxl,
    pointerEvents: "box-none",
  },
  noticeBackground: { borderRadius: radii.input, backgroundColor: colors.background },
});
