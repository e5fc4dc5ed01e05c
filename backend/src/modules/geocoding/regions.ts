import { pointToPolygonDistance } from "@turf/point-to-polygon-distance";
import { REGIONS, type Region } from "../../domain/enums.ts";
import type { Range } from "../../domain/limits.ts";
import regionPolygons from "./data/regionPolygons.json" with { type: "json" };

/** The polygons are simplified: coast and border towns fall up to 2 km outside them. */
const TOLERANCE_KM = 5;
/** More than `TOLERANCE_KM` at every latitude of Cameroon. */
const BOUNDING_BOX_MARGIN_DEGREES = 0.1;

function computeCoordinateRange(region: Region, axisIndex: number): Range {
  const values = regionPolygons[region].flat(2).flatMap((vertex) => vertex[axisIndex] ?? []);
  return {
    min: Math.min(...values) - BOUNDING_BOX_MARGIN_DEGREES,
    max: Math.max(...values) + BOUNDING_BOX_MARGIN_DEGREES,
  };
}

const BOUNDING_BOXES = REGIONS.map((region) => ({
  region,
  lngRange: computeCoordinateRange(region, 0),
  latRange: computeCoordinateRange(region, 1),
}));

function isInRange(degrees: number, { min, max }: Range): boolean {
  return degrees >= min && degrees <= max;
}

/** Negative when `position` is inside `region`. */
function computeDistanceKm(region: Region, position: number[]): number {
  return pointToPolygonDistance(
    position,
    { type: "MultiPolygon", coordinates: regionPolygons[region] },
    { units: "kilometers" },
  );
}

/** Returns the regions within 5 km of the point, nearest first; none when it is outside Cameroon. */
export function findRegionsNear({ lat, lng }: { lat: number; lng: number }): Region[] {
  const position = [lng, lat];
  return BOUNDING_BOXES.filter(
    (box) => isInRange(lng, box.lngRange) && isInRange(lat, box.latRange),
  )
    .map(({ region }) => ({ region, distanceKm: computeDistanceKm(region, position) }))
    .filter(({ distanceKm }) => distanceKm <= TOLERANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ region }) => region);
}
