import { sendPublicRequest } from "./client";
import type { Schemas } from "./types";

export function requestCode(data: Schemas["RequestCodeBody"]): Promise<void> {
  return sendPublicRequest({ method: "post", url: "/auth/request-code", data });
}

export function verifyCode(data: Schemas["VerifyCodeBody"]): Promise<Schemas["Session"]> {
  return sendPublicRequest({ method: "post", url: "/auth/verify", data });
}

export function refreshSession(refreshToken: string): Promise<Schemas["Session"]> {
  return sendPublicRequest({ method: "post", url: "/auth/refresh", data: { refreshToken } });
}

export function revokeSession(refreshToken: string): Promise<void> {
  return sendPublicRequest({ method: "post", url: "/auth/sign-out", data: { refreshToken } });
}
