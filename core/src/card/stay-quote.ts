import { estimateCost, type Cost } from "../stay/cost.ts";
import { planStay } from "../stay/stay.ts";
import { MINUTE_MS, dropSeconds, type Instant } from "../time/instant.ts";
import type { Timeline } from "../timeline/timeline.ts";

export interface StayQuote {
  cost: Cost;
  /** Set when the car must move before the stay is over. */
  overstay: { moveBy: Instant; reason: "ban" | "limit" } | null;
}

/** A car that stands there already brings the stay that it is on. */
export function quoteStay(
  timeline: Timeline,
  from: Instant,
  to: Instant,
  { moveBy, moveReason } = planStay(timeline, from),
): StayQuote {
  return {
    cost: estimateCost(timeline, from, (to - dropSeconds(from)) / MINUTE_MS),
    overstay: moveReason && moveBy !== null && moveBy < to ? { moveBy, reason: moveReason } : null,
  };
}
