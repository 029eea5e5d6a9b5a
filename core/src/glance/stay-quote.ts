import { estimateCost, type Cost } from "../stay/cost.ts";
import { planStay } from "../stay/stay.ts";
import { MINUTE_MS, dropSeconds, type Instant } from "../time/instant.ts";
import type { Timeline } from "../timeline/timeline.ts";

export interface StayQuote {
  cost: Cost;
  /** Set when the car must move before the stay is over. */
  overstay: { moveBy: Instant; reason: "ban" | "limit" } | null;
}

/** The limit counts from `arrivedAt`, which is earlier for a car that stands there already. */
export function quoteStay(
  timeline: Timeline,
  from: Instant,
  to: Instant,
  arrivedAt = from,
): StayQuote {
  const { moveBy, moveReason } = planStay(timeline, arrivedAt);
  return {
    cost: estimateCost(timeline, from, (to - dropSeconds(from)) / MINUTE_MS),
    overstay: moveReason && moveBy !== null && moveBy < to ? { moveBy, reason: moveReason } : null,
  };
}
