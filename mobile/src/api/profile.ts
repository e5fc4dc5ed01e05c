import { getIfModified, sendRequest, type ConditionalResponse } from "./client";
import { getErrorCode } from "./errors";
import type { Schemas } from "./types";

/** The wrapper lets the cache store that the account has no profile yet. */
export interface ProfileLookup {
  profile: Schemas["Profile"] | null;
}

export async function getProfile(etag?: string): Promise<ConditionalResponse<ProfileLookup>> {
  try {
    const response = await getIfModified<Schemas["Profile"]>("/me/profile", etag);
    return response && { body: { profile: response.body }, etag: response.etag };
  } catch (error) {
    if (getErrorCode(error) === "not_found") return { body: { profile: null }, etag: undefined };
    throw error;
  }
}

export function updateProfile(data: Schemas["UpdateProfileBody"]): Promise<Schemas["Profile"]> {
  return sendRequest({ method: "patch", url: "/me/profile", data });
}
