import { MINUTE_MS } from "../time/instant.ts";
import type { Period, Timeline } from "../timeline/timeline.ts";
import type { StayPlan } from "./stay.ts";

/** The period in which the ban or limit that forces a move begins. */
export function forcingRestriction(
  timeline: Timeline,
  { arrival, moveBy }: StayPlan,
): Period | null {
  if (moveBy === null) return null;
  return [...timeline.periods(arrival, moveBy + MINUTE_MS)].reduce((earlier, period) => {
    const { status, maxMinutes } = period.terms;
    return status !== "no_parking" && maxMinutes === earlier.terms.maxMinutes ? earlier : period;
  });
}
