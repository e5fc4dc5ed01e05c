// Bounds treat degrees as planar: up to Cameroon's 13° N, Web Mercator stretches latitude by under 3%.

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Bounds {
  centre: Coordinates;
  latSpan: number;
  lngSpan: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** `points` must not be empty. */
export function computeBounds(points: readonly Coordinates[]): Bounds {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lng } of points) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lng);
    east = Math.max(east, lng);
  }
  return {
    centre: { lat: (south + north) / 2, lng: (west + east) / 2 },
    latSpan: north - south,
    lngSpan: east - west,
  };
}

export function createSquareBounds({ lat, lng }: Coordinates, spanDegrees: number): Bounds {
  return { centre: { lat, lng }, latSpan: spanDegrees, lngSpan: spanDegrees };
}

export function scaleBounds({ centre, latSpan, lngSpan }: Bounds, factor: number): Bounds {
  return { centre, latSpan: latSpan * factor, lngSpan: lngSpan * factor };
}

export function containsPoint({ centre, latSpan, lngSpan }: Bounds, point: Coordinates): boolean {
  return (
    Math.abs(point.lat - centre.lat) <= latSpan / 2 &&
    Math.abs(point.lng - centre.lng) <= lngSpan / 2
  );
}

/** The great-circle distance, by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
