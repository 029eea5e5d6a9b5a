import { cardFactsAt, type CardFacts } from "../card/card-facts.ts";
import { planStay } from "../stay/stay.ts";
import type { Instant } from "../time/instant.ts";
import { Timeline } from "../timeline/timeline.ts";

/**
 * The verdict on a sign. What was not understood may forbid parking altogether, so it turns even
 * a known limit or price into "check the sign". An unknown fee forbids nothing.
 */
export function cardFactsForSign(timeline: Timeline, at: Instant, arrivedAt = at): CardFacts {
  const facts = cardFactsAt(timeline, at, arrivedAt);
  const grave = facts.doubts.filter(({ reason }) => reason !== "fee_unknown");
  if (facts.terms.status === "no_parking") {
    return facts.next ? facts : { ...facts, doubts: grave };
  }
  if (grave.every(({ reason }) => reason === "unspecified" || reason === "unconfirmed"))
    return facts;
  // A deadline stands only if the limit in force runs out, and no hours are in question. A time far
  // ahead would read as leave to stay until then.
  const { arrival, limitEndsAt } = facts.stay;
  const stands =
    facts.terms.maxMinutes !== null &&
    limitEndsAt === null &&
    !grave.some(({ reason }) => reason === "hours_conflict");
  const stay = stands ? facts.stay : planStay(new Timeline([]), arrival);
  const unpromised = { figure: null, next: null, laterPayment: null, laterRestriction: null };
  return { ...facts, ...unpromised, stay, terms: { ...facts.terms, status: "unknown" } };
}
