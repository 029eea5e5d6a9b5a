import { MINUTE_MS } from "@kvarter/core";
import { services } from "../services";
import { onWakeUp } from "../wake-ups";
import { ZoneCache } from "./zone-cache";

const REFRESH_MS = 5 * MINUTE_MS;
const FIRST_RETRY_MS = 5000;

let running: ZoneCache;

export function zoneCache(): ZoneCache {
  return running;
}

/** Syncs now, at each wake-up, now and then, and at growing intervals after a failure. */
export function startZoneCache(signal: AbortSignal) {
  const cache = (running = new ZoneCache(services().api, signal));
  let timer: ReturnType<typeof setTimeout>;
  let failures = 0;

  async function sync() {
    const caughtUp = await cache.sync();
    const retryMs = Math.min(FIRST_RETRY_MS * 2 ** failures, REFRESH_MS);
    failures = caughtUp ? 0 : failures + 1;
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(sync, caughtUp ? REFRESH_MS : retryMs);
  }

  void sync();
  onWakeUp(signal, sync);
  signal.addEventListener("abort", () => clearTimeout(timer));
}
