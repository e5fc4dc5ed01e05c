import { webcrypto } from "node:crypto";
import { jwtVerify, SignJWT } from "jose";
import type { AppContext } from "../../context.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { addMilliseconds, MINUTE_MS } from "../../domain/calendar.ts";
import { ApiError } from "../../http/errors.ts";

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = "HS256";

type TokenContext = Pick<AppContext, "settings" | "clock">;

/** Given the secret's bytes, jose would import a new native key for each token. */
const signingKeysBySecret = new Map<string, webcrypto.CryptoKey>();

async function getSigningKey({
  settings: { jwtSecret },
}: TokenContext): Promise<webcrypto.CryptoKey> {
  const key =
    signingKeysBySecret.get(jwtSecret) ??
    (await webcrypto.subtle.importKey(
      "raw",
      Buffer.from(jwtSecret),
      { name: "HMAC", hash: "SHA-256" },
      false,
      ["sign", "verify"],
    ));
  signingKeysBySecret.set(jwtSecret, key);
  return key;
}

export async function signAccessToken(
  context: TokenContext,
  user: Pick<UserRow, "id" | "role">,
): Promise<string> {
  const now = context.clock.now();
  return new SignJWT({ role: user.role })
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience("access")
    .setSubject(user.id)
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS))
    .sign(await getSigningKey(context));
}

/** The token has no `exp` claim: its row in `sessions` holds the sliding expiry. */
export async function signRefreshToken(
  context: TokenContext,
  userId: string,
  sessionId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience("refresh")
    .setSubject(userId)
    .setJti(sessionId)
    .sign(await getSigningKey(context));
}

async function verifyToken<Claims>(
  context: TokenContext,
  token: string,
  audience: string,
): Promise<Claims> {
  try {
    const options = { algorithms: [ALGORITHM], audience, currentDate: context.clock.now() };
    const { payload } = await jwtVerify<Claims>(token, await getSigningKey(context), options);
    return payload;
  } catch (cause) {
    throw new ApiError("unauthenticated", `The ${audience} token is invalid or expired.`, {
      cause,
    });
  }
}

export async function verifyAccessToken(
  context: TokenContext,
  token: string,
): Promise<{ userId: string; expiresAt: Date }> {
  const claims = await verifyToken<{ sub: string; exp: number }>(context, token, "access");
  return { userId: claims.sub, expiresAt: new Date(claims.exp * 1000) };
}

export async function verifyRefreshToken(
  context: TokenContext,
  token: string,
): Promise<{ userId: string; sessionId: string }> {
  const claims = await verifyToken<{ sub: string; jti: string }>(context, token, "refresh");
  return { userId: claims.sub, sessionId: claims.jti };
}
