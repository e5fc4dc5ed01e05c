import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker, type LatLng, type Region } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { darkMapStyle } from "../../design-system/mapStyle";
import type { Bounds, Coordinates } from "../../domain/geometry";
import type { MapMarker, MapViewProps } from "../map";

const TILE_TIMEOUT_MS = 30_000;
const CAMERA_DURATION_MS = 350;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function convertToRegion({ centre, latSpan, lngSpan }: Bounds): Region {
  return { ...convertToLatLng(centre), latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

interface TileTimeout {
  restartTimeout: () => void;
  cancelTimeout: () => void;
}

/** The library has no tile error event, and only Google Maps reports loaded tiles. */
function useTileTimeout(onTimeout: () => void): TileTimeout {
  const [isWaiting, setIsWaiting] = useState(Platform.OS === "android");
  const [restartCount, setRestartCount] = useState(0);
  const reportTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => reportTimeout(), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, restartCount]);
  return {
    restartTimeout: () => setRestartCount((count) => count + 1),
    cancelTimeout: () => setIsWaiting(false),
  };
}

/**
 * Returns `markers` with the mounted ones first, in their mount order. On Android, react-native-maps 1.27
 * overwrites the child at an insertion index, so a marker may only be appended or removed.
 */
function useMountOrder(markers: MapMarker[]): MapMarker[] {
  const [mountedKeys, setMountedKeys] = useState<string[]>([]);
  const markersByKey = new Map(markers.map((marker) => [marker.key, marker]));
  const orderedMarkers = [...new Set([...mountedKeys, ...markersByKey.keys()])].flatMap(
    (key) => markersByKey.get(key) ?? [],
  );
  const orderedKeys = orderedMarkers.map((marker) => marker.key);
  if (orderedKeys.join() !== mountedKeys.join()) setMountedKeys(orderedKeys);
  return orderedMarkers;
}

function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  return (
    <Marker
      coordinate={convertToLatLng(marker.position)}
      anchor={CENTRE_ANCHOR}
      draggable={marker.onDragEnd !== undefined}
      onPress={() => marker.onPress?.()}
      onDragEnd={({ nativeEvent }) =>
        marker.onDragEnd?.(convertToCoordinates(nativeEvent.coordinate))
      }
    >
      {/* Android sizes the bitmap from the first native child, so this view must not be flattened. */}
      <View
        collapsable={false}
        accessible
        role={marker.onPress ? "button" : "img"}
        aria-label={marker.label}
      >
        {marker.content}
      </View>
    </Marker>
  );
}

export function NativeMapView({
  targetBounds,
  markers,
  onVisibleBoundsChange,
  onPress,
  onLoadError,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialBounds] = useState(targetBounds);
  const [isReady, setIsReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const { restartTimeout, cancelTimeout } = useTileTimeout(onLoadError);
  const orderedMarkers = useMountOrder(markers);
  const prefersReducedMotion = useReducedMotion();

  useEffect(() => {
    // Android ignores a camera move before the map is ready, and throws on one before layout.
    if (!isReady || !hasSize || targetBounds === initialBounds) return;
    const durationMs = prefersReducedMotion ? 0 : CAMERA_DURATION_MS;
    mapRef.current?.animateToRegion(convertToRegion(targetBounds), durationMs);
  }, [hasSize, initialBounds, isReady, prefersReducedMotion, targetBounds]);

  function reportRegion(region: Region): void {
    // Google Maps withholds `onMapLoaded` while each move requests new tiles.
    restartTimeout();
    const { latitudeDelta: latSpan, longitudeDelta: lngSpan } = region;
    // No zoom level can be derived from the empty region of a map that has no size yet.
    if (latSpan > 0 && lngSpan > 0)
      onVisibleBoundsChange({ centre: convertToCoordinates(region), latSpan, lngSpan });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion(initialBounds)}
      customMapStyle={darkMapStyle}
      userInterfaceStyle="dark"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={cancelTimeout}
      onRegionChangeComplete={reportRegion}
      onPress={({ nativeEvent }) => {
        // A marker's press event bubbles up to the map.
        if (nativeEvent.action !== "marker-press")
          onPress(convertToCoordinates(nativeEvent.coordinate));
      }}
      // Google Maps sends a tap on a landmark's label here, and not to `onPress`.
      onPoiClick={({ nativeEvent }) => onPress(convertToCoordinates(nativeEvent.coordinate))}
    >
      {orderedMarkers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
