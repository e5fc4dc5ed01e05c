import { getIfModified, type ConditionalResponse } from "./client";
import type { Schemas } from "./types";

export function listMarkers(
  etag?: string,
): Promise<ConditionalResponse<Schemas["OpportunityMarkerList"]>> {
  return getIfModified("/opportunities/markers", etag);
}
