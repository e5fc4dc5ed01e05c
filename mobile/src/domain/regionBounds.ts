import { ENUM_VALUES } from "../api/constants";
import type { Schemas } from "../api/types";
import {
  computeBounds,
  containsPoint,
  scaleBounds,
  type Bounds,
  type Coordinates,
} from "./geometry";
import { REGION_OUTLINES } from "./regionOutlines";

/** Leaves room for the marker of a border town. */
const PADDING_FACTOR = 1.15;

function parseOutline(region: Schemas["Region"]): Coordinates[] {
  return REGION_OUTLINES[region].split(" ").map((vertex) => {
    const [lng, lat] = vertex.split(",");
    return { lat: Number(lat), lng: Number(lng) };
  });
}

/** Without `region`, returns the bounds of the whole country. */
export function computeRegionBounds(region?: Schemas["Region"] | null): Bounds {
  const vertices = region ? parseOutline(region) : ENUM_VALUES.Region.flatMap(parseOutline);
  return scaleBounds(computeBounds(vertices), PADDING_FACTOR);
}

/** Tests the regions' bounding boxes, so it also accepts the neighbouring countries' border areas. */
export function isNearCameroon(point: Coordinates): boolean {
  return ENUM_VALUES.Region.some((region) => containsPoint(computeRegionBounds(region), point));
}
