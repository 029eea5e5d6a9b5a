import type { RuledZone } from "../model/catalogue.ts";
import { asksPayment } from "../timeline/terms.ts";

export const ATTENTIONS = [
  "no_rules",
  "unknown_price",
  "old_prices",
  "incomplete",
  "approximate",
] as const;
export type Attention = (typeof ATTENTIONS)[number];

type ZoneFacts = Pick<
  RuledZone,
  "kind" | "rules" | "source" | "incomplete" | "gaps" | "accuracyMeters"
>;

export function statesPrice({ rules }: ZoneFacts): boolean {
  return rules.some((rule) => asksPayment(rule) && !rule.priceUnknown);
}

/** The year of a zone's prices, if it states any. */
export function priceYearOf(zone: ZoneFacts): number | null {
  return statesPrice(zone) ? (zone.source?.priceYear ?? null) : null;
}

/** What is missing from a zone. Unlike old prices, none of it depends on the date. */
export function shortcomingsOf(zone: ZoneFacts): Record<Exclude<Attention, "old_prices">, boolean> {
  const { kind, rules, gaps = [] } = zone;
  return {
    no_rules: rules.length === 0 && kind !== "free" && kind !== "no_parking",
    unknown_price:
      rules.some((rule) => rule.priceUnknown) || gaps.some((gap) => gap.reason === "fee_unknown"),
    incomplete: Boolean(zone.incomplete),
    approximate: Boolean(zone.accuracyMeters),
  };
}

export function attentionsOf(zone: ZoneFacts, thisYear: number): Attention[] {
  const needs = { ...shortcomingsOf(zone), old_prices: (priceYearOf(zone) ?? thisYear) < thisYear };
  return ATTENTIONS.filter((attention) => needs[attention]);
}
