import { MINUTE_MS } from "@kvarter/core";
import type { Services } from "../container/container.ts";
import { traceOf } from "../log.ts";

export const SWEEP_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Deletes what has run out. No answer waits for this: codes, tokens, trials and sessions are
 * held against the clock whenever they are read. Any number of processes may run it.
 */
export function startExpiryJob({ maintenance, log }: Services) {
  const sweep = () =>
    maintenance
      .deleteExpired()
      .catch((error) => log.warn(traceOf(error), "expired rows were not deleted"));

  let latest = sweep();
  const timer = setInterval(() => (latest = sweep()), SWEEP_INTERVAL_MS);
  return function stop() {
    clearInterval(timer);
    return latest;
  };
}
