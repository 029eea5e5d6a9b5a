import { estimateCost, type Cost } from "../stay/cost.ts";
import { planStay } from "../stay/stay.ts";
import { MINUTE_MS, type Instant } from "../time/instant.ts";
import type { Timeline } from "../timeline/timeline.ts";
import type { CardFacts } from "./card-facts.ts";

export interface StayQuote {
  cost: Cost;
  /** Set when the car must move before the stay is over. */
  overstay: { moveBy: Instant; reason: "ban" | "limit" } | null;
}

/** A car that stands there already brings its plan: steps and free time count from its arrival. */
export function quoteStay(
  timeline: Timeline,
  from: Instant,
  to: Instant,
  { arrival, moveBy, moveReason } = planStay(timeline, from),
): StayQuote {
  return {
    cost: estimateCost(timeline, arrival, (to - arrival) / MINUTE_MS),
    overstay: moveReason && moveBy !== null && moveBy < to ? { moveBy, reason: moveReason } : null,
  };
}

const QUOTED_MINUTES = [30, 60, 120, 240];
const USUAL_MINUTES = 120;

/** The lengths of stay to offer, and the one to begin with: two hours, or less if that is not allowed. */
export function lengthsToQuote({ at, terms, stay: { moveBy } }: CardFacts) {
  const left = moveBy !== null && moveBy > at ? (moveBy - at) / MINUTE_MS : Infinity;
  const allowed = Math.min(left, terms.maxMinutes ?? Infinity);
  const lengths = QUOTED_MINUTES.map((length, index) =>
    index ? length : Math.min(length, allowed),
  );
  const first = lengths.findLast((length) => length <= Math.min(allowed, USUAL_MINUTES))!;
  return { lengths, first };
}
