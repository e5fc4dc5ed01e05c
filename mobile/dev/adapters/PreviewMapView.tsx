import { useEffect, useMemo, useState, type CSSProperties, type ReactElement } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import { colors } from "../../src/design-system";
import { mapColors } from "../../src/design-system/mapStyle";
import type { MapMarker, MapViewProps } from "../../src/device/map";
import { zoomBounds } from "../../src/domain/mapCamera";
import type { Bounds, Coordinates } from "../../src/domain/geometry";
import { REGION_OUTLINES } from "../../src/domain/regionOutlines";
import { usePointerDrag, type Point } from "./usePointerDrag";

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

interface PreviewMarkerProps {
  marker: MapMarker;
  point: Point;
  onDrop: (point: Point) => void;
}

function PreviewMarker({ marker, point, onDrop }: PreviewMarkerProps): ReactElement {
  const { offset, handlers } = usePointerDrag(({ x, y }) =>
    onDrop({ x: point.x + x, y: point.y + y }),
  );
  const style = { ...markerStyle, left: point.x + offset.x, top: point.y + offset.y };
  return marker.onDragEnd ? (
    <div role="img" aria-label={marker.label} style={style} {...handlers}>
      {marker.content}
    </div>
  ) : (
    <button aria-label={marker.label} style={style} onClick={marker.onPress}>
      {marker.content}
    </button>
  );
}

/** Without tiles, only this grid shows movement inside a region. Its cells are 32 to 64 pixels wide. */
function createGridStyle(origin: Point, pixelsPerDegree: number): CSSProperties {
  const cellSize = 32 * 2 ** (Math.log2(pixelsPerDegree) % 1);
  const line = `${colors.surface} 1px, transparent 1px`;
  return {
    ...frameStyle,
    opacity: 0.6,
    backgroundImage: `linear-gradient(${line}), linear-gradient(90deg, ${line})`,
    backgroundSize: `${cellSize}px ${cellSize}px`,
    backgroundPosition: `${origin.x % cellSize}px ${origin.y % cellSize}px`,
  };
}

function RegionMap({
  targetBounds,
  markers,
  onVisibleBoundsChange,
  onPress,
  layout: { width, height },
}: MapViewProps & { layout: LayoutRectangle }): ReactElement {
  // A pan or a zoom overrides the target that it started from, and no later one.
  const [gesture, setGesture] = useState({ targetBounds, bounds: targetBounds });
  const { centre, latSpan, lngSpan } =
    gesture.targetBounds === targetBounds ? gesture.bounds : targetBounds;
  const moveCamera = (bounds: Bounds): void => setGesture({ targetBounds, bounds });
  const pixelsPerDegree = Math.min(width / lngSpan, height / latSpan);
  const visibleBounds = useMemo(
    () => ({ centre, latSpan: height / pixelsPerDegree, lngSpan: width / pixelsPerDegree }),
    [centre, height, pixelsPerDegree, width],
  );
  useEffect(() => onVisibleBoundsChange(visibleBounds), [onVisibleBoundsChange, visibleBounds]);

  const unprojectPoint = ({ x, y }: Point): Coordinates => ({
    lat: centre.lat - (y - height / 2) / pixelsPerDegree,
    lng: centre.lng + (x - width / 2) / pixelsPerDegree,
  });
  const { offset, handlers } = usePointerDrag(
    ({ x, y }) =>
      moveCamera({
        ...visibleBounds,
        centre: unprojectPoint({ x: width / 2 - x, y: height / 2 - y }),
      }),
    ({ nativeEvent }) =>
      onPress(unprojectPoint({ x: nativeEvent.offsetX, y: nativeEvent.offsetY })),
  );
  const projectPosition = ({ lat, lng }: Coordinates): Point => ({
    x: width / 2 + (lng - centre.lng) * pixelsPerDegree + offset.x,
    y: height / 2 - (lat - centre.lat) * pixelsPerDegree + offset.y,
  });
  const origin = projectPosition({ lat: 0, lng: 0 });

  return (
    <div
      style={frameStyle}
      onWheel={({ deltaY }) =>
        moveCamera(zoomBounds(visibleBounds, -deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL))
      }
    >
      <div style={frameStyle} {...handlers}>
        <svg aria-hidden width={width} height={height}>
          <g
            transform={`translate(${origin.x} ${origin.y}) scale(${pixelsPerDegree} ${-pixelsPerDegree})`}
            fill={mapColors.land}
            stroke={mapColors.boundary}
            strokeLinejoin="round"
          >
            {Object.entries(REGION_OUTLINES).map(([region, points]) => (
              <polygon key={region} points={points} vectorEffect="non-scaling-stroke" />
            ))}
          </g>
        </svg>
        <div style={createGridStyle(origin, pixelsPerDegree)} />
      </div>
      {markers.map((marker) => (
        <PreviewMarker
          key={marker.key}
          marker={marker}
          point={projectPosition(marker.position)}
          onDrop={(point) => marker.onDragEnd?.(unprojectPoint(point))}
        />
      ))}
    </div>
  );
}

/** Draws the ten regions in place of map tiles. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => {
        // A screen that is hidden behind another one measures 0 × 0.
        if (nativeEvent.layout.height > 0) setLayout(nativeEvent.layout);
      }}
    >
      {layout && <RegionMap {...props} layout={layout} />}
    </View>
  );
}

const frameStyle: CSSProperties = {
  position: "absolute",
  inset: 0,
  overflow: "clip",
  cursor: "grab",
  touchAction: "none",
  userSelect: "none",
};

const markerStyle: CSSProperties = {
  position: "absolute",
  transform: "translate(-50%, -50%)",
  padding: 0,
  border: 0,
  background: "none",
  cursor: "pointer",
};
