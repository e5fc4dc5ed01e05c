import { randomInt, timingSafeEqual } from "node:crypto";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../db/connection.ts";
import { addMilliseconds, MINUTE_MS } from "../../domain/calendar.ts";
import type { Language } from "../../domain/enums.ts";
import { LIMITS } from "../../domain/limits.ts";
import { ApiError } from "../../http/errors.ts";
import { consumeRateLimit, type RateLimit } from "../../http/rateLimit.ts";
import { deliverMessage } from "../../messaging/deliverMessage.ts";
import { createCodeMessage } from "./codeMessage.ts";
import { computeHmac } from "./hmac.ts";
import { deleteCode, incrementFailedAttemptCount, lockCode, upsertCode } from "./repository.ts";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_FAILED_ATTEMPTS = 5;
const CODES_PER_IDENTIFIER: RateLimit = {
  name: "codes-per-identifier",
  maxCount: 5,
  windowSeconds: 3600,
};
/** High, because a training room or a whole mobile carrier shares one IP address. */
const CODES_PER_IP_ADDRESS: RateLimit = {
  name: "codes-per-ip-address",
  maxCount: 1000,
  windowSeconds: 3600,
};

interface CodeRequest {
  identifier: string;
  language: Language;
  ipAddress: string | undefined;
}

function hashCode({ settings }: AppContext, identifier: string, code: string): string {
  return computeHmac(settings.jwtSecret, `code:${identifier}:${code}`);
}

/** Replaces any earlier code of `identifier`. */
export async function storeCode(
  context: AppContext,
  identifier: string,
  code: string,
): Promise<void> {
  await upsertCode(context.database, {
    identifier,
    codeHash: hashCode(context, identifier, code),
    failedAttemptCount: 0,
    expiresAt: addMilliseconds(context.clock.now(), CODE_LIFETIME_MS),
  });
}

export async function sendCode(
  context: AppContext,
  { identifier, language, ipAddress }: CodeRequest,
): Promise<void> {
  await consumeRateLimit(context, CODES_PER_IP_ADDRESS, ipAddress ?? "unknown");
  await consumeRateLimit(context, CODES_PER_IDENTIFIER, identifier);
  const code = String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(
    LIMITS.signInCodeLength,
    "0",
  );
  await storeCode(context, identifier, code);
  await deliverMessage(context, identifier, createCodeMessage(code, language));
}

/** Deletes the code when it is correct; otherwise throws the reason. */
export async function consumeCode(
  context: AppContext,
  identifier: string,
  code: string,
): Promise<void> {
  // The transaction returns the error, because throwing would roll back the failed-attempt count.
  const error = await runTransaction(context.database, async (transaction) => {
    const storedCode = await lockCode(transaction, identifier);
    if (!storedCode) return new ApiError("invalid_code", "The code is incorrect.");
    if (storedCode.failedAttemptCount >= MAX_FAILED_ATTEMPTS) {
      return new ApiError(
        "too_many_attempts",
        `The code is locked after ${MAX_FAILED_ATTEMPTS} failed attempts.`,
      );
    }
    if (storedCode.expiresAt <= context.clock.now())
      return new ApiError("expired_code", "The code has expired.");
    if (
      !timingSafeEqual(
        Buffer.from(storedCode.codeHash),
        Buffer.from(hashCode(context, identifier, code)),
      )
    ) {
      await incrementFailedAttemptCount(transaction, identifier);
      return new ApiError("invalid_code", "The code is incorrect.");
    }
    await deleteCode(transaction, identifier);
    return null;
  });
  if (error) throw error;
}
