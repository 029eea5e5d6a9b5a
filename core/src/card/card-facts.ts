import type { Rule } from "../model/catalogue.ts";
import { forcingRestriction } from "../stay/restriction.ts";
import { planStay, type StayPlan } from "../stay/stay.ts";
import { dropSeconds, type Instant } from "../time/instant.ts";
import { hasPaidHours, type Terms } from "../timeline/terms.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { caveatsAt, type Caveats } from "./caveats.ts";

/** Terms that begin later. */
export interface ComingTerms {
  start: Instant;
  terms: Terms;
}

/** The one number that matters most. */
export type KeyFigure =
  | { kind: "price"; rule: Rule }
  | { kind: "move_by" | "ran_out"; at: Instant }
  | { kind: "no_charge" };

/** All that the card says about a place at one time. */
export interface CardFacts extends Caveats {
  at: Instant;
  terms: Terms;
  stay: StayPlan;
  figure: KeyFigure | null;
  /** What follows, and until when. Null if nothing changes before the horizon. */
  next: (ComingTerms & { end: Instant | null }) | null;
  /** Outside payment hours: when they start, if that is after `next`. */
  laterPayment: ComingTerms | null;
  /** The ban or limit that will force a move, if it starts after `next`. */
  laterRestriction: ComingTerms | null;
}

/** "Rules not known from 18:00" would suggest that they are known until then. */
export function staysUnknown({ terms, next }: CardFacts): boolean {
  return terms.status === "unknown" && next?.terms.status === "unknown" && !next.terms.rules[0];
}

function keyFigure(
  { status, priceRule }: Terms,
  { moveBy }: StayPlan,
  at: Instant,
): KeyFigure | null {
  // A large figure promises that it is the whole answer.
  if (status !== "paid" && status !== "time_limited" && status !== "free") return null;
  if (moveBy !== null && moveBy <= at) return { kind: "ran_out", at: moveBy };
  if (priceRule && !priceRule.priceUnknown) return { kind: "price", rule: priceRule };
  if (moveBy !== null) return { kind: "move_by", at: moveBy };
  return status === "free" ? { kind: "no_charge" } : null;
}

function firstPayment(timeline: Timeline, at: Instant): ComingTerms | null {
  if (!timeline.ruleSets.some(hasPaidHours)) return null;
  for (const period of timeline.periods(at)) {
    if (period.terms.priceRule) return period;
  }
  return null;
}

/** Limit and disc count from `arrivedAt`, which is earlier for a car that stands there already. */
export function cardFactsAt(timeline: Timeline, at: Instant, arrivedAt = at): CardFacts {
  return cardFactsDuring(planStay(timeline, arrivedAt), timeline, at);
}

export function cardFactsDuring(stay: StayPlan, timeline: Timeline, at: Instant): CardFacts {
  const terms = timeline.termsAt(at);
  const start = timeline.nextChange(at);
  const next =
    start === null
      ? null
      : { start, terms: timeline.termsAt(start), end: timeline.nextChange(start) };
  const afterNext = (coming: ComingTerms | null) =>
    coming && next && coming.start > next.start ? coming : null;
  return {
    at: dropSeconds(at),
    terms,
    stay,
    figure: keyFigure(terms, stay, at),
    next,
    laterPayment: terms.status === "no_parking" ? null : afterNext(firstPayment(timeline, at)),
    laterRestriction: afterNext(forcingRestriction(timeline, stay)),
    ...caveatsAt(timeline, at),
  };
}
