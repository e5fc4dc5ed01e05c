import { sendRequest } from "./client";
import type { Schemas } from "./types";

export function requestDeletion(): Promise<Schemas["User"]> {
  return sendRequest({ method: "post", url: "/me/deletion" });
}

export function withdrawDeletion(): Promise<Schemas["User"]> {
  return sendRequest({ method: "delete", url: "/me/deletion" });
}

export function getPendingDeletions(
  cursor: string | undefined,
): Promise<Schemas["PendingDeletionPage"]> {
  return sendRequest({ url: "/coordinator/deletions", params: { cursor } });
}

export function confirmDeletion(userId: string): Promise<void> {
  return sendRequest({ method: "post", url: `/coordinator/deletions/${userId}/confirm` });
}
