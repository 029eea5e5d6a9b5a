/** Milliseconds since 1970, as from `Date.now()`. */
export type Instant = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;

const QUARTER_MS = 15 * MINUTE_MS;

export function dropSeconds(at: Instant): Instant {
  return Math.floor(at / MINUTE_MS) * MINUTE_MS;
}

/** Rounds on epoch time: rounding a local date goes wrong in the hour that autumn repeats. */
export function roundUpToQuarter(at: Instant): Instant {
  return Math.ceil(dropSeconds(at) / QUARTER_MS) * QUARTER_MS;
}
