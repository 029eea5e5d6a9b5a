import { priceYearsAt, type PriceYears } from "../card/price-years.ts";
import { quoteStay, type StayQuote } from "../card/stay-quote.ts";
import { CONDITIONS, type BayHolder, type Condition } from "../model/catalogue.ts";
import { planStay } from "../stay/stay.ts";
import { dropSeconds, type Instant } from "../time/instant.ts";
import type { Status, Terms } from "../timeline/terms.ts";
import type { Timeline } from "../timeline/timeline.ts";

/** A stay that the driver is thinking of, at no place yet. */
export interface StaySpan {
  from: Instant;
  until: Instant;
}

/** What comes of such a stay at one place. */
export interface StayOutcome extends PriceYears, Pick<StayQuote, "overstay"> {
  /** Set for a car that stands there already. The cost is then what these hours add. */
  parkedSince: Instant | null;
  /** At its start. */
  terms: Terms;
  /** When the price on arrival ends, if there is one and it does. */
  paidUntil: Instant | null;
  /** Null if it is not known, or the stay is not allowed. */
  costDkk: number | null;
  /** Whether both the cost and all the terms are known. */
  known: boolean;
  /** The prices per hour that are charged, in their order. */
  hourlyPrices: number[];
  moveBy: Instant | null;
  needsDisc: boolean;
  /** Free time counts as `registration`, since it is free only to those who register. */
  conditions: Condition[];
  heldBay: BayHolder | null;
}

export function outcomeOf(
  timeline: Timeline,
  { from, until }: StaySpan,
  plan = planStay(timeline, from),
): StayOutcome {
  const { cost, overstay } = quoteStay(timeline, from, until, plan);
  const met: Terms[] = [];
  let start = dropSeconds(from);
  const parkedSince = plan.arrival < start ? plan.arrival : null;
  const runUp = parkedSince && quoteStay(timeline, parkedSince, start, plan).cost.totalDkk;
  do {
    const { terms, end } = timeline.sliceFrom(start);
    met.push(terms);
    start = end;
  } while (start < until);

  const total = overstay ? null : cost.totalDkk;
  const costDkk = total && Math.round((total - (runUp ?? 0)) * 100) / 100;
  const lines = cost.totalDkk === null ? [] : cost.lines.filter(({ end }) => end > from);
  const asks = (terms: Terms, condition: Condition) =>
    terms.conditions.includes(condition) ||
    (condition === "registration" && terms.freeMinutes > 0 && !runUp);
  return {
    ...priceYearsAt(timeline, from),
    parkedSince,
    terms: met[0]!,
    paidUntil: met[0]!.priceRule && timeline.nextChange(from),
    overstay,
    costDkk,
    known: costDkk !== null && !met.some(({ incomplete }) => incomplete),
    hourlyPrices: lines.flatMap((line) => line.pricePerHourDkk || []),
    moveBy: plan.moveBy,
    needsDisc: met.some(({ discRequired }) => discRequired),
    conditions: CONDITIONS.filter((condition) => met.some((terms) => asks(terms, condition))),
    heldBay: met.find(({ heldBay }) => heldBay)?.heldBay ?? null,
  };
}

/** The status whose colour and icon the whole stay takes. */
export function statusOfStay({ overstay, known, costDkk, terms }: StayOutcome): Status {
  if (overstay) return "no_parking";
  if (costDkk || (costDkk === null && terms.status === "paid")) return "paid";
  return known ? "free" : "no_data";
}
