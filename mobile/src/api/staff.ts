import { sendRequest } from "./client";
import type { Schemas } from "./types";

export function getRequestCounts(
  theme: Schemas["Theme"] | undefined,
): Promise<Schemas["RequestCounts"]> {
  return sendRequest({ url: "/requests/counts", params: { theme } });
}

export function listUnassignedRequests(
  cursor: string | undefined,
): Promise<Schemas["RequestPage"]> {
  return sendRequest({ url: "/coordinator/unassigned-requests", params: { cursor } });
}

export function assignRequest(
  requestId: string,
  data: Schemas["AssignRequestBody"],
): Promise<Schemas["RequestDetail"]> {
  return sendRequest({ method: "post", url: `/requests/${requestId}/assignment`, data });
}

export function listAdvisors(theme: Schemas["Theme"]): Promise<Schemas["StaffList"]> {
  return sendRequest({ url: "/coordinator/advisors", params: { theme } });
}

export function listStaff(): Promise<Schemas["StaffList"]> {
  return sendRequest({ url: "/coordinator/staff" });
}

export function addStaffMember(data: Schemas["AddStaffBody"]): Promise<Schemas["StaffMember"]> {
  return sendRequest({ method: "post", url: "/coordinator/staff", data });
}

export function updateStaffMember(
  staffId: string,
  data: Schemas["UpdateStaffBody"],
): Promise<Schemas["StaffMember"]> {
  return sendRequest({ method: "patch", url: `/coordinator/staff/${staffId}`, data });
}
