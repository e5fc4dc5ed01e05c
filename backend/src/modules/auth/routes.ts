import { definePublicRoute, type Route } from "../../http/route.ts";
import { sendCode } from "./codeService.ts";
import {
  refreshTokenBodySchema,
  requestCodeBodySchema,
  sessionSchema,
  verifyCodeBodySchema,
} from "./schemas.ts";
import { refreshSession, revokeSession, signInWithCode } from "./sessionService.ts";

export const authRoutes: Route[] = [
  definePublicRoute({
    method: "post",
    path: "/auth/request-code",
    operationId: "requestCode",
    summary: "Send a sign-in code by SMS or e-mail",
    body: requestCodeBodySchema,
    statuses: [202],
    handler: ({ context, body, request }) => sendCode(context, { ...body, ipAddress: request.ip }),
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/verify",
    operationId: "verifyCode",
    summary: "Exchange a code for tokens; a new identifier gets a beneficiary account",
    body: verifyCodeBodySchema,
    response: sessionSchema,
    handler: async ({ context, body }) => ({ body: await signInWithCode(context, body) }),
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/refresh",
    operationId: "refreshSession",
    summary: "Issue a new access token and extend the session",
    body: refreshTokenBodySchema,
    response: sessionSchema,
    handler: async ({ context, body }) => ({
      body: await refreshSession(context, body.refreshToken),
    }),
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/sign-out",
    operationId: "revokeSession",
    summary: "Revoke a refresh token",
    body: refreshTokenBodySchema,
    statuses: [204],
    handler: ({ context, body }) => revokeSession(context, body.refreshToken),
  }),
];
