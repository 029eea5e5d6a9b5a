import type { ParkingSession, Stay } from "../model/driver.ts";
import type { Place } from "../place/place.ts";
import { estimateCost, type Cost } from "../stay/cost.ts";
import { MINUTE_MS, dropSeconds, type Instant } from "../time/instant.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { keepTerms } from "./kept-terms.ts";
import { storedTime, timesOf } from "./times.ts";

export function costSoFar(timeline: Timeline, arrival: Instant, now: Instant): Cost {
  const cost = (minutes: number) => estimateCost(timeline, arrival, minutes);
  // A price that is not known is not 0 kr, not even in the first minute.
  const first = cost(1);
  return first.totalDkk === null ? first : cost((dropSeconds(now) - arrival) / MINUTE_MS);
}

/** What is kept of a stay that ends. Without its rules there is no telling what it cost. */
export function summaryOf(
  stay: Stay,
  place: Place | null,
  leftAt: Instant,
): Pick<ParkingSession, "endedAt" | "costDkk" | "terms"> {
  const { arrival } = timesOf(stay);
  const endedAt = storedTime(Math.max(leftAt, arrival));
  const until = Math.max(leftAt, arrival + MINUTE_MS);
  if (!place || !stay.followsRules) {
    const terms = stay.terms.filter(({ from }) => Date.parse(from) < until);
    return { endedAt, costDkk: null, terms };
  }
  return {
    endedAt,
    costDkk: costSoFar(place.timeline, arrival, leftAt).totalDkk,
    terms: keepTerms(place.timeline, arrival, until),
  };
}
