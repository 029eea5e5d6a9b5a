import { DAY_MS, MINUTE_MS, type Instant } from "@kvarter/core";
import { Refusal } from "../errors.ts";
import type { RateCounts } from "../repositories/rate-counts.ts";

/** A mobile network puts many drivers behind one address, so a caller is allowed far more. */
export const RATE_LIMITS = {
  // These two are counted for each caller, so that a stranger uses up only their own share.
  codesToAddress: { uses: 10, windowMs: 15 * MINUTE_MS },
  dailyCodesToAddress: { uses: 30, windowMs: DAY_MS },
  // Each code can be guessed at, so there is a limit also for many callers together.
  dailyCodesFromAll: { uses: 90, windowMs: DAY_MS },
  codesForCaller: { uses: 100, windowMs: 15 * MINUTE_MS },
  guessesByCaller: { uses: 300, windowMs: 15 * MINUTE_MS },
};

export type RateLimiter = ReturnType<typeof rateLimiter>;

export function rateLimiter({ rateCounts, now }: { rateCounts: RateCounts; now(): Instant }) {
  return {
    /** Counts one use, of a `share` if given, and refuses one too many. Returns the way to undo it. */
    async count(limit: keyof typeof RATE_LIMITS, subject: string, share?: string) {
      const { uses, windowMs } = RATE_LIMITS[limit];
      const at = now();
      const window = {
        subject,
        allowance: share ? `${limit} ${share}` : limit,
        expiresAt: new Date(at + windowMs).toISOString(),
      };
      const { used, expiresAt } = await rateCounts.countOne(window, new Date(at).toISOString());
      if (used <= uses) return () => rateCounts.giveOneBack(window);
      const waitMs = Date.parse(expiresAt) - at;
      const message = `Too many attempts. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min.`;
      const retryAfterSeconds = Math.ceil(waitMs / 1000);
      throw new Refusal("rate_limited", message, undefined, { retryAfterSeconds });
    },
  };
}
