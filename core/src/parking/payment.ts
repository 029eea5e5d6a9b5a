import type { ParkingSession, Stay } from "../model/driver.ts";
import type { Place } from "../place/place.ts";
import { estimateCost, type Cost } from "../stay/cost.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS, dropSeconds, type Instant } from "../time/instant.ts";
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

/** The first minute from `at` that costs something, or with which payment hours begin anew. */
function nextCharge(timeline: Timeline, times: ParkingTimes, at: Instant): Instant | null {
  if (!timeline.termsAt(at).priceRule) return nextPaymentStart(timeline, times, at);
  const end = timeline.nextChange(at) ?? at + DAY_MS;
  const cost = estimateCost(timeline, times.arrival, (end - times.arrival) / MINUTE_MS);
  const line = cost.totalDkk !== null && cost.lines.find((line) => line.end > at);
  const free = line && line.kind === "free_minutes";
  return free ? nextCharge(timeline, times, line.end) : at;
}

/**
 * Drivers pay for whole hours. This is the end of the first that there is time to be reminded of,
 * or of the free time that follows it.
 */
export function likelyPaidUntil(
  timeline: Timeline | undefined,
  times: ParkingTimes,
  leadMinutes: number,
  now: Instant,
): Instant | null {
  const from = times.paidFrom ?? times.arrival;
  const hours = Math.max(Math.floor((now + leadMinutes * MINUTE_MS - from) / HOUR_MS), 0) + 1;
  const hourEnds = from + hours * HOUR_MS;
  const until = timeline ? nextCharge(timeline, times, hourEnds) : hourEnds;
  return until !== null && until < (times.moveBy ?? Infinity) ? until : null;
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
