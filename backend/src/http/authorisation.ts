import type { Request } from "express";
import type { AppContext } from "../context.ts";
import type { UserRow } from "../db/tables/users.ts";
import { authenticateAccessToken } from "../modules/auth/sessionService.ts";
import { ApiError } from "./errors.ts";
import type { AccessRule } from "./route.ts";

const READ_METHODS = ["GET", "HEAD"];

export async function authoriseRequest(
  context: AppContext,
  request: Request,
  rule: AccessRule,
): Promise<UserRow> {
  const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!accessToken)
    throw new ApiError("unauthenticated", "The Authorization header has no bearer token.");

  const { user } = await authenticateAccessToken(context, accessToken);
  if (!rule.roles.includes(user.role)) {
    throw new ApiError("forbidden", `This route is not available to role ${user.role}.`);
  }
  if (
    user.deletionRequestedAt &&
    !READ_METHODS.includes(request.method) &&
    !rule.allowsReadOnlyAccount
  ) {
    throw new ApiError(
      "account_read_only",
      "The account is read-only while its deletion is pending.",
    );
  }
  return user;
}
