import type { KeptTerms, Stay } from "../model/driver.ts";
import { ruleContent, rulesOwnedBy } from "../model/rules.ts";
import { MOST_KEPT_TERMS } from "../schemas/stay.ts";
import { DAY_MS, type Instant } from "../time/instant.ts";
import type { Terms } from "../timeline/terms.ts";
import { Timeline, type Period } from "../timeline/timeline.ts";

function kept({ start, terms }: Period): KeptTerms {
  const { status, priceRule, maxMinutes, discRequired, reservedFor } = terms;
  const { pricePerHourDkk = null, priceUnknown, priceSteps, freeMinutes } = priceRule ?? {};
  return {
    from: new Date(start).toISOString(),
    status,
    ...(priceRule && { price: { pricePerHourDkk, priceUnknown, priceSteps, freeMinutes } }),
    maxMinutes,
    discRequired,
    ...(reservedFor && { reservedFor }),
  };
}

/** The terms as they stand, in a form that outlasts the rules. */
export function keepTerms(timeline: Timeline, from: Instant, to: Instant): KeptTerms[] {
  return [...timeline.periods(from, to)].slice(0, MOST_KEPT_TERMS).map(kept);
}

/** Enough of the terms to word them. */
export function readKeptTerms({ from, price, ...duties }: KeptTerms): Omit<Period, "end"> {
  const start = Date.parse(from);
  const [priceRule = null] = rulesOwnedBy("stay", price ? [ruleContent(price)] : []);
  const terms = {
    ...new Timeline([]).termsAt(start),
    ...duties,
    priceRule,
    pricePerHourDkk: price?.pricePerHourDkk ?? null,
    freeMinutes: price?.freeMinutes ?? 0,
  };
  return { start, terms };
}

/** Null past the stay's first day, of which alone the terms are kept while it runs. */
export function keptTermsAt({ startedAt, terms }: Stay, at: Instant): Terms | null {
  const holding = terms.findLast(({ from }) => Date.parse(from) <= at);
  return holding && at < Date.parse(startedAt) + DAY_MS ? readKeptTerms(holding).terms : null;
}
