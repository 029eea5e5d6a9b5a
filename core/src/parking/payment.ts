import type { ParkingSession, Stay } from "../model/driver.ts";
import type { Place } from "../place/place.ts";
import { estimateCost, type Cost } from "../stay/cost.ts";
import { HOUR_MS, MINUTE_MS, dropSeconds, type Instant } from "../time/instant.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { keepTerms } from "./kept-terms.ts";
import { storedTime, timesOf, type ParkingTimes } from "./times.ts";

export function costSoFar(timeline: Timeline, arrival: Instant, now: Instant): Cost {
  const cost = (minutes: number) => estimateCost(timeline, arrival, minutes);
  // A price that is not known is not 0 kr, not even in the first minute.
  const first = cost(1);
  return first.totalDkk === null ? first : cost((dropSeconds(now) - arrival) / MINUTE_MS);
}

/** Null while payment is due, and if none is before the car must move. */
export function nextPaymentStart(
  timeline: Timeline,
  { moveBy }: ParkingTimes,
  now: Instant,
): Instant | null {
  for (const { start, terms } of timeline.periods(now, moveBy ?? undefined)) {
    if (terms.priceRule) return start > now ? start : null;
  }
  return null;
}

/** A reminder that was asked for before payment starts follows the hours, if they change. */
export function awaitedPaymentStart(session: ParkingSession, timeline: Timeline, now: Instant) {
  const asked = session.paymentStartsAt;
  if (!asked || Date.parse(asked) <= now) return asked;
  return storedTime(nextPaymentStart(timeline, timesOf(session), now)) ?? asked;
}

/** Drivers pay for whole hours. This is the first of them that there is time to be reminded of. */
export function likelyPaidUntil(
  { arrival, paidFrom, moveBy }: ParkingTimes,
  leadMinutes: number,
  now: Instant,
): Instant | null {
  const from = paidFrom ?? arrival;
  const hours = Math.max(Math.floor((now + leadMinutes * MINUTE_MS - from) / HOUR_MS), 0) + 1;
  const until = from + hours * HOUR_MS;
  return until < (moveBy ?? Infinity) ? until : null;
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
