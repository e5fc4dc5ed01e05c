import { getIfModified, sendRequest, type ConditionalResponse } from "./client";
import type { operations } from "./schema";
import type { Schemas } from "./types";

export function listRequests(
  params: operations["listRequests"]["parameters"]["query"],
): Promise<Schemas["RequestPage"]> {
  return sendRequest({ url: "/requests", params });
}

export function getFirstRequestPage(
  etag?: string,
): Promise<ConditionalResponse<Schemas["RequestPage"]>> {
  return getIfModified("/requests", etag);
}

export function getRequest(
  requestId: string,
  etag?: string,
): Promise<ConditionalResponse<Schemas["RequestDetail"]>> {
  return getIfModified(`/requests/${requestId}`, etag);
}

export function createRequest(
  data: Schemas["CreateRequestBody"],
): Promise<Schemas["RequestDetail"]> {
  return sendRequest({ method: "post", url: "/requests", data });
}

export function changeRequestState(
  requestId: string,
  data: Schemas["ChangeRequestStateBody"],
): Promise<Schemas["RequestDetail"]> {
  return sendRequest({ method: "post", url: `/requests/${requestId}/state`, data });
}

export function getNewestMessagePage(
  requestId: string,
  etag?: string,
): Promise<ConditionalResponse<Schemas["RequestMessagePage"]>> {
  return getIfModified(`/requests/${requestId}/messages`, etag);
}

export function getOlderMessagePage(
  requestId: string,
  cursor: string,
): Promise<Schemas["RequestMessagePage"]> {
  return sendRequest({ url: `/requests/${requestId}/messages`, params: { cursor } });
}

export function createMessage(
  requestId: string,
  data: Schemas["CreateMessageBody"],
): Promise<Schemas["RequestMessage"]> {
  return sendRequest({ method: "post", url: `/requests/${requestId}/messages`, data });
}

export function recordCall(
  requestId: string,
  data: Schemas["RecordCallBody"],
): Promise<Schemas["RequestMessage"]> {
  return sendRequest({ method: "post", url: `/requests/${requestId}/calls`, data });
}

export function markThreadRead(requestId: string, data: Schemas["ReadMarkerBody"]): Promise<void> {
  return sendRequest({ method: "put", url: `/requests/${requestId}/read-marker`, data });
}
