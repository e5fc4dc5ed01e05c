import { getIfModified, sendRequest, type ConditionalResponse } from "./client";
import type { Schemas } from "./types";

export function getCurrentUser(etag?: string): Promise<ConditionalResponse<Schemas["User"]>> {
  return getIfModified("/me", etag);
}

export function updateCurrentUser(data: Schemas["UpdateUserBody"]): Promise<Schemas["User"]> {
  return sendRequest({ method: "patch", url: "/me", data });
}
