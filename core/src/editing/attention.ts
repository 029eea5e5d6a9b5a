import type { RuledZone } from "../model/catalogue.ts";
import { calendarDate, type CalendarDay } from "../time/calendar.ts";
import { feeOf, yearOfPrice } from "../timeline/fee.ts";
import { lacksRules } from "../timeline/terms.ts";
import { lapsedRules } from "./price-schedule.ts";

/** Databases store one bit for each, so add new ones last. */
export const ATTENTIONS = [
  "no_rules",
  "unknown_price",
  "old_prices",
  "incomplete",
  "approximate",
  "lapsed",
  "unconfirmed",
] as const;
export type Attention = (typeof ATTENTIONS)[number];

type ZoneFacts = Pick<
  RuledZone,
  "kind" | "rules" | "source" | "incomplete" | "gaps" | "accuracyMeters"
>;

export function statesPrice({ rules }: ZoneFacts): boolean {
  return rules.some((rule) => feeOf(rule).kind === "metered");
}

/** The year of a zone's oldest price, among those that no later one is set to replace. */
export function priceYearOf({ rules, source }: Pick<ZoneFacts, "rules" | "source">): number | null {
  const yearsOf = (some: typeof rules) => some.flatMap((rule) => yearOfPrice(rule, source) ?? []);
  const running = yearsOf(rules.filter((rule) => !rule.validUntil));
  return running.sort()[0] ?? yearsOf(rules).sort().at(-1) ?? null;
}

/** What is missing from a zone. Unlike old and lapsed prices, none of it depends on the date. */
export function shortcomingsOf(zone: ZoneFacts): Partial<Record<Attention, boolean>> {
  const { rules, gaps = [] } = zone;
  // Thousands of these lack nearly everything, and would bury what the towns' own zones lack.
  if (zone.source?.unconfirmed) return { unconfirmed: true };
  return {
    no_rules: lacksRules(zone),
    unknown_price:
      rules.some((rule) => rule.priceUnknown) || gaps.some((gap) => gap.reason === "fee_unknown"),
    incomplete: Boolean(zone.incomplete),
    approximate: Boolean(zone.accuracyMeters),
  };
}

export function attentionsOf(zone: ZoneFacts, today: CalendarDay): Attention[] {
  const needs = {
    ...shortcomingsOf(zone),
    old_prices: (priceYearOf(zone) ?? Infinity) < calendarDate(today).year,
    lapsed: lapsedRules(zone.rules, today).length > 0,
  };
  return ATTENTIONS.filter((attention) => needs[attention]);
}
