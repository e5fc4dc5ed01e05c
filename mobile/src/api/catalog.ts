import { getIfModified, type ConditionalResponse } from "./client";
import type { Schemas } from "./types";

export function getCatalog(etag?: string): Promise<ConditionalResponse<Schemas["Catalog"]>> {
  return getIfModified("/catalog", etag);
}
