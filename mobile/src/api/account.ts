import { sendRequest } from "./client";
import type { Schemas } from "./types";

export function getAccessLog(cursor: string | undefined): Promise<Schemas["AccessLogPage"]> {
  return sendRequest({ url: "/me/access-log", params: { cursor } });
}

export function getDataExport(): Promise<Schemas["DataExport"]> {
  return sendRequest({ url: "/me/export" });
}

export function requestIdentifierCode(data: Schemas["RequestIdentifierCodeBody"]): Promise<void> {
  return sendRequest({ method: "post", url: "/me/identifier/request-code", data });
}

export function changeIdentifier(data: Schemas["ChangeIdentifierBody"]): Promise<Schemas["User"]> {
  return sendRequest({ method: "put", url: "/me/identifier", data });
}
