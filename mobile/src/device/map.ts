import type { ComponentType, ReactElement } from "react";
import type { Bounds, Coordinates } from "../domain/geometry";

export interface MapMarker {
  /** Must change whenever `content` looks different: Android draws a marker once, into a bitmap. */
  key: string;
  position: Coordinates;
  label: string;
  /** Centred on `position`. It needs a fixed size, and is clipped to it. */
  content: ReactElement;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Coordinates) => void;
}

export interface MapViewProps {
  /** The view fits these bounds when it mounts, and again whenever the object's identity changes. */
  targetBounds: Bounds;
  markers: MapMarker[];
  onVisibleBoundsChange: (bounds: Bounds) => void;
  /** A tap outside every marker. */
  onPress: (position: Coordinates) => void;
  /** The tiles did not load. */
  onLoadError: () => void;
}

export interface MapAdapter {
  /** When false, `MapView` must not be mounted. */
  isSupported(): boolean;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
