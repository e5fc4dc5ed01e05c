import { RateLimiterMySQL, RateLimiterRes } from "rate-limiter-flexible";
import type { AppContext } from "../context.ts";
import { computeHmac } from "../modules/auth/hmac.ts";
import { ApiError } from "./errors.ts";

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/**
 * Counts one use by `subject` and throws `rate_limited` past `limit.maxCount`.
 * Counters are in MySQL, shared by all processes, under an HMAC of `subject`.
 * Takes its own pool connection, so it must not be called inside a transaction.
 */
export async function consumeRateLimit(
  { database, settings }: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterMySQL({
    storeClient: database.$client.pool,
    storeType: "pool",
    dbName: settings.databaseName,
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(computeHmac(settings.jwtSecret, `rate-limit:${subject}`));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError(
      "rate_limited",
      `Rate limit ${limit.name} allows ${limit.maxCount} calls in ${limit.windowSeconds} s.`,
      {
        retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
      },
    );
  }
}
