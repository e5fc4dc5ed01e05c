import type { Schemas } from "../api/types";
import outlines from "./data/regionOutlines.json";

/** Simplified borders from Natural Earth, as SVG polygon points: "longitude,latitude longitude,latitude …". */
export const REGION_OUTLINES: Record<Schemas["Region"], string> = outlines;
