import { CODE_MINUTES, DAY_MS, MINUTE_MS, type Instant } from "@kvarter/core";
import { rateRefusal } from "../errors.ts";
import type { RateCounts } from "../repositories/rate-counts.ts";

export const RATE_LIMITS = {
  // For one address and one caller, so that a stranger uses up only their own share.
  codesToAddress: { uses: 10, windowMs: 15 * MINUTE_MS },
  dailyCodesToAddress: { uses: 30, windowMs: DAY_MS },
  triesOfCode: { uses: 5, windowMs: CODE_MINUTES * MINUTE_MS },
  dailyGuessesAtAddress: { uses: 15, windowMs: DAY_MS },
  // For one address and all callers: ten shares. The guesses alone bound the chance of a lucky one.
  dailyCodesFromAll: { uses: 300, windowMs: DAY_MS },
  dailyGuessesFromAll: { uses: 150, windowMs: DAY_MS },
  // For one caller. A mobile network puts many drivers behind one, so it is allowed far more.
  codesForCaller: { uses: 100, windowMs: 15 * MINUTE_MS },
  guessesByCaller: { uses: 300, windowMs: 15 * MINUTE_MS },
};

type Use = [limit: keyof typeof RATE_LIMITS, subject: string, share?: string];

export type RateLimiter = ReturnType<typeof rateLimiter>;

export function rateLimiter({ rateCounts, now }: { rateCounts: RateCounts; now(): Instant }) {
  /** Counts one use, of a `share` if given. `left` is below zero for one too many. */
  async function spend(...[limit, subject, share]: Use) {
    const { uses, windowMs } = RATE_LIMITS[limit];
    const at = now();
    const window = {
      subject,
      allowance: share ? `${limit} ${share}` : limit,
      expiresAt: new Date(at + windowMs).toISOString(),
    };
    const { used, expiresAt } = await rateCounts.countOne(window, new Date(at).toISOString());
    return { window, left: uses - used, waitMs: Date.parse(expiresAt) - at };
  }

  return {
    spend,

    /** Spends one use, and refuses one too many. Returns the way to undo it. */
    async count(...use: Use) {
      const { window, left, waitMs } = await spend(...use);
      if (left >= 0) return () => rateCounts.giveOneBack(window);
      const message = `Too many attempts. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min.`;
      throw rateRefusal(message, waitMs);
    },
  };
}
