import { getIfModified, sendPublicRequest, type ConditionalResponse } from "./client";
import type { Schemas } from "./types";

export function getConfigAnonymously(): Promise<Schemas["Config"]> {
  return sendPublicRequest({ url: "/config" });
}

export function getConfig(etag?: string): Promise<ConditionalResponse<Schemas["Config"]>> {
  return getIfModified("/config", etag);
}
