import type { Rule, RuleContent, Source } from "../model/catalogue.ts";
import { calendarDate, type CalendarDay } from "../time/calendar.ts";
import { wallClock } from "../time/copenhagen.ts";
import type { Instant } from "../time/instant.ts";
import { feeOf, yearOfPrice } from "../timeline/fee.ts";
import { hasPaidHours, type SourcedRuleSet } from "../timeline/terms.ts";
import type { Timeline } from "../timeline/timeline.ts";

export interface PriceYears {
  /** The year of the oldest price that the card names, if that year is past. */
  pastPriceYear: number | null;
  /** Empty unless those prices are from different years: then, each that is from a past one. */
  olderPrices: { rule: Rule; year: number }[];
}

export function pastYearOfPrice(rule: RuleContent, source: Source | undefined, day: CalendarDay) {
  const year = yearOfPrice(rule, source);
  return year !== null && year < calendarDate(day).year ? year : null;
}

/** The price now and the one that follows it or, where there is none now, the first to come. */
function namedPrices(timeline: Timeline, at: Instant): Rule[] {
  if (!timeline.ruleSets.some(hasPaidHours)) return [];
  const seen: (Rule | null)[] = [];
  for (const { terms } of timeline.periods(at)) {
    if (seen.push(terms.priceRule) > 1 && seen.some(Boolean)) break;
  }
  return seen.filter((rule): rule is Rule => feeOf(rule).kind === "metered");
}

export function priceYearsAt(timeline: Timeline, at: Instant): PriceYears {
  const ruleSets: readonly SourcedRuleSet[] = timeline.ruleSets;
  const named = namedPrices(timeline, at).map((rule) => {
    const source = ruleSets.find(({ rules }) => rules.includes(rule))?.source;
    return { rule, year: pastYearOfPrice(rule, source, wallClock(at).day) };
  });
  const past = named.flatMap(({ rule, year }) => (year === null ? [] : { rule, year }));
  return {
    pastPriceYear: past.length > 0 ? Math.min(...past.map(({ year }) => year)) : null,
    olderPrices: named.some(({ year }) => year !== named[0]!.year) ? past : [],
  };
}
