import type { Instant } from "@kvarter/core";

export interface Clock {
  now(): Instant;
  /** Calls back when the clock is set to another time. Returns the way to stop listening. */
  onJump(listener: () => void): () => void;
}

export const systemClock: Clock = { now: () => Date.now(), onJump: () => () => {} };
