import type { Coordinates } from "../domain/geometry";
import { getIfModified, sendRequest, type ConditionalResponse } from "./client";
import type { Schemas } from "./types";

export function geocodeAddress(
  query: string,
  signal: AbortSignal,
): Promise<Schemas["GeocodeResult"]> {
  return sendRequest({ url: "/geocode", params: { query }, signal });
}

export function listTowns(etag?: string): Promise<ConditionalResponse<Schemas["TownList"]>> {
  return getIfModified("/geocode/towns", etag);
}

export function listRegionsNear(
  params: Coordinates,
  signal: AbortSignal,
): Promise<Schemas["RegionList"]> {
  return sendRequest({ url: "/geocode/regions", params, signal });
}
