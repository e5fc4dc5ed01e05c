import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, Divider, IconButton, radii, spacing } from "../../design-system";
import type { MapViewProps } from "../../device/map";
import { zoomBounds } from "../../domain/mapCamera";
import type { MapCamera } from "../../hooks/map/useMapCamera";
import { useDevice } from "../../hooks/useDevice";

interface MapCanvasProps extends Pick<MapViewProps, "markers" | "onPress" | "onLoadError"> {
  camera: MapCamera;
}

/** The device's map view, with zoom buttons for users who cannot pinch. */
export function MapCanvas({ camera, ...mapViewProps }: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useDevice().map;
  const zoomCamera = (levelCount: number): void =>
    camera.moveCamera(zoomBounds(camera.visibleBounds, levelCount));

  // The view mounts on its target, so this makes it reopen where the user left it.
  const retainVisibleBounds = useEffectEvent(() => camera.moveCamera(camera.visibleBounds));
  useEffect(() => () => retainVisibleBounds(), []);

  return (
    <View style={styles.canvas}>
      <MapView
        {...mapViewProps}
        targetBounds={camera.targetBounds}
        onVisibleBoundsChange={camera.setVisibleBounds}
      />
      <View style={styles.zoomButtons}>
        <IconButton
          variant="plain"
          icon="add"
          label={t("map.zoomIn")}
          onPress={() => zoomCamera(1)}
        />
        <Divider />
        <IconButton
          variant="plain"
          icon="remove"
          label={t("map.zoomOut")}
          onPress={() => zoomCamera(-1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: colors.background },
  zoomButtons: {
    position: "absolute",
    top: spacing.md,
    left: spacing.screen,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.sheet,
  },
});
