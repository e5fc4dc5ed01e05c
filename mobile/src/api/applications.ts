import { getIfModified, sendRequest, type ConditionalResponse } from "./client";
import type { Schemas } from "./types";

export function listApplications(
  etag?: string,
): Promise<ConditionalResponse<Schemas["ApplicationList"]>> {
  return getIfModified("/me/applications", etag);
}

export function createApplication(
  data: Schemas["CreateApplicationBody"],
): Promise<Schemas["Application"]> {
  return sendRequest({ method: "post", url: "/me/applications", data });
}

export function updateApplication(
  opportunityId: string,
  data: Schemas["UpdateApplicationBody"],
): Promise<Schemas["Application"]> {
  return sendRequest({ method: "patch", url: `/me/applications/${opportunityId}`, data });
}

export function removeApplication(opportunityId: string): Promise<void> {
  return sendRequest({ method: "delete", url: `/me/applications/${opportunityId}` });
}
