import {
  computeBounds,
  containsPoint,
  scaleBounds,
  type Bounds,
  type Coordinates,
} from "./geometry";

export const MAX_MARKER_COUNT = 150;
/** The minimum distance between two markers, horizontally or vertically. */
export const MARKER_SPACING_PIXELS = 52;

const TILE_SIZE_PIXELS = 256;
/** Clusters change only at multiples of this zoom, so that panning leaves them as they are. */
const ZOOM_STEP = 0.25;
/** Cell coordinates wrap at this size, which keeps keys within the engines' fast 31-bit integers. */
const GRID_SIZE = 2 ** 15;
/** About 200 m. Closer pins are one location to the user. */
const SAME_LOCATION_DEGREES = 0.002;
const EXPANSION_PADDING_FACTOR = 1.6;

/** Positioned on its first pin: a centroid could lie in the sea, or overlap another cluster. */
export interface Cluster<Pin> extends Coordinates {
  pins: [Pin, ...Pin[]];
}

/** `zoom` is a Web Mercator zoom level. */
export function getDegreesPerPixel(zoom: number): number {
  return 360 / (TILE_SIZE_PIXELS * 2 ** zoom);
}

function getCellKey(column: number, row: number): number {
  return (column % GRID_SIZE) * GRID_SIZE + (row % GRID_SIZE);
}

/**
 * Adds each pin to a cluster that is within the marker spacing, or starts a new one, in linear time.
 * Grid cells are one spacing wide, so each holds at most one cluster and only nine can be in range.
 */
export function clusterPins<Pin extends Coordinates>(
  pins: readonly Pin[],
  zoom: number,
): Cluster<Pin>[] {
  const spacingDegrees = MARKER_SPACING_PIXELS * getDegreesPerPixel(zoom);
  const clustersByCell = new Map<number, Cluster<Pin>>();
  const clusters: Cluster<Pin>[] = [];

  function findNearestCluster(pin: Pin, pinColumn: number, pinRow: number): Cluster<Pin> | null {
    let nearestCluster = null;
    let nearestDistance = spacingDegrees;
    for (let column = pinColumn - 1; column <= pinColumn + 1; column += 1) {
      for (let row = pinRow - 1; row <= pinRow + 1; row += 1) {
        const cluster = clustersByCell.get(getCellKey(column, row));
        if (!cluster) continue;
        const distance = Math.max(Math.abs(cluster.lat - pin.lat), Math.abs(cluster.lng - pin.lng));
        if (distance < nearestDistance) {
          nearestCluster = cluster;
          nearestDistance = distance;
        }
      }
    }
    return nearestCluster;
  }

  for (const pin of pins) {
    const column = Math.floor(pin.lng / spacingDegrees);
    const row = Math.floor(pin.lat / spacingDegrees);
    const nearestCluster = findNearestCluster(pin, column, row);
    if (nearestCluster) {
      nearestCluster.pins.push(pin);
    } else {
      const cluster: Cluster<Pin> = { lat: pin.lat, lng: pin.lng, pins: [pin] };
      clustersByCell.set(getCellKey(column, row), cluster);
      clusters.push(cluster);
    }
  }
  return clusters;
}

/** Returns at most `MAX_MARKER_COUNT` clusters for a map that is `widthPixels` wide and shows `bounds`. */
export function computeVisibleClusters<Pin extends Coordinates>(
  pins: readonly Pin[],
  bounds: Bounds,
  widthPixels: number,
): Cluster<Pin>[] {
  const exactZoom = Math.log2((getDegreesPerPixel(0) * widthPixels) / bounds.lngSpan);
  // Only a screen larger than a phone's can exceed the limit and need a second iteration.
  for (let zoom = Math.floor(exactZoom / ZOOM_STEP) * ZOOM_STEP; ; zoom -= ZOOM_STEP) {
    // The margin keeps a cluster that is off screen but holds an on-screen pin.
    const marginDegrees = MARKER_SPACING_PIXELS * getDegreesPerPixel(zoom);
    const paddedBounds = {
      centre: bounds.centre,
      latSpan: bounds.latSpan + 2 * marginDegrees,
      lngSpan: bounds.lngSpan + 2 * marginDegrees,
    };
    const clusters = clusterPins(pins, zoom).filter((cluster) =>
      containsPoint(paddedBounds, cluster),
    );
    if (clusters.length <= MAX_MARKER_COUNT) return clusters;
  }
}

/** Returns the bounds at which the cluster of `pins` splits, or null when they share one location. */
export function computeExpansionBounds(pins: readonly Coordinates[]): Bounds | null {
  const { centre, latSpan, lngSpan } = computeBounds(pins);
  if (Math.max(latSpan, lngSpan) < SAME_LOCATION_DEGREES) return null;
  return scaleBounds(
    {
      centre,
      latSpan: Math.max(latSpan, SAME_LOCATION_DEGREES),
      lngSpan: Math.max(lngSpan, SAME_LOCATION_DEGREES),
    },
    EXPANSION_PADDING_FACTOR,
  );
}
