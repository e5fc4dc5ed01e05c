import type { AppContext } from "../../context.ts";
import type { OpportunityMarker } from "./schemas.ts";

/** Four decimals are 11 m. A dragged pin has up to 15, which do not compress. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 10_000) / 10_000;
}

export async function listMarkers(context: AppContext): Promise<OpportunityMarker[]> {
  const { opportunities } = await context.opportunityIndex.getContent();
  return opportunities.map(({ id, type, region, lat, lng }) => ({
    id,
    type,
    region,
    lat: roundCoordinate(lat),
    lng: roundCoordinate(lng),
  }));
}
