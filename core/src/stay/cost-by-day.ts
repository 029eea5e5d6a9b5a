import type { CalendarDay } from "../time/calendar.ts";
import { instantAt, wallClock } from "../time/copenhagen.ts";
import { MINUTE_MS, type Instant } from "../time/instant.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { estimateCost } from "./cost.ts";

export interface DayCost {
  day: CalendarDay;
  start: Instant;
  end: Instant;
  costDkk: number;
}

/** What each date adds to a stay's cost, so that they add up to it. Empty if it has no estimate. */
export function costByDay(timeline: Timeline, arrival: Instant, departure: Instant): DayCost[] {
  const days: DayCost[] = [];
  let oreBefore = 0;
  for (let start = arrival; start < departure; start = days.at(-1)!.end) {
    const { day } = wallClock(start);
    const end = Math.min(instantAt(day + 1, 0), departure);
    const { totalDkk } = estimateCost(timeline, arrival, (end - arrival) / MINUTE_MS);
    if (totalDkk === null) return [];
    const ore = Math.round(totalDkk * 100);
    days.push({ day, start, end, costDkk: (ore - oreBefore) / 100 });
    oreBefore = ore;
  }
  return days;
}
