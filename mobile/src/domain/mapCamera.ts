import { scaleBounds, type Bounds, type Coordinates } from "./geometry";

/** About 7 km: a town, or a few neighbourhoods of a city. */
export const TOWN_SPAN_DEGREES = 0.06;

const MIN_SPAN_DEGREES = 0.001;
const MAX_SPAN_DEGREES = 30;

/** A positive `levelCount` zooms in; each level halves the spans. */
export function zoomBounds(bounds: Bounds, levelCount: number): Bounds {
  const lngSpan = Math.min(
    MAX_SPAN_DEGREES,
    Math.max(MIN_SPAN_DEGREES, bounds.lngSpan / 2 ** levelCount),
  );
  return scaleBounds(bounds, lngSpan / bounds.lngSpan);
}

/** Pans `bounds` south until `point` is above their bottom `coveredFraction`. Returns null when it already is. */
export function panToUncoverPoint(
  bounds: Bounds,
  point: Coordinates,
  coveredFraction: number,
): Bounds | null {
  const maxCentreLat = point.lat + bounds.latSpan * (0.5 - coveredFraction);
  if (bounds.centre.lat <= maxCentreLat) return null;
  return { ...bounds, centre: { lat: maxCentreLat, lng: bounds.centre.lng } };
}
