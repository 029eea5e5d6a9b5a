import { MINUTE_MS } from "@kvarter/core";
import type { Cradle } from "../container/container.ts";
import { traceOf } from "../log.ts";

const INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Deletes what has run out. No answer waits for this: codes, tokens, trials and sessions are
 * held against the clock whenever they are read. Any number of processes may run it.
 */
export function startExpiryJob({ db, log, now }: Pick<Cradle, "db" | "log" | "now">) {
  async function sweep() {
    const at = new Date(now()).toISOString();
    try {
      for (const table of ["signInCodes", "rateCounts", "tokens"] as const) {
        await db.deleteFrom(table).where("expiresAt", "<=", at).execute();
      }
    } catch (error) {
      log.warn(traceOf(error), "expired rows were not deleted");
    }
  }

  let latest = sweep();
  const timer = setInterval(() => (latest = sweep()), INTERVAL_MS);
  return function stop() {
    clearInterval(timer);
    return latest;
  };
}
