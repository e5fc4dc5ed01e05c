import { getIfModified, sendRequest, type ConditionalResponse } from "./client";
import type { operations } from "./schema";
import type { Schemas } from "./types";

export type SearchParams = NonNullable<operations["searchOpportunities"]["parameters"]["query"]>;
export type StrongMatchParams = operations["countStrongMatches"]["parameters"]["query"];

/** Serialises an array as `ids=a&ids=b`; axios defaults to `ids[]=a&ids[]=b`. */
function getWithArrayParams<Body>(
  url: string,
  params: object,
  signal?: AbortSignal,
): Promise<Body> {
  return sendRequest({ url, params, signal, paramsSerializer: { indexes: null } });
}

export function getRecommendations(
  type: Schemas["OpportunityType"] | undefined,
  etag?: string,
): Promise<ConditionalResponse<Schemas["Recommendations"]>> {
  return getIfModified("/me/recommendations", etag, { type });
}

export function getStrongMatchCount(
  params: StrongMatchParams,
  signal: AbortSignal,
): Promise<Schemas["StrongMatchCount"]> {
  return getWithArrayParams("/me/strong-match-count", params, signal);
}

export function searchOpportunities(
  params: SearchParams,
  signal?: AbortSignal,
): Promise<Schemas["OpportunityCardPage"]> {
  return getWithArrayParams("/opportunities", params, signal);
}

export function getOpportunityDetail(
  id: string,
  etag?: string,
): Promise<ConditionalResponse<Schemas["OpportunityDetail"]>> {
  return getIfModified(`/opportunities/${id}`, etag);
}

export function listOpportunityDetails(ids: string[]): Promise<Schemas["OpportunityDetailList"]> {
  return getWithArrayParams("/opportunities/details", { ids });
}
