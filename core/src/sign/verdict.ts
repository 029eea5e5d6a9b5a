import { glanceAt, type Glance } from "../card/verdict.ts";
import { planStay } from "../stay/stay.ts";
import type { Instant } from "../time/instant.ts";
import { Timeline } from "../timeline/timeline.ts";

/**
 * The verdict on a sign. What was not understood may forbid parking altogether, so it turns even
 * a known limit or price into "check the sign". An unknown fee forbids nothing.
 */
export function glanceAtSign(timeline: Timeline, at: Instant, arrivedAt = at): Glance {
  const glance = glanceAt(timeline, at, arrivedAt);
  const grave = glance.doubts.filter(({ reason }) => reason !== "fee_unknown");
  if (glance.terms.status === "no_parking") {
    return glance.next ? glance : { ...glance, doubts: grave };
  }
  if (grave.every(({ reason }) => reason === "unspecified")) return glance;
  // A time far ahead would read as leave to stay until then.
  const { arrival } = glance.stay;
  const stay = glance.terms.maxMinutes === null ? planStay(new Timeline([]), arrival) : glance.stay;
  const unpromised = { figure: null, next: null, laterPayment: null, laterRestriction: null };
  return { ...glance, ...unpromised, stay, terms: { ...glance.terms, status: "unknown" } };
}
